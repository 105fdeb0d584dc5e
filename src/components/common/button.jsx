import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { COMPACT_MAX_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { Icon } from './icon.jsx'
import { Spinner } from './spinner.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primaryBorder', content: 'onPrimary' },
  danger: { background: 'error', border: 'error', content: 'onError' },
  outlined: { border: 'border', content: 'text' },
  text: { content: 'secondaryText' }
}

/** While `loading`, the button ignores presses and shows a spinner, without changing its size. */
export function Button ({
  label, icon, variant = 'outlined', color, compact, loading, onPress, style, ...touchableProps
}) {
  const { colors } = useTheme()
  const { background, border, content } = VARIANT_COLORS[variant]
  const contentColor = color ?? content
  const spinner = <Spinner color={contentColor} />
  const isLabelCovered = loading && !icon
  const colorStyle = {
    backgroundColor: colors[background] ?? 'transparent',
    borderColor: colors[border] ?? 'transparent'
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      hitSlop={compact ? spacing.xs : undefined}
      onPress={loading ? undefined : onPress}
      style={[styles.button, compact && styles.compact, colorStyle, style]}
      {...touchableProps}
    >
      {icon && (loading ? spinner : <Icon name={icon} size={18} color={contentColor} />)}
      <Text
        variant='button'
        color={contentColor}
        maxFontSizeMultiplier={compact ? COMPACT_MAX_FONT_SCALE : undefined}
        style={[styles.label, isLabelCovered && styles.hidden]}
      >
        {label}
      </Text>
      {isLabelCovered && <View style={styles.cover}>{spinner}</View>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderWidth: 1
  },
  compact: { minHeight: TOUCH_TARGET_SIZE - 2 * spacing.xs, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { opacity: 0 },
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' }
})
