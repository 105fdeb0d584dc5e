import { differenceInSeconds } from 'date-fns'

const WATCHED_FRACTION = 0.95

/**
 * Returns the changes that a player's report implies, or null when it implies none.
 * @param {import('#app/api/generated-types').components['schemas']['Recording']} recording
 * @param {{ positionSec?: number, durationSec?: number, isCompleted?: boolean }} report
 */
export function getProgressChanges (recording, { positionSec, durationSec, isCompleted }) {
  // The end of a growing file is not the end of its program.
  const hasEnded = recording.status !== 'recording'
  const isNearEnd = positionSec > getProgramEndSec(recording, durationSec) * WATCHED_FRACTION

  if (hasEnded && (isCompleted || isNearEnd)) return { isWatched: true, lastPositionSec: 0 }
  if (positionSec >= 1) return { lastPositionSec: Math.floor(positionSec) }
  return null
}

/** Returns the position in the file at which the program ends and the padding begins. */
function getProgramEndSec ({ start, stop, programStop }, durationSec) {
  const fileDurationSec = durationSec || differenceInSeconds(stop, start)
  const programEndSec = differenceInSeconds(programStop, start)
  return programEndSec > 0 ? Math.min(programEndSec, fileDurationSec) : fileDurationSec
}
