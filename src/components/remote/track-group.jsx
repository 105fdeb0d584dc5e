import { View } from 'react-native'

import { ListHeading } from '#app/components/common/list-heading.jsx'
import { OptionRow } from '#app/components/common/option-row.jsx'

export function TrackGroup ({ title, options, selectedIndex, onSelect }) {
  return (
    <View role='radiogroup' aria-label={title}>
      <ListHeading title={title} />
      {options.map((option) => (
        <OptionRow
          key={String(option.index)}
          role='radio'
          aria-checked={option.index === selectedIndex}
          option={option}
          isSelected={option.index === selectedIndex}
          onPress={() => onSelect(option.index)}
        />
      ))}
    </View>
  )
}
