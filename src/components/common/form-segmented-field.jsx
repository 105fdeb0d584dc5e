import { useController } from 'react-hook-form'

import { Field } from './field.jsx'
import { SegmentedControl } from './segmented-control.jsx'

/** A labelled `SegmentedControl` for the react-hook-form field `name`. */
export function FormSegmentedField ({ control, name, label, hint, onChange, ...controlProps }) {
  const { field, fieldState } = useController({ control, name })

  function changeValue (value) {
    field.onChange(Array.isArray(value) ? [...value].sort() : value)
    onChange?.(value)
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        value={field.value}
        onChange={changeValue}
        {...controlProps}
      />
    </Field>
  )
}
