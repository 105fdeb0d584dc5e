import { SectionRow } from './section-row.jsx'
import { SwitchTrack } from './switch-track.jsx'
import { Text } from './text.jsx'

/** A labelled switch that toggles on a press anywhere in the row. */
export function SwitchRow ({ label, description, value, disabled, onValueChange }) {
  return (
    <SectionRow
      role='switch'
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      trailing={<SwitchTrack value={value} />}
      hasChevron={false}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    >
      {Boolean(description) && <Text variant='metadata'>{description}</Text>}
    </SectionRow>
  )
}
