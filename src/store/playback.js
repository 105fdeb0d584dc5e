import { joinLabels } from '#app/formatting/labels.js'
import { getProgressChanges } from '#app/playback/progress.js'
import { encodeForPlayer } from '#app/playback/share-urls.js'
import { countUsage } from './preferences.js'
import { updateRecording } from './recordings.js'
import { showToast } from './toast.js'

/**
 * Saves the position that a player reported for `recording`, or marks it watched near its end.
 * Resolves with `{ error }` when the server did not save it; never rejects.
 */
export function saveRecordingProgress ({ recording, positionSec, durationSec, isCompleted }) {
  return async (dispatch) => {
    const changes = getProgressChanges(recording, { positionSec, durationSec, isCompleted })
    if (!changes) return {}
    const request = dispatch(updateRecording.initiate({ recordingId: recording.id, changes }))
    return request.finally(request.reset)
  }
}

/**
 * Opens `media` in an external player and resolves when that player returns. Rejects with code
 * `no_player` when no app handles it.
 * @param {import('#app/playback/recording-media.js').Media} media
 */
export function playOnPhone ({ url, title, subtitle, positionSec = 0, recording }) {
  return async (dispatch, getState, { deviceAdapters }) => {
    const playerResult = await deviceAdapters.videoPlayer.openVideo({
      url: encodeForPlayer(url),
      title: joinLabels(title, subtitle),
      positionSec
    })
    dispatch(countUsage('plays'))
    if (recording) dispatch(savePlayerResult(recording, playerResult))
  }
}

function savePlayerResult (recording, playerResult) {
  return async (dispatch) => {
    const { error } = await dispatch(saveRecordingProgress({ recording, ...playerResult }))
    if (error) dispatch(showToast(`Your position was not saved. ${error.message}`))
  }
}
