import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Thumbnail } from '#app/components/common/thumbnail.jsx'
import { formatDay } from '#app/formatting/days.js'
import { formatEpisodeLabel, joinLabels } from '#app/formatting/labels.js'
import { useHasLargeFont } from '#app/hooks/use-has-large-font.js'
import { getWatchedFraction } from '#app/playback/elapsed-fraction.js'
import { formatGroupSummary } from '#app/recordings/labels.js'
import { spacing } from '#app/styles/metrics.js'
import { RecordingBadge } from './recording-badge.jsx'

/** The recordings of one title. A press expands several and opens a single one. */
export const GroupRow = memo(function GroupRow ({
  recordings, isExpanded, today, onToggle, onOpen
}) {
  const hasLargeFont = useHasLargeFont()
  const [firstRecording] = recordings
  const { id, title, channelName, programStart } = firstRecording
  const isSingle = recordings.length === 1
  const url = recordings.find((recording) => recording.thumbnailUrl)?.thumbnailUrl
  const progress = isSingle ? getWatchedFraction(firstRecording) : 0
  const thumbnail = !hasLargeFont && <Thumbnail url={url} title={title} progress={progress} />

  if (isSingle) {
    const episodeLabel = formatEpisodeLabel(firstRecording)
    return (
      <ListRow
        title={title}
        titleVariant='heading'
        leading={thumbnail}
        trailing={progress === 0 && <RecordingBadge recording={firstRecording} />}
        hasChevron={progress > 0}
        onPress={() => onOpen(id)}
      >
        {Boolean(episodeLabel) && <Text variant='secondary' numberOfLines={1}>{episodeLabel}</Text>}
        <Text variant='metadata' numberOfLines={1}>
          {joinLabels(formatDay(programStart, today), channelName)}
        </Text>
      </ListRow>
    )
  }

  return (
    <ListRow
      aria-expanded={isExpanded}
      title={title}
      titleVariant='heading'
      subtitle={formatGroupSummary(recordings)}
      leading={thumbnail}
      trailing={
        <View style={styles.count}>
          <Text variant='secondary'>{recordings.length}</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
        </View>
      }
      onPress={() => onToggle(title)}
    />
  )
})

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
})
