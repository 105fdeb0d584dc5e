import { useWatch } from 'react-hook-form'

import { getDeviceTimeZone } from '#app/api/device-time-zone.js'
import { FormSegmentedField } from '#app/components/common/form-segmented-field.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Section } from '#app/components/common/section.jsx'
import { spacing } from '#app/styles/metrics.js'
import { LockableField } from './lockable-field.jsx'
import { WindowFields } from './window-fields.jsx'

const DAY_OPTIONS = [
  { value: 1, label: 'Mo', accessibilityLabel: 'Monday' },
  { value: 2, label: 'Tu', accessibilityLabel: 'Tuesday' },
  { value: 3, label: 'We', accessibilityLabel: 'Wednesday' },
  { value: 4, label: 'Th', accessibilityLabel: 'Thursday' },
  { value: 5, label: 'Fr', accessibilityLabel: 'Friday' },
  { value: 6, label: 'Sa', accessibilityLabel: 'Saturday' },
  { value: 0, label: 'Su', accessibilityLabel: 'Sunday' }
]

export function WhenSection ({ schedule, form: { control } }) {
  const days = useWatch({ control, name: 'days' })
  const isAnyDay = schedule.type === 'series' && days.length === 0

  return (
    <Section title='When' gap={spacing.md}>
      <LockableField schedule={schedule} name='days' label='Days'>
        <FormSegmentedField
          multiple
          control={control}
          name='days'
          label='Days'
          hint={isAnyDay && 'With no day chosen, a series records on any day.'}
          options={DAY_OPTIONS}
        />
      </LockableField>
      <LockableField schedule={schedule} name='windowStart' label='Time'>
        <WindowFields control={control} />
      </LockableField>
      {schedule.timeZone !== getDeviceTimeZone() && (
        <InlineMessage severity='info' message={`Days and times are in ${schedule.timeZone}.`} />
      )}
    </Section>
  )
}
