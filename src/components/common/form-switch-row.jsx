import { useController } from 'react-hook-form'

import { SwitchRow } from './switch-row.jsx'

/** A `SwitchRow` for the react-hook-form field `name`. */
export function FormSwitchRow ({ control, name, ...rowProps }) {
  const { field: { value, onChange } } = useController({ control, name })
  return <SwitchRow value={value} onValueChange={onChange} {...rowProps} />
}
