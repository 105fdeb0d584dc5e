import pLimit from 'p-limit'

import { getServerKey } from './server-data.js'
import { parseValue, writeValue } from './versioned-values.js'

// A poll removes the saves that it has seen; this bounds the list while alerts are off.
const MAX_OWN_SAVES = 100

/**
 * What the alert poll remembers about one server. `lastPollAt` and `savedAt` come from the phone's
 * clock and the other timestamps from the server's. The two kinds are never compared.
 *
 * @typedef {import('#app/api/generated-types').components['schemas']} Schemas
 * @typedef {object} AlertState
 * @property {string | null} lastPollAt Null makes the next poll a baseline.
 * @property {Schemas['ActiveRecording'][]} knownActiveRecordings
 * @property {string | null} endedAfter Cursor into the server's ended recordings.
 * @property {Record<string, string>} knownEndedStops `stop` by recording id, from the cursor on.
 * @property {Record<string, string>} knownScheduleStamps `lastModified` by schedule id.
 * @property {OwnSave[]} ownSaves
 *
 * @typedef {object} OwnSave A schedule save that this device sent.
 * @property {string} requestId
 * @property {string} savedAt
 * @property {string} name Identifies a new schedule until the response gives its id.
 * @property {string} [scheduleId]
 * @property {string} [lastModified] Absent while the response is pending, and when it was lost.
 */
export const INITIAL_ALERT_STATE = {
  lastPollAt: null,
  knownActiveRecordings: [],
  endedAfter: null,
  knownEndedStops: {},
  knownScheduleStamps: {},
  ownSaves: []
}

const runExclusively = pLimit(1)

/** Resolves with the initial state when the stored one is absent or in an unknown format. */
export async function readAlertState (keyValueStorage, serverId) {
  const text = await keyValueStorage.getItem(getStateKey(serverId))
  try {
    return parseValue(text)
  } catch {
    return INITIAL_ALERT_STATE
  }
}

/**
 * Stores the state that `getNextState` returns. Updates run one at a time, in call order.
 * @param {(state: AlertState) => AlertState | Promise<AlertState>} getNextState
 */
export function updateAlertState (keyValueStorage, serverId, getNextState) {
  return runExclusively(async () => {
    const state = await readAlertState(keyValueStorage, serverId)
    const nextState = await getNextState(state)
    if (nextState !== state) await writeValue(keyValueStorage, getStateKey(serverId), nextState)
  })
}

export function resetAlertBaseline (keyValueStorage, serverId) {
  return updateAlertState(keyValueStorage, serverId, (state) => ({ ...state, lastPollAt: null }))
}

/**
 * Stores `ownSave`, in place of the one with the same `requestId`.
 * @param {OwnSave} ownSave
 */
export function writeOwnSave (keyValueStorage, serverId, ownSave) {
  return updateAlertState(keyValueStorage, serverId, (state) => {
    const otherSaves = state.ownSaves.filter(({ requestId }) => requestId !== ownSave.requestId)
    return { ...state, ownSaves: [...otherSaves, ownSave].slice(-MAX_OWN_SAVES) }
  })
}

export function deleteOwnSave (keyValueStorage, serverId, requestId) {
  return updateAlertState(keyValueStorage, serverId, (state) => ({
    ...state,
    ownSaves: state.ownSaves.filter((ownSave) => ownSave.requestId !== requestId)
  }))
}

function getStateKey (serverId) {
  return getServerKey(serverId, 'alert-state')
}
