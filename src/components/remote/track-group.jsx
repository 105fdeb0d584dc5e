import { View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { ListHeading } from '#app/components/common/list-heading.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'

export function TrackGroup ({ title, options, selectedIndex, onSelect }) {
  return (
    <View role='radiogroup' aria-label={title}>
      <ListHeading title={title} />
      {options.map(({ index, label, description }) => (
        <ListRow
          key={String(index)}
          role='radio'
          aria-checked={index === selectedIndex}
          title={label}
          titleVariant={index === selectedIndex ? 'heading' : 'body'}
          subtitle={description}
          trailing={index === selectedIndex && <Icon name='check' size={20} color='text' />}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  )
}
