import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { joinLabels } from '#app/formatting/labels.js'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { describeReplacement } from '#app/schedules/airing-status.js'
import { spacing } from '#app/styles/metrics.js'

export function ConflictOption ({ airing, airingsById, isSelected, onSelect }) {
  const { colors } = useTheme()
  const timeFormat = useTimeFormat()
  const channel = useChannelsById().get(airing.channelId)
  const note = airing.status === 'recording'
    ? 'Recording now. It would stop.'
    : describeReplacement(airing, { airingsById, timeFormat })

  return (
    <ListRow
      role='radio'
      aria-checked={isSelected}
      title={airing.title}
      titleVariant='row'
      subtitle={joinLabels(timeFormat.formatTimeRange(airing), channel?.displayName)}
      leading={<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color='text' />}
      onPress={onSelect}
      style={[styles.option, { borderColor: isSelected ? colors.text : colors.border }]}
    >
      {Boolean(note) && <Text variant='metadata' color='warning'>{note}</Text>}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  option: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: 6, borderWidth: 1 }
})
