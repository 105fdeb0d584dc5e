import { StyleSheet, View } from 'react-native'

import { ChannelLogo } from '#app/components/common/channel-logo.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatEpisodeLabel, joinLabels } from '#app/formatting/labels.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { COMPACT_MAX_FONT_SCALE, spacing } from '#app/styles/metrics.js'
import { AiringStatus } from './airing-status.jsx'

export function AiringRow ({ airing, airingsById, channel, onPress }) {
  const { formatTime } = useTimeFormat()

  return (
    <ListRow
      leading={<ChannelLogo channel={channel} />}
      onPress={onPress && (() => onPress(airing))}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <Text numberOfLines={2} style={styles.title}>{airing.title}</Text>
        <Text variant='secondary' maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatTime(airing.start)}
        </Text>
      </View>
      <Text variant='metadata' numberOfLines={1}>
        {joinLabels(channel?.displayName, formatEpisodeLabel(airing))}
      </Text>
      <AiringStatus airing={airing} airingsById={airingsById} />
    </ListRow>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 }
})
