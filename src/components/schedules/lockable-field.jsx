import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Field } from '#app/components/common/field.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { findReadOnlyText } from '#app/schedules/schedule-labels.js'
import { spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'

/** Renders `children`, the control of field `name`, unless the schedule marks it read-only. */
export function LockableField ({ schedule, name, label, style, children }) {
  const { colors } = useTheme()
  const text = findReadOnlyText(schedule, name)
  if (text === undefined) return children

  return (
    <Field label={label} style={style}>
      <View
        accessible
        aria-label={`${label}: ${text}, read-only`}
        style={[styles.value, { borderColor: colors.border }]}
      >
        <Text variant='secondary' style={styles.text}>{text}</Text>
        <Icon name='lock-outline' size={16} color='tertiaryText' />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  value: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1
  },
  text: { flex: 1 }
})
