import { differenceInHours } from 'date-fns'

import { compareRecordings } from './compare-recordings.js'
import { compareSchedules } from './compare-schedules.js'

// Long enough to report a weekend away from the home network.
const BASELINE_EXPIRY_HOURS = 72

/**
 * @typedef {import('#app/api/generated-types').components['schemas']} Schemas
 * @typedef {import('#app/storage/alert-state.js').AlertState} AlertState
 * @typedef {object} Snapshot The responses to one poll.
 * @property {string} requestedAt When the poll began, by the phone's clock.
 * @property {Schemas['ActiveRecording'][]} activeRecordings
 * @property {Schemas['Recording'][]} endedRecordings Newest first.
 * @property {Schemas['Schedule'][]} schedules
 */

/**
 * Compares a poll's snapshot with the state that the previous poll left. Without a recent previous
 * poll the snapshot only becomes the baseline.
 * @param {AlertState} state
 * @param {Snapshot} snapshot
 * @returns {{ alerts: import('./alert-messages.js').Alert[], nextState: AlertState }}
 */
export function compareSnapshot (state, snapshot) {
  const recordings = compareRecordings(state, snapshot)
  const schedules = compareSchedules(state, snapshot)
  const hasBaseline = state.lastPollAt !== null &&
    differenceInHours(snapshot.requestedAt, state.lastPollAt) < BASELINE_EXPIRY_HOURS

  return {
    alerts: hasBaseline ? [...schedules.alerts, ...recordings.alerts] : [],
    nextState: {
      ...recordings.stateChanges,
      ...schedules.stateChanges,
      lastPollAt: snapshot.requestedAt
    }
  }
}
