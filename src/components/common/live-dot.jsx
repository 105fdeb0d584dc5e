import { useTheme } from 'react-native-paper'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { useIsPageVisible } from '#app/hooks/use-is-page-visible.js'
import { Dot } from './dot.jsx'

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out'
}

/** A glowing, pulsing dot that marks something in progress. */
export function LiveDot ({ size = 8 }) {
  const { shadows } = useTheme()
  const isMotionReduced = useReducedMotion()
  const isPageVisible = useIsPageVisible()
  const glowStyle = { borderRadius: size / 2, boxShadow: shadows.glow }

  return (
    <Animated.View style={[glowStyle, isPageVisible && !isMotionReduced && PULSE_ANIMATION]}>
      <Dot size={size} />
    </Animated.View>
  )
}
