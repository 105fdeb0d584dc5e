import { isAnyOf } from '@reduxjs/toolkit'

import { deleteOwnSave, resetAlertBaseline, writeOwnSave } from '#app/storage/alert-state.js'
import { selectPollTarget } from './alerts.js'
import { createSchedule, updateSchedule } from './schedules.js'
import { selectActiveServerId } from './servers.js'

/** Keeps the stored alert state in step with what the user does on this device. */
export function listenForAlertChanges (startListening) {
  // What happened while a server was not being polled is not reported afterwards.
  startListening({
    predicate: (action, state, previousState) =>
      selectPollTarget(state) !== selectPollTarget(previousState),
    effect: async (action, { getState, extra: { deviceAdapters } }) => {
      const serverId = selectActiveServerId(getState())
      if (serverId) await resetAlertBaseline(deviceAdapters.keyValueStorage, serverId)
    }
  })

  startListening({
    matcher: isAnyOf(createSchedule.matchPending, updateSchedule.matchPending),
    effect: trackOwnSave
  })
}

/** Queues the first write before the request is sent, so no poll sees the change without it. */
async function trackOwnSave ({ meta }, { getState, take, extra: { deviceAdapters } }) {
  const { keyValueStorage } = deviceAdapters
  const { requestId } = meta
  const { id: scheduleId, name } = meta.arg.originalArgs.schedule
  const serverId = selectActiveServerId(getState())
  const ownSave = { requestId, savedAt: new Date().toISOString(), scheduleId, name }

  // The request can settle during the write, so the wait for its result starts first.
  const requestSettled = take((action) => action.meta?.requestId === requestId)
  await writeOwnSave(keyValueStorage, serverId, ownSave)
  const [result] = await requestSettled

  if (result.meta.requestStatus === 'fulfilled') {
    const { id, lastModified } = result.payload
    await writeOwnSave(keyValueStorage, serverId, { ...ownSave, scheduleId: id, lastModified })
  } else if (result.payload?.code !== 'unreachable') {
    // The server refused the save, so any change to the schedule is another client's.
    await deleteOwnSave(keyValueStorage, serverId, requestId)
  }
}
