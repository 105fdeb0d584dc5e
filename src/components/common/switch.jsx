import { StyleSheet } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { SwitchTrack } from './switch-track.jsx'
import { Touchable } from './touchable.jsx'

/** A switch without visible text. `label` is the accessible name. */
export function Switch ({ label, value, disabled, onValueChange }) {
  return (
    <Touchable
      role='switch'
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.switch}
    >
      <SwitchTrack value={value} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  switch: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm
  }
})
