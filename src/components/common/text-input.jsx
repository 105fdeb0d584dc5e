import { useState } from 'react'
import { TextInput as NativeTextInput, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { typography } from '#app/styles/typography.js'
import { Text } from './text.jsx'

/** A single-line input. `unit` is text after the value; `trailing` is an element there. */
export function TextInput ({
  invalid, borderless, unit, trailing, style, onFocus, onBlur, ...inputProps
}) {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  const validBorderColor = isFocused ? colors.text : colors.tertiaryText
  const borderColor = invalid ? colors.error : validBorderColor
  const borderStyle = {
    backgroundColor: colors.raisedSurface,
    borderColor,
    borderWidth: 1,
    boxShadow: isFocused ? `0 0 0 1px ${borderColor}` : undefined
  }

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.container, !borderless && borderStyle, style]}>
      <NativeTextInput
        aria-invalid={invalid}
        autoCorrect={false}
        disableFullscreenUI
        cursorColor={colors.accent}
        selectionColor={colors.glow}
        selectionHandleColor={colors.accent}
        placeholderTextColor={colors.tertiaryText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, borderless && styles.borderlessInput, { color: colors.text }]}
        {...inputProps}
      />
      {Boolean(unit) && <Text variant='metadata' style={styles.unit}>{unit}</Text>}
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    // Overlaps the border, so that the whole height takes a press.
    marginVertical: -1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  borderlessInput: { paddingHorizontal: 0 },
  unit: { paddingRight: spacing.md }
})
