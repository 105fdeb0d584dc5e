import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Button } from '#app/components/common/button.jsx'
import { TOUCH_TARGET_SIZE, spacing } from '#app/styles/metrics.js'

/** The space below the last row that lets it scroll clear of the buttons. */
export const JUMP_BUTTONS_CLEARANCE = TOUCH_TARGET_SIZE + 2 * spacing.md

export function JumpButtons ({ onNowPress, onTonightPress }) {
  const { colors, shadows } = useTheme()
  const surfaceStyle = { backgroundColor: colors.raisedSurface, boxShadow: shadows.overlay }

  return (
    <View style={[styles.buttons, surfaceStyle]}>
      <Button label='Now' onPress={onNowPress} style={styles.button} />
      <Button label='Tonight' onPress={onTonightPress} style={[styles.button, styles.joined]} />
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: spacing.md, bottom: spacing.md, flexDirection: 'row' },
  button: { paddingHorizontal: 14 },
  joined: { borderLeftWidth: 0 }
})
