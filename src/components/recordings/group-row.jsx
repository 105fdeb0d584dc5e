import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Thumbnail } from '#app/components/common/thumbnail.jsx'
import { formatDay } from '#app/formatting/days.js'
import { joinLabels } from '#app/formatting/labels.js'
import { getWatchedFraction } from '#app/playback/elapsed-fraction.js'
import { formatGroupSummary } from '#app/recordings/labels.js'
import { spacing } from '#app/styles/metrics.js'
import { RecordingBadge } from './recording-badge.jsx'

/** The recordings of one title. A press expands several and opens a single one. */
export const GroupRow = memo(function GroupRow ({
  recordings, isExpanded, today, onToggle, onOpen
}) {
  const [firstRecording] = recordings
  const { id, title, channelName, programStart } = firstRecording
  const thumbnailUrl = recordings.find((recording) => recording.thumbnailUrl)?.thumbnailUrl

  if (recordings.length === 1) {
    const progress = getWatchedFraction(firstRecording)
    return (
      <ListRow
        title={title}
        titleVariant='heading'
        subtitle={joinLabels(channelName, formatDay(programStart, today))}
        leading={<Thumbnail url={thumbnailUrl} title={title} progress={progress} />}
        trailing={progress === 0 && <RecordingBadge recording={firstRecording} />}
        hasChevron={progress > 0}
        onPress={() => onOpen(id)}
      />
    )
  }

  return (
    <ListRow
      aria-expanded={isExpanded}
      title={title}
      titleVariant='heading'
      subtitle={formatGroupSummary(recordings)}
      leading={<Thumbnail url={thumbnailUrl} title={title} />}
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
