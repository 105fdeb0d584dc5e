import { isBefore, max as findLatestDate, subHours } from 'date-fns'

import { createEndAlert, createStartAlert, createUnlistedEndAlert } from './alert-messages.js'

// A server that restarts can list a recording long after its stop, behind newer ones.
const CURSOR_OVERLAP_HOURS = 24

/**
 * Returns the start and end alerts that `snapshot` implies, and the changes to `state`.
 * @param {import('#app/storage/alert-state.js').AlertState} state
 * @param {import('./compare-snapshot.js').Snapshot} snapshot
 */
export function compareRecordings (state, snapshot) {
  const endedRecordings = snapshot.endedRecordings.filter(({ id, stop }) =>
    !state.knownEndedStops[id] && isWithinCursor(stop, state.endedAfter)
  )
  const endedStops = { ...state.knownEndedStops }
  for (const { id, stop } of endedRecordings) endedStops[id] = stop

  // A recording that ends between the two requests of a poll is in both lists.
  const hasNotEnded = ({ recordingId }) => !endedStops[recordingId]
  const activeRecordings = snapshot.activeRecordings.filter(hasNotEnded)
  const previousRecordings = state.knownActiveRecordings.filter(hasNotEnded)
  const startedRecordings = subtractRecordings(activeRecordings, previousRecordings)
  const unlistedRecordings = subtractRecordings(previousRecordings, activeRecordings)
  for (const { recordingId, stop } of unlistedRecordings) endedStops[recordingId] = stop

  const endedAfter = advanceCursor(state.endedAfter, endedRecordings)
  const knownEndedStops = Object.fromEntries(
    Object.entries(endedStops).filter(([, stop]) => isWithinCursor(stop, endedAfter))
  )

  return {
    alerts: [
      ...endedRecordings.toReversed().map(createEndAlert),
      ...unlistedRecordings.map(createUnlistedEndAlert),
      ...startedRecordings.map(createStartAlert)
    ],
    stateChanges: { knownActiveRecordings: activeRecordings, knownEndedStops, endedAfter }
  }
}

/** The cursor derives from the server's timestamps only, so the phone's clock cannot skew it. */
function advanceCursor (endedAfter, endedRecordings) {
  if (endedRecordings.length === 0) return endedAfter
  const cursors = endedRecordings.map(({ stop }) => subHours(stop, CURSOR_OVERLAP_HOURS))
  return findLatestDate(endedAfter ? [endedAfter, ...cursors] : cursors).toISOString()
}

function isWithinCursor (stop, endedAfter) {
  return endedAfter === null || !isBefore(stop, endedAfter)
}

function subtractRecordings (activeRecordings, excludedRecordings) {
  const excludedIds = excludedRecordings.map(({ recordingId }) => recordingId)
  return activeRecordings.filter(({ recordingId }) => !excludedIds.includes(recordingId))
}
