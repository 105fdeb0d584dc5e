import { useNavigate } from 'react-router-native'

import { SectionRow } from '#app/components/common/section-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { AiringStatus } from '#app/components/schedules/airing-status.jsx'
import { joinLabels } from '#app/formatting/labels.js'
import { useAiringsById } from '#app/hooks/use-airings-by-id.js'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { paths } from '#app/navigation/paths.js'
import { formatScheduleChannel, SCHEDULE_TYPE_LABELS } from '#app/schedules/schedule-labels.js'
import { AiringActions } from './airing-actions.jsx'

/** The schedule of a program and, while it is in the plan, the status of its `airing`. */
export function ScheduleSection ({ airing, options: { schedule, isRecording }, planChanges }) {
  const navigate = useNavigate()
  const airingsById = useAiringsById()
  const channelsById = useChannelsById()
  if (!airing && !schedule) return null

  const scheduleId = airing?.scheduleId ?? schedule.id
  const summary = schedule && joinLabels(
    schedule.name,
    SCHEDULE_TYPE_LABELS[schedule.type],
    formatScheduleChannel(schedule, channelsById)
  )

  return (
    <Section title='Schedule'>
      <SectionRow onPress={() => navigate(paths.schedule(scheduleId))}>
        {airing && <AiringStatus airing={airing} airingsById={airingsById} variant='row' />}
        {!airing && (
          <Text variant='row'>{schedule.isActive ? 'Records later episodes' : 'Paused'}</Text>
        )}
        {schedule && <Text variant='metadata'>{summary}</Text>}
      </SectionRow>
      {airing && (
        <AiringActions
          airing={airing}
          airingsById={airingsById}
          isRecording={isRecording}
          planChanges={planChanges}
        />
      )}
    </Section>
  )
}
