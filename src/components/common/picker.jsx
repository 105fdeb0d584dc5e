import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

import { COMPACT_MAX_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { Icon } from './icon.jsx'
import { OptionSheet } from './option-sheet.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const HIT_SLOP = { top: 6, bottom: 6 }

/** A compact button that shows the selected one of `options` and opens an `OptionSheet`. */
export function Picker ({ label, options, value, hasFilter, disabled, onChange, style }) {
  const { colors } = useTheme()
  const [isOpen, setIsOpen] = useState(false)
  const valueLabel = options.find((option) => option.value === value)?.label ?? 'Choose'

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        hitSlop={HIT_SLOP}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[styles.picker, { borderColor: colors.border }, style]}
      >
        <Text
          variant='metadata'
          color='secondaryText'
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.value}
        >
          {valueLabel}
        </Text>
        <Icon name='menu-down' size={18} />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        hasFilter={hasFilter}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  picker: {
    minHeight: TOUCH_TARGET_SIZE - HIT_SLOP.top - HIT_SLOP.bottom,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: 10,
    paddingRight: 6,
    borderWidth: 1
  },
  value: { flexShrink: 1 }
})
