import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { Text } from '#app/components/common/text.jsx'
import { dismissToast, selectToast } from '#app/store/toast.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '#app/styles/metrics.js'

const TOAST_DURATION_MS = 4000
// Clears the tab bar and the now-playing bar.
const BOTTOM_OFFSET = 108

export function Toast () {
  const dispatch = useDispatch()
  const toast = useSelector(selectToast)
  if (!toast) return null

  return (
    <View style={styles.container}>
      <Snackbar
        key={toast.id}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => dispatch(dismissToast())}
        style={styles.snackbar}
      >
        <Text variant='secondary' color='onSelected'>{toast.message}</Text>
      </Snackbar>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    bottom: BOTTOM_OFFSET,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'none'
  },
  snackbar: { margin: PAGE_MARGIN }
})
