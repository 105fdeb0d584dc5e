import { useMemo } from 'react'
import { Animated, StyleSheet } from 'react-native'

import { spacing } from '#app/styles/metrics.js'

/** Keeps `children` at the left edge of the viewport while the start of their cell is beyond it. */
export function CellLabel ({ left, width, maxWidth, scrollX, children }) {
  const translateX = useMemo(
    () => scrollX.interpolate({
      inputRange: [left, left + width],
      outputRange: [0, width],
      extrapolate: 'clamp'
    }),
    [scrollX, left, width]
  )

  return (
    <Animated.View style={[styles.label, { maxWidth, transform: [{ translateX }] }]}>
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
