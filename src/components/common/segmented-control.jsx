import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { COMPACT_MAX_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/**
 * A row of `options`, each `{ value, label, accessibilityLabel }`. With `multiple`, `value` is an
 * array and each segment toggles its own entry.
 */
export function SegmentedControl ({ label, options, value, multiple, disabled, onChange, style }) {
  const { colors } = useTheme()
  const isSelected = (option) => multiple ? value.includes(option.value) : value === option.value

  function selectOption (option) {
    if (!multiple) return onChange(option.value)
    const otherValues = value.filter((selectedValue) => selectedValue !== option.value)
    onChange(isSelected(option) ? otherValues : [...otherValues, option.value])
  }

  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.control, { borderColor: colors.border }, style]}
    >
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role={multiple ? 'checkbox' : 'radio'}
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={isSelected(option)}
          disabled={disabled}
          onPress={() => selectOption(option)}
          style={[
            styles.segment,
            index > 0 && { borderLeftWidth: 1, borderColor: colors.border },
            isSelected(option) && { backgroundColor: colors.selected }
          ]}
        >
          <Text
            variant={isSelected(option) ? 'strong' : 'secondary'}
            color={isSelected(option) ? 'onSelected' : 'secondaryText'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  control: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', borderWidth: 1 },
  // Overlaps the border, so that a segment is as tall as the control.
  segment: { flex: 1, justifyContent: 'center', marginVertical: -1, padding: spacing.xs },
  label: { textAlign: 'center' }
})
