import { StyleSheet } from 'react-native'

import { LiveHeading } from '#app/components/common/live-heading.jsx'
import { LivePanel } from '#app/components/common/live-panel.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useNow } from '#app/hooks/use-now.js'
import { usePollingInterval } from '#app/hooks/use-polling-interval.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { listActiveRecordings } from '#app/store/active-recordings.js'
import { spacing } from '#app/styles/metrics.js'
import { ActiveRecordingRow } from './active-recording-row.jsx'

const POLL_INTERVAL_MS = 30_000

export function ActiveNowPanel () {
  const now = useNow(POLL_INTERVAL_MS)
  const { data: activeRecordings } = useServerQuery(listActiveRecordings, undefined, {
    pollingInterval: usePollingInterval(POLL_INTERVAL_MS)
  })

  if (!activeRecordings?.length) return null

  return (
    <LivePanel style={styles.panel}>
      <LiveHeading
        title='Active now'
        trailing={<Text variant='liveLabel'>{activeRecordings.length}</Text>}
      />
      {activeRecordings.map((recording) => (
        <ActiveRecordingRow key={recording.recordingId} activeRecording={recording} now={now} />
      ))}
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm }
})
