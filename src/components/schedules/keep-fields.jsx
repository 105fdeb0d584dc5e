import { useWatch } from 'react-hook-form'

import { FormSegmentedField } from '#app/components/common/form-segmented-field.jsx'
import { FormTextField } from '#app/components/common/form-text-field.jsx'

const POLICY_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'lastN', label: 'Latest' },
  { value: 'days', label: 'Days' }
]
const VALUE_FIELDS = {
  lastN: { label: 'Keep the latest', unit: 'recordings' },
  days: { label: 'Keep for', unit: 'days' }
}
const DEFAULT_VALUES = { all: '', lastN: '5', days: '30' }

export function KeepFields ({ schedule, form: { control, setValue } }) {
  const keepPolicy = useWatch({ control, name: 'keepPolicy' })

  // A count of recordings makes no sense as a count of days, so each policy has its own value.
  function resetKeepValue (nextPolicy) {
    if (nextPolicy === keepPolicy) return
    const storedValue = nextPolicy === schedule.keepPolicy ? schedule.keepValue : null
    const keepValue = String(storedValue ?? DEFAULT_VALUES[nextPolicy])
    setValue('keepValue', keepValue, { shouldDirty: true, shouldValidate: true })
  }

  return (
    <>
      <FormSegmentedField
        control={control}
        name='keepPolicy'
        label='Keep'
        options={POLICY_OPTIONS}
        onChange={resetKeepValue}
      />
      {keepPolicy !== 'all' && (
        <FormTextField
          selectTextOnFocus
          control={control}
          name='keepValue'
          hint='Older recordings are deleted.'
          inputMode='numeric'
          {...VALUE_FIELDS[keepPolicy]}
        />
      )}
    </>
  )
}
