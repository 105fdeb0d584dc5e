import { StyleSheet } from 'react-native'

import { ChannelLogo } from '#app/components/common/channel-logo.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatEpisodeLabel, joinLabels } from '#app/formatting/labels.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { spacing } from '#app/styles/metrics.js'
import { AiringStatus } from './airing-status.jsx'

export function AiringRow ({ airing, airingsById, channel, onPress }) {
  const { formatTime } = useTimeFormat()

  return (
    <ListRow
      title={airing.title}
      subtitle={joinLabels(channel?.displayName, formatEpisodeLabel(airing))}
      leading={<ChannelLogo channel={channel} />}
      trailing={<Text variant='secondary' style={styles.time}>{formatTime(airing.start)}</Text>}
      onPress={onPress && (() => onPress(airing))}
      style={styles.row}
    >
      <AiringStatus airing={airing} airingsById={airingsById} />
    </ListRow>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  time: { paddingTop: spacing.xxs }
})
