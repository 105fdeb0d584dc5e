import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { formatTimeLeft } from '#app/formatting/durations.js'
import { joinLabels } from '#app/formatting/labels.js'
import { useHasLargeFont } from '#app/hooks/use-has-large-font.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { paths } from '#app/navigation/paths.js'
import { getElapsedFraction } from '#app/playback/elapsed-fraction.js'
import { spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'

export function ActiveRecordingRow ({ activeRecording, now }) {
  const navigate = useNavigate()
  const { formatTimeRange } = useTimeFormat()
  const hasLargeFont = useHasLargeFont()
  const { recordingId, programTitle, channelName } = activeRecording

  return (
    <Touchable onPress={() => navigate(paths.recording(recordingId))} style={styles.row}>
      <View style={!hasLargeFont && styles.titleLine}>
        <Text variant='heading' numberOfLines={1} style={styles.title}>{programTitle}</Text>
        <Text variant='metadata'>{formatState(activeRecording, now)}</Text>
      </View>
      <Text variant='metadata' numberOfLines={1}>
        {joinLabels(channelName, formatTimeRange(activeRecording))}
      </Text>
      <ProgressBar
        label='Recorded'
        progress={getElapsedFraction(activeRecording, now)}
        style={styles.progress}
      />
    </Touchable>
  )
}

function formatState (activeRecording, now) {
  if (getElapsedFraction(activeRecording, now) === 1) return 'Ended'
  if (activeRecording.state === 'failed') return 'No signal, retrying'
  return formatTimeLeft(activeRecording.stop, now)
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  progress: { marginTop: spacing.xs }
})
