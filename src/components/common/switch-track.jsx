import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import Animated, { useReducedMotion } from 'react-native-reanimated'

import { COLOR_TRANSITION_MS } from '#app/styles/metrics.js'

const THUMB_TRAVEL = 18

/** The drawing of a switch. `Switch` and `SwitchRow` make it operable. */
export function SwitchTrack ({ value }) {
  const { colors } = useTheme()
  const transitionDuration = useReducedMotion() ? 0 : COLOR_TRANSITION_MS

  const trackStyle = {
    backgroundColor: value ? colors.selected : colors.raisedSurface,
    borderColor: value ? colors.selected : colors.tertiaryText,
    transitionProperty: 'backgroundColor',
    transitionDuration
  }
  const thumbStyle = {
    backgroundColor: value ? colors.onSelected : colors.tertiaryText,
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: ['backgroundColor', 'transform'],
    transitionDuration
  }

  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  track: { width: 40, height: 22, padding: 3, borderWidth: 1 },
  thumb: { width: 14, height: 14 }
})
