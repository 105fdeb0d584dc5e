import { FormSegmentedField } from '#app/components/common/form-segmented-field.jsx'
import { FormTextField } from '#app/components/common/form-text-field.jsx'
import { Section } from '#app/components/common/section.jsx'
import { spacing } from '#app/styles/metrics.js'
import { ChannelField } from './channel-field.jsx'
import { LockableField } from './lockable-field.jsx'

const TITLE_MATCH_OPTIONS = [
  { value: 'exact', label: 'Exact' },
  { value: 'contains', label: 'Contains' }
]

export function WhatSection ({ schedule, form: { control } }) {
  return (
    <Section title='What' gap={spacing.md}>
      <LockableField schedule={schedule} name='titleRule' label='Title'>
        <FormTextField
          control={control}
          name='titleRule'
          label='Title'
          placeholder='As in the guide'
        />
        <FormSegmentedField
          control={control}
          name='titleMatch'
          label='Match'
          options={TITLE_MATCH_OPTIONS}
        />
      </LockableField>
      <LockableField schedule={schedule} name='channelId' label='Channel'>
        <ChannelField schedule={schedule} control={control} />
      </LockableField>
    </Section>
  )
}
