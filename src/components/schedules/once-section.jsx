import { DetailRow } from '#app/components/common/detail-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { formatEpisodeLabel } from '#app/formatting/labels.js'
import { useAiringsById } from '#app/hooks/use-airings-by-id.js'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { findReadOnlyText, formatScheduleChannel } from '#app/schedules/schedule-labels.js'
import { spacing } from '#app/styles/metrics.js'

/** The airing of a `once` schedule, which cannot be edited. */
export function OnceSection ({ schedule }) {
  const { formatDayAndTime } = useTimeFormat()
  const channelsById = useChannelsById()
  const airing = useAiringsById().get(schedule.programId)
  const start = airing?.start ?? schedule.nextRunAt
  const title = findReadOnlyText(schedule, 'titleRule') ?? schedule.titleRule

  return (
    <Section title='Records once' gap={spacing.sm}>
      <DetailRow label='Title' value={title} />
      <DetailRow label='Episode' value={airing && formatEpisodeLabel(airing)} />
      <DetailRow label='Channel' value={formatScheduleChannel(schedule, channelsById)} />
      <DetailRow label='Starts' value={start && formatDayAndTime(start)} />
    </Section>
  )
}
