import { DetailHeading } from '#app/components/common/detail-heading.jsx'
import { DetailScrollView } from '#app/components/common/detail-scroll-view.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Thumbnail } from '#app/components/common/thumbnail.jsx'
import { PlayButtons } from '#app/components/playback/play-buttons.jsx'
import { FindInGuideButton } from '#app/components/search/find-in-guide-button.jsx'
import { formatDay } from '#app/formatting/days.js'
import { formatLength } from '#app/formatting/durations.js'
import { joinLabels } from '#app/formatting/labels.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { getWatchedFraction } from '#app/playback/elapsed-fraction.js'
import { RecordingDetailsSection } from './recording-details-section.jsx'
import { RecordingProgressPanel } from './recording-progress-panel.jsx'

export function RecordingOverview ({ recording }) {
  const { formatTimeRange } = useTimeFormat()
  const { title, description, channelName, status, failureReason, thumbnailUrl } = recording
  const airTime = `${formatDay(recording.start)}, ${formatTimeRange(recording)}`
  const hasFailed = status === 'failed'

  const header = status === 'recording'
    ? <RecordingProgressPanel recording={recording} />
    : <Thumbnail large url={thumbnailUrl} title={title} progress={getWatchedFraction(recording)} />

  return (
    <DetailScrollView header={header}>
      <DetailHeading item={recording}>
        <Text variant='metadata'>{joinLabels(channelName, airTime, formatLength(recording))}</Text>
      </DetailHeading>
      <InlineMessage message={failureReason} severity={hasFailed ? 'error' : 'warning'} />
      {hasFailed && <FindInGuideButton title={title} />}
      {!hasFailed && recording.filePath !== '' && <PlayButtons recording={recording} />}
      {Boolean(description) && <Text variant='secondary'>{description}</Text>}
      <RecordingDetailsSection recording={recording} />
    </DetailScrollView>
  )
}
