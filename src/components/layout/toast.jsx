import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { Text } from '#app/components/common/text.jsx'
import { selectHasKodiPlayer } from '#app/store/kodi.js'
import { dismissToast, selectToast } from '#app/store/toast.js'
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '#app/styles/metrics.js'
import { themeWithoutAnimation } from '#app/styles/themes.js'

const TOAST_DURATION_MS = 4000
// Clears the tab bar or the footer of a page.
const BOTTOM_OFFSET = 72
const NOW_PLAYING_BAR_HEIGHT = 52

export function Toast () {
  const dispatch = useDispatch()
  const toast = useSelector(selectToast)
  const hasPlayer = useSelector(selectHasKodiPlayer)
  const isMotionReduced = useReducedMotion()
  const bottom = BOTTOM_OFFSET + (hasPlayer ? NOW_PLAYING_BAR_HEIGHT : 0)
  if (!toast) return null

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Snackbar
        key={toast.id}
        visible
        duration={TOAST_DURATION_MS}
        onDismiss={() => dispatch(dismissToast())}
        theme={isMotionReduced ? themeWithoutAnimation : undefined}
        wrapperStyle={[styles.wrapper, { bottom }]}
        style={styles.snackbar}
      >
        <Text variant='secondary' color='onSelected'>{toast.message}</Text>
      </Snackbar>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  wrapper: { alignItems: 'center', paddingHorizontal: PAGE_MARGIN },
  snackbar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, margin: 0 }
})
