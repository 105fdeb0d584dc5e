import { FlashList } from '@shopify/flash-list'
import { useCallback, useMemo, useState } from 'react'
import { useDispatch } from 'react-redux'

import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { useNow } from '#app/hooks/use-now.js'
import { usePlanChanges } from '#app/hooks/use-plan-changes.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { groupAiringsBySchedule, indexAirings } from '#app/schedules/airings.js'
import { describeNextRun, formatScheduleChannel } from '#app/schedules/schedule-labels.js'
import { showToast } from '#app/store/toast.js'
import { ConflictDialog } from './conflict-dialog.jsx'
import { DeleteScheduleDialog } from './delete-schedule-dialog.jsx'
import { NoSchedules } from './no-schedules.jsx'
import { ScheduleRow } from './schedule-row.jsx'

const CLOCK_INTERVAL_MS = 60_000

export function ScheduleList ({ schedules, airings, refreshControl, refetchSchedules }) {
  const dispatch = useDispatch()
  const channelsById = useChannelsById()
  const timeFormat = useTimeFormat()
  const now = useNow(CLOCK_INTERVAL_MS)
  const { updateSchedule, conflictPrompt } = usePlanChanges()
  const [scheduleToDelete, setScheduleToDelete] = useState(null)
  const airingsById = useMemo(() => indexAirings(airings), [airings])
  const airingsByScheduleId = useMemo(() => groupAiringsBySchedule(airings), [airings])

  const saveIsActive = useCallback(async (schedule, isActive) => {
    try {
      await updateSchedule({ schedule, changes: { isActive } })
      await refetchSchedules()
    } catch (error) {
      dispatch(showToast(error.message))
    }
  }, [dispatch, updateSchedule, refetchSchedules])

  function renderSchedule ({ item: schedule }) {
    // The airing of a `once` schedule can be owned by a series that matches it too.
    const onceAiring = airingsById.get(schedule.programId)
    const scheduleAirings = onceAiring ? [onceAiring] : airingsByScheduleId.get(schedule.id) ?? []
    const nextRun = describeNextRun(schedule, { airings: scheduleAirings, timeFormat, now })
    return (
      <ScheduleRow
        schedule={schedule}
        channelName={formatScheduleChannel(schedule, channelsById)}
        nextRunText={nextRun.text}
        nextRunColor={nextRun.color}
        onToggle={saveIsActive}
        onDelete={setScheduleToDelete}
      />
    )
  }

  if (schedules.length === 0) return <NoSchedules refreshControl={refreshControl} />

  return (
    <>
      <FlashList
        data={schedules}
        keyExtractor={(schedule) => schedule.id}
        renderItem={renderSchedule}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <ConflictDialog prompt={conflictPrompt} />
      {scheduleToDelete && (
        <DeleteScheduleDialog
          schedule={scheduleToDelete}
          onDeleted={() => setScheduleToDelete(null)}
          onDismiss={() => setScheduleToDelete(null)}
        />
      )}
    </>
  )
}
