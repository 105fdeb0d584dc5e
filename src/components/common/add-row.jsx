import { Icon } from './icon.jsx'
import { SectionRow } from './section-row.jsx'

/** The last row of a `Section`, which adds an item to it. */
export function AddRow ({ label, onPress }) {
  return (
    <SectionRow
      title={label}
      titleVariant='secondary'
      leading={<Icon name='plus' size={16} />}
      hasChevron={false}
      onPress={onPress}
    />
  )
}
