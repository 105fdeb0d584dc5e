import { differenceInSeconds, isAfter } from 'date-fns'

import { createScheduleAlert } from './alert-messages.js'

const OWN_SAVE_WINDOW_SEC = 60

/**
 * Returns an alert for each schedule that another client added or edited, and the changes to
 * `state`.
 * @param {import('#app/storage/alert-state.js').AlertState} state
 * @param {import('./compare-snapshot.js').Snapshot} snapshot
 */
export function compareSchedules ({ knownScheduleStamps, ownSaves }, { schedules, requestedAt }) {
  const isNew = ({ id }) => !knownScheduleStamps[id]
  const isEdited = ({ id, lastModified }) => isAfter(lastModified, knownScheduleStamps[id])

  const alerts = schedules
    .filter((schedule) => isNew(schedule) || isEdited(schedule))
    .filter((schedule) => !ownSaves.some((save) => isResultOfSave(schedule, save, requestedAt)))
    .map((schedule) => createScheduleAlert(schedule, { isNew: isNew(schedule) }))

  const stamps = schedules.map(({ id, lastModified }) => [id, lastModified])
  return {
    alerts,
    stateChanges: {
      knownScheduleStamps: Object.fromEntries(stamps),
      // The stamps now cover the older saves. A recent one may have landed after the snapshot.
      ownSaves: ownSaves.filter((save) => isRecent(save, requestedAt))
    }
  }
}

function isResultOfSave (schedule, save, requestedAt) {
  const hasSameId = save.scheduleId === schedule.id
  if (save.lastModified) return hasSameId && !isAfter(schedule.lastModified, save.lastModified)
  return (hasSameId || save.name === schedule.name) && isRecent(save, requestedAt)
}

function isRecent (save, requestedAt) {
  return differenceInSeconds(requestedAt, save.savedAt) <= OWN_SAVE_WINDOW_SEC
}
