import { Text as NativeText, StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

import { liveColors } from '#app/styles/color-roles.js'
import { typography } from '#app/styles/typography.js'

const GLOW_RADIUS = 6
// Titles are already large; at a font scale of 2, long words would not fit on one line.
const MAX_TITLE_FONT_SCALE = 1.5

const DEFAULT_COLORS = {
  secondary: 'secondaryText',
  metadata: 'tertiaryText',
  label: 'tertiaryText'
}

/** `variant` names a style in `typography`; `color` names a color role. */
export function Text ({ variant = 'body', color = DEFAULT_COLORS[variant], style, ...textProps }) {
  const { colors, isLive } = useTheme()
  const colorStyle = { color: colors[color ?? 'text'] }

  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : undefined}
      style={[styles.text, typography[variant], colorStyle, isLive && styles.glow, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  // Android clips a shadow to the bounds of its text; the margin cancels the added padding.
  glow: {
    textShadowColor: liveColors.glow,
    textShadowRadius: GLOW_RADIUS,
    paddingHorizontal: GLOW_RADIUS,
    marginHorizontal: -GLOW_RADIUS
  }
})
