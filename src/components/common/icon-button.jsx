import { StyleSheet } from 'react-native'
import { IconButton as PaperIconButton } from 'react-native-paper'

import { DISABLED_OPACITY, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { Icon } from './icon.jsx'

/** `label` is the accessible name. */
export function IconButton ({ icon, label, size, color, style, ...buttonProps }) {
  return (
    <PaperIconButton
      aria-label={label}
      icon={() => <Icon name={icon} size={size} color={color} />}
      style={[styles.button, buttonProps.disabled && styles.disabled, style]}
      {...buttonProps}
    />
  )
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, margin: 0, borderRadius: 0 },
  disabled: { opacity: DISABLED_OPACITY }
})
