import { useState } from 'react'

import { ButtonField } from './button-field.jsx'
import { Icon } from './icon.jsx'
import { OptionSheet } from './option-sheet.jsx'

/** A form field that shows the selected one of `options` and opens an `OptionSheet`. */
export function PickerField ({ label, options, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <ButtonField
        label={label}
        value={options.find((option) => option.value === value)?.label}
        trailing={<Icon name='menu-down' color='text' />}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  )
}
