import { indexAirings } from '#app/schedules/airings.js'
import { callActiveServer } from './server-api.js'

// These calls bypass the query cache, whose request in flight can predate the change to check.

/** Resolves with the upcoming airings by program id, or with none if the request fails. */
export function fetchAiringsById () {
  return (dispatch) => dispatch(callActiveServer((client) => client.listUpcomingRecordings()))
    .catch(() => [])
    .then(indexAirings)
}

/**
 * Resolves with the number of recordings that saving `schedule` would delete. Without a preview
 * that is an upper bound: all recordings of the schedule.
 */
export function countExpiringRecordings ({ schedule, canPreviewSchedule }) {
  return callActiveServer(async (client) => {
    if (canPreviewSchedule) {
      const { expiredRecordingCount } = await client.previewSchedule({ schedule })
      return expiredRecordingCount
    }
    const recordings = await client.listRecordings()
    return recordings.filter(({ scheduleId }) => scheduleId === schedule.id).length
  })
}
