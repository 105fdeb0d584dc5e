import { DetailRow } from '#app/components/common/detail-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { formatPosition } from '#app/formatting/durations.js'
import { formatBytes } from '#app/formatting/numbers.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { getSchedule } from '#app/store/schedules.js'
import { spacing } from '#app/styles/metrics.js'

export function RecordingDetailsSection ({ recording }) {
  const { scheduleId, fileSizeBytes, filePath } = recording
  const { data: schedule } = useServerQuery(getSchedule, { scheduleId }, { skip: !scheduleId })
  const hasFailed = recording.status === 'failed'

  return (
    <Section title='Details' gap={spacing.sm}>
      <DetailRow label='Schedule' value={schedule?.name} />
      {hasFailed && <DetailRow label='Status' value='Failed' />}
      {!hasFailed && <DetailRow label='Watched' value={formatWatchedPosition(recording)} />}
      <DetailRow label='Size' value={fileSizeBytes && formatBytes(fileSizeBytes)} />
      <DetailRow label='File' value={filePath} />
    </Section>
  )
}

function formatWatchedPosition ({ lastPositionSec, isWatched }) {
  if (lastPositionSec > 0) return `Up to ${formatPosition(lastPositionSec)}`
  return isWatched ? 'Yes' : 'Not yet'
}
