import { compareSnapshot } from '#app/alerts/compare-snapshot.js'
import { INITIAL_ALERT_STATE } from '#app/storage/alert-state.js'

const EMPTY_SNAPSHOT = {
  requestedAt: '2027-01-08T21:00:00.000Z',
  activeRecordings: [],
  endedRecordings: [],
  schedules: []
}

/** Returns a poller whose `poll` compares a partial snapshot with the preceding ones. */
export function createPoller () {
  const poller = {
    state: INITIAL_ALERT_STATE,
    poll (snapshot) {
      const result = compareSnapshot(poller.state, { ...EMPTY_SNAPSHOT, ...snapshot })
      poller.state = result.nextState
      return result.alerts
    }
  }
  return poller
}

/** Returns a poller that has stored the partial `snapshot` as its baseline. */
export function createPollerWithBaseline (snapshot) {
  const poller = createPoller()
  poller.poll(snapshot)
  return poller
}
