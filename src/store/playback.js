import { getProgressChanges } from '#app/playback/progress.js'
import { updateRecording } from './recordings.js'

/**
 * Saves the position that a player reported for `recording`, or marks it watched near its end.
 * Resolves with `{ error }` when the server did not save it; never rejects.
 */
export function saveRecordingProgress ({ recording, positionSec, durationSec, isCompleted }) {
  return async (dispatch) => {
    const changes = getProgressChanges(recording, { positionSec, durationSec, isCompleted })
    if (!changes) return {}
    const args = { recordingId: recording.id, changes }
    const request = dispatch(updateRecording.initiate(args))
    return request.finally(request.reset)
  }
}
