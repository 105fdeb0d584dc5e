import { useController } from 'react-hook-form'

import { Field } from './field.jsx'
import { TextInput } from './text-input.jsx'

/**
 * A labelled `TextInput` for the react-hook-form field `name`. A narrow field sets `hidesError`
 * and leaves its message to an `InlineMessage` below the row.
 */
export function FormTextField ({
  control, name, label, hint, invalid, hidesError, style, onBlur, ...inputProps
}) {
  const { field, fieldState } = useController({ control, name })
  const errorMessage = hidesError ? undefined : fieldState.error?.message

  function handleBlur () {
    onBlur?.()
    field.onBlur()
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} style={style}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={String(field.value ?? '')}
        invalid={invalid || fieldState.invalid}
        onChangeText={(text) => field.onChange(text)}
        onBlur={handleBlur}
        {...inputProps}
      />
    </Field>
  )
}
