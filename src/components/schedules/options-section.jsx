import { View } from 'react-native'

import { FormSegmentedField } from '#app/components/common/form-segmented-field.jsx'
import { FormSwitchRow } from '#app/components/common/form-switch-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { spacing } from '#app/styles/metrics.js'
import { KeepFields } from './keep-fields.jsx'
import { LockableField } from './lockable-field.jsx'
import { PaddingFields } from './padding-fields.jsx'

const PRIORITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' }
]

export function OptionsSection ({ schedule, form }) {
  const { control } = form

  return (
    <Section title='Options' gap={spacing.md}>
      <PaddingFields schedule={schedule} control={control} />
      <LockableField schedule={schedule} name='keepPolicy' label='Keep'>
        <KeepFields schedule={schedule} form={form} />
      </LockableField>
      <LockableField schedule={schedule} name='priority' label='Priority'>
        <FormSegmentedField
          control={control}
          name='priority'
          label='Priority'
          hint='The higher one wins when tuners run out.'
          options={PRIORITY_OPTIONS}
        />
      </LockableField>
      <View>
        {schedule.type !== 'once' && (
          <LockableField schedule={schedule} name='skipDuplicates' label='Repeats'>
            <FormSwitchRow
              control={control}
              name='skipDuplicates'
              label='Skip repeats'
              description='Record each episode only once'
            />
          </LockableField>
        )}
        <FormSwitchRow control={control} name='isActive' label='Active' />
      </View>
    </Section>
  )
}
