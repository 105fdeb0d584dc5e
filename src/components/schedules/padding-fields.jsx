import { useFormState } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { spacing } from '#app/styles/metrics.js'
import { LockableField } from './lockable-field.jsx'

const MIN_FIELD_WIDTH = 104
const FIELDS = [
  { name: 'preMin', label: 'Start early' },
  { name: 'postMin', label: 'End late' }
]

export function PaddingFields ({ schedule, control }) {
  const { errors } = useFormState({ control })
  const { fontScale } = useWindowDimensions()
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        {FIELDS.map((field) => (
          <LockableField key={field.name} schedule={schedule} style={fieldStyle} {...field}>
            <FormTextField
              hidesError
              selectTextOnFocus
              control={control}
              unit='min'
              inputMode='numeric'
              style={fieldStyle}
              {...field}
            />
          </LockableField>
        ))}
      </View>
      <InlineMessage message={(errors.preMin ?? errors.postMin)?.message} />
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }
})
