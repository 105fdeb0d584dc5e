import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { PageVisibilityContext, useIsPageVisible } from '#app/hooks/use-is-page-visible.js'
import { PAGE_TRANSITION_MS } from '#app/styles/metrics.js'

const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 8 }] } },
  animationDuration: PAGE_TRANSITION_MS,
  animationTimingFunction: 'ease-out'
}

/**
 * Fills its parent and keeps `children` mounted while they are hidden. `display: 'none'` would
 * lay them out at size zero, which resets scroll offsets and list measurements.
 */
export function PageLayer ({ visible, children }) {
  const isParentVisible = useIsPageVisible()
  const isMotionReduced = useReducedMotion()

  return (
    // Without `collapsable`, Fabric reparents the native views whenever `visible` changes.
    <View
      collapsable={false}
      aria-hidden={!visible}
      style={[StyleSheet.absoluteFill, visible ? styles.visible : styles.hidden]}
    >
      <Animated.View style={[styles.content, visible && !isMotionReduced && ENTER_ANIMATION]}>
        <PageVisibilityContext value={visible && isParentVisible}>{children}</PageVisibilityContext>
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  visible: { zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  content: { flex: 1 }
})
