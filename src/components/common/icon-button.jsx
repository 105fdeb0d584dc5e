import { StyleSheet } from 'react-native'

import { TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { Icon } from './icon.jsx'
import { Touchable } from './touchable.jsx'

/** `label` is the accessible name. */
export function IconButton ({ icon, label, size, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
