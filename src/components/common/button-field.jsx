import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

import { spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { Field } from './field.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/** A form field whose text `value` is changed in a picker that `onPress` opens. */
export function ButtonField ({
  label, value, placeholder = 'Choose', trailing, errorMessage, invalid = Boolean(errorMessage),
  disabled, onPress, style
}) {
  const { colors } = useTheme()
  const colorStyle = {
    backgroundColor: colors.raisedSurface,
    borderColor: invalid ? colors.error : colors.tertiaryText
  }

  return (
    <Field label={label} errorMessage={errorMessage} style={style}>
      <Touchable
        aria-label={`${label}: ${value || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.button, colorStyle]}
      >
        <Text color={value ? 'text' : 'tertiaryText'} numberOfLines={1} style={styles.value}>
          {value || placeholder}
        </Text>
        {trailing}
      </Touchable>
    </Field>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1
  },
  value: { flex: 1 }
})
