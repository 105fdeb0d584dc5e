import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

import { ListRow } from '#app/components/common/list-row.jsx'
import { formatDay } from '#app/formatting/days.js'
import { formatLength } from '#app/formatting/durations.js'
import { formatEpisodeLabel, joinLabels } from '#app/formatting/labels.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { spacing } from '#app/styles/metrics.js'
import { RecordingBadge } from './recording-badge.jsx'

/** One recording of an expanded group. */
export const EpisodeRow = memo(function EpisodeRow ({ recording, today, onOpen }) {
  const { colors } = useTheme()
  const { formatDayAndTime } = useTimeFormat()
  const episodeLabel = formatEpisodeLabel(recording)
  const origin = episodeLabel ? formatDay(recording.programStart, today) : recording.channelName

  return (
    <ListRow
      title={episodeLabel || formatDayAndTime(recording.programStart, today)}
      titleVariant='row'
      subtitle={joinLabels(origin, formatLength(recording))}
      trailing={<RecordingBadge recording={recording} />}
      onPress={() => onOpen(recording.id)}
      style={[styles.row, { backgroundColor: colors.raisedSurface }]}
    />
  )
})

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.xxl, paddingVertical: spacing.sm }
})
