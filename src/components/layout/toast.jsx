import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { Text } from '#app/components/common/text.jsx'
import { dismissToast, selectToast } from '#app/store/toast.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '#app/styles/metrics.js'

const TOAST_DURATION_MS = 4000
// Clears the tab bar and the now-playing bar.
const BOTTOM_OFFSET = 120

export function Toast () {
  const dispatch = useDispatch()
  const toast = useSelector(selectToast)
  if (!toast) return null

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Snackbar
        key={toast.id}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => dispatch(dismissToast())}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <Text variant='secondary' color='onSelected'>{toast.message}</Text>
      </Snackbar>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  wrapper: { bottom: BOTTOM_OFFSET, alignItems: 'center', paddingHorizontal: PAGE_MARGIN },
  snackbar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, margin: 0 }
})
