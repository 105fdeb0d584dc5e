import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { DISABLED_OPACITY } from '#app/styles/metrics.js'

/** A pressable container with a ripple, dimmed while `disabled`. */
export function Touchable ({ role = 'button', disabled, style, children, ...pressableProps }) {
  return (
    // `borderless` draws the ripple above the children, clipped to the container.
    <TouchableRipple
      borderless
      role={role}
      disabled={disabled}
      style={[disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY }
})
