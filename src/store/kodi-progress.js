import { createSelector } from '@reduxjs/toolkit'

import { selectPlayingCast, selectPlayingFile, selectPlayingRecording } from './kodi-now-playing.js'
import { pollingStopped } from './kodi-polling.js'
import { selectKodiPlayer } from './kodi.js'
import { saveRecordingProgress } from './playback.js'

const PLAYING_SAVE_DISTANCE_SEC = 30
const FINAL_SAVE_DISTANCE_SEC = 1
// The last poll of a file that plays to its end is at most this far from the end.
const COMPLETION_MARGIN_SEC = 3

const selectPlayback = createSelector(
  [selectPlayingRecording, selectKodiPlayer, selectPlayingCast],
  (recording, player, cast) => recording && { recording, player, cast }
)

/**
 * Saves Kodi's position in a recording each time that it has moved 30 s, and at once when playback
 * pauses, stops or ends, or when the app stops polling.
 */
export function listenForKodiProgress (startListening) {
  let lastReport = null

  function reportProgress ({ recording, player, cast }, minDistanceSec) {
    return async (dispatch) => {
      const { positionSec } = player
      const isFirstReport = lastReport?.recordingId !== recording.id
      const distanceSec = isFirstReport ? Infinity : Math.abs(positionSec - lastReport.positionSec)
      if (distanceSec < minDistanceSec) return

      lastReport = { recordingId: recording.id, positionSec }
      // The TV may have stayed paused while the recording was watched further on the phone.
      if (isFirstReport && !isAheadOfSavedProgress(recording, positionSec)) return

      // Kodi ends a growing file at its length at open, which is not the end of the recording.
      const durationSec = cast?.wasGrowing ? 0 : player.durationSec
      const isCompleted = durationSec > 0 && durationSec - positionSec <= COMPLETION_MARGIN_SEC
      await dispatch(saveRecordingProgress({ recording, positionSec, durationSec, isCompleted }))
    }
  }

  startListening({
    predicate: (action, state, previousState) =>
      pollingStopped.match(action) || selectPlayback(state) !== selectPlayback(previousState),
    effect: (action, { dispatch, getState, getOriginalState }) => {
      const previousPlayback = selectPlayback(getOriginalState())
      const playback = selectPlayback(getState())

      if (previousPlayback && previousPlayback.player.file !== selectPlayingFile(getState())) {
        dispatch(reportProgress(previousPlayback, FINAL_SAVE_DISTANCE_SEC))
        lastReport = null
      }
      if (playback) {
        const isFinal = playback.player.isPaused || pollingStopped.match(action)
        const distanceSec = isFinal ? FINAL_SAVE_DISTANCE_SEC : PLAYING_SAVE_DISTANCE_SEC
        dispatch(reportProgress(playback, distanceSec))
      }
    }
  })
}

function isAheadOfSavedProgress ({ isWatched, lastPositionSec }, positionSec) {
  return !isWatched && Math.floor(positionSec) > lastPositionSec
}
