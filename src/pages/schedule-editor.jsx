import { useMemo, useState } from 'react'
import { useLocation, useNavigate, useParams } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { QueryError } from '#app/components/common/query-error.jsx'
import { SkeletonRows } from '#app/components/common/skeleton-rows.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { ScheduleForm } from '#app/components/schedules/schedule-form.jsx'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { paths } from '#app/navigation/paths.js'
import { createCopyDraft, createDraft } from '#app/schedules/drafts.js'
import { listSchedules } from '#app/store/schedules.js'

/** Edits the schedule in the path, or a new one that starts from `location.state.draft`. */
export function ScheduleEditorPage () {
  const { scheduleId } = useParams()
  const { state } = useLocation()
  const navigate = useNavigate()
  const [draft] = useState(() => createDraft(state?.draft))
  // The list is saved on the phone, so every schedule opens at once, and also offline.
  const query = useServerQuery(listSchedules, undefined, {
    skip: !scheduleId,
    refetchOnMountOrArgChange: true
  })
  const schedule = query.data?.find(({ id }) => id === scheduleId)

  // If another device deletes the schedule, the form keeps its input and edits a copy.
  const [lastSchedule, setLastSchedule] = useState(schedule)
  if (schedule && schedule !== lastSchedule) setLastSchedule(schedule)
  const copyDraft = useMemo(() => lastSchedule && createCopyDraft(lastSchedule), [lastSchedule])

  if (!scheduleId) return <ScheduleForm title='New schedule' schedule={draft} />
  if (schedule) return <ScheduleForm title='Schedule' schedule={schedule} />
  if (copyDraft && query.data) {
    return <ScheduleForm isDeleted title='Schedule' schedule={copyDraft} />
  }

  if (query.error) return <Page title='Schedule'><QueryError query={query} /></Page>
  if (query.isLoading || query.isFetching) return <Page title='Schedule'><SkeletonRows /></Page>

  return (
    <Page title='Schedule'>
      <EmptyState
        icon='calendar-remove-outline'
        title='Schedule not found'
        message='It was deleted, perhaps on another device.'
      >
        <Button variant='primary' label='All schedules' onPress={() => navigate(paths.schedules)} />
      </EmptyState>
    </Page>
  )
}
