import { useMemo } from 'react'
import { Animated, StyleSheet } from 'react-native'

import { spacing } from '#app/styles/metrics.js'

// The visible widths of a cell between which its label fades out, so that no stray letters remain.
const FADE_START_WIDTH = 38
const FADE_END_WIDTH = 28

/** Keeps `children` at the left edge of the viewport while the start of their cell is beyond it. */
export function CellLabel ({ left, width, maxWidth, scrollX, children }) {
  const animatedStyle = useMemo(() => {
    const right = left + width
    const interpolateScroll = (inputRange, outputRange) =>
      scrollX.interpolate({ inputRange, outputRange, extrapolate: 'clamp' })

    return {
      opacity: interpolateScroll([right - FADE_START_WIDTH, right - FADE_END_WIDTH], [1, 0]),
      transform: [{ translateX: interpolateScroll([left, right], [0, width]) }]
    }
  }, [scrollX, left, width])

  return (
    <Animated.View style={[styles.label, { maxWidth }, animatedStyle]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs
  }
})
