import { StyleSheet } from 'react-native'

import { LiveHeading } from '#app/components/common/live-heading.jsx'
import { LivePanel } from '#app/components/common/live-panel.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatTimeLeft } from '#app/formatting/durations.js'
import { useNow } from '#app/hooks/use-now.js'
import { getElapsedFraction } from '#app/playback/elapsed-fraction.js'
import { spacing } from '#app/styles/metrics.js'

const CLOCK_INTERVAL_MS = 10_000

/** Heads the detail page of an active recording, which has no thumbnail yet. */
export function RecordingProgressPanel ({ recording }) {
  const now = useNow(CLOCK_INTERVAL_MS)

  return (
    <LivePanel style={styles.panel}>
      <LiveHeading
        title='Recording now'
        trailing={<Text variant='metadata'>{formatTimeLeft(recording.stop, now)}</Text>}
      />
      <ProgressBar label='Recorded' progress={getElapsedFraction(recording, now)} />
      <Text variant='metadata'>You can watch from the start while it records.</Text>
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingVertical: spacing.lg }
})
