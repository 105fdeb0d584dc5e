import { Icon } from './icon.jsx'
import { ListRow } from './list-row.jsx'

/** A row of a sheet that offers one choice, with a check mark when `isSelected`. */
export function OptionRow ({ option: { label, description, leading }, isSelected, ...rowProps }) {
  return (
    <ListRow
      title={label}
      titleVariant={isSelected ? 'heading' : 'body'}
      subtitle={description}
      leading={leading}
      trailing={isSelected && <Icon name='check' size={20} color='text' />}
      {...rowProps}
    />
  )
}
