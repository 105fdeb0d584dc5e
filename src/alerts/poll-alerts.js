import pLimit from 'p-limit'

import { createRecordingClient } from '#app/api/recording-client.js'
import { readAlertState, resetAlertBaseline, updateAlertState } from '#app/storage/alert-state.js'
import { findActiveServer, readSettings } from '#app/storage/settings.js'
import { isAnyAlertEnabled } from './alert-preferences.js'
import { compareSnapshot } from './compare-snapshot.js'

// Overlapping polls could compare their snapshots out of order.
const runExclusively = pLimit(1)

/**
 * Polls the active server once and shows the enabled alerts. Never rejects: a failed poll changes
 * no state, so the next one reports what it missed.
 *
 * This runs without the store and without a JavaScript timer, because Android also calls it with
 * no React tree and with the timers paused.
 */
export async function pollAlerts (deviceAdapters) {
  try {
    await runExclusively(() => pollActiveServer(deviceAdapters))
  } catch (error) {
    // The server is unreachable whenever the phone is away from the home network.
    if (error.code !== 'unreachable') console.warn('Failed to poll for alerts', error)
  }
}

async function pollActiveServer ({ keyValueStorage, secureStorage, notifications }) {
  const settings = await readSettings(keyValueStorage)
  const server = findActiveServer(settings)
  if (!server || !isAnyAlertEnabled(settings.preferences)) return
  if (!(await notifications.hasPermission())) return resetAlertBaseline(keyValueStorage, server.id)

  const password = await secureStorage.getPassword(server.id)
  const { endedAfter } = await readAlertState(keyValueStorage, server.id)
  const snapshot = await fetchSnapshot(createRecordingClient({ ...server, password }), endedAfter)

  // The state is read again after the requests, so it includes the saves made during them.
  await updateAlertState(keyValueStorage, server.id, async (state) => {
    const latestSettings = await readSettings(keyValueStorage)
    if (findActiveServer(latestSettings)?.id !== server.id) return state

    const { alerts, nextState } = compareSnapshot(state, snapshot)
    for (const { preference, ...notification } of alerts) {
      if (!latestSettings.preferences[preference]) continue
      await notifications.showNotification({ ...notification, serverId: server.id })
    }
    return nextState
  })
}

async function fetchSnapshot (client, endedAfter) {
  const requestedAt = new Date().toISOString()
  const [activeRecordings, schedules] = await Promise.all([
    client.listActiveRecordings(),
    client.listSchedules()
  ])
  // In the opposite order, a recording that ends between the requests would be in neither list.
  const endedRecordings = await client.listRecordings({ endedAfter: endedAfter ?? undefined })
  return { requestedAt, activeRecordings, endedRecordings, schedules }
}
