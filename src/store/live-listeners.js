import { isAnyOf } from '@reduxjs/toolkit'

import { selectHasCastStopped } from './live-playback.js'
import { sessionStopped, tuningStarted } from './live-session.js'
import { holdLiveStream } from './live-stream.js'
import { hasActiveServerChanged } from './servers.js'

// Long enough to continue on another player, and for a poll to report why Kodi stopped.
const STOPPED_CAST_TIMEOUT_MS = 45_000

/** Keeps the stream on the server consistent with the live session. */
export function listenForLiveSession (startListening) {
  startListening({
    matcher: isAnyOf(tuningStarted, sessionStopped),
    effect: async (action, listenerApi) => {
      listenerApi.cancelActiveListeners()
      if (!tuningStarted.match(action)) return
      // The queue runs one task at a time, so the previous stream frees its tuner first.
      await listenerApi.extra.liveStreamQueue(() => holdLiveStream(action.payload, listenerApi))
    }
  })

  startListening({
    predicate: hasActiveServerChanged,
    effect: (action, { dispatch }) => dispatch(sessionStopped())
  })

  // The keep-alive would otherwise hold a tuner for hours after the TV has stopped.
  startListening({
    predicate: (action, state, previousState) =>
      selectHasCastStopped(state) && !selectHasCastStopped(previousState),
    effect: async (action, { condition, dispatch }) => {
      const isSuperseded = (action, state) => !selectHasCastStopped(state)
      if (!await condition(isSuperseded, STOPPED_CAST_TIMEOUT_MS)) dispatch(sessionStopped())
    }
  })
}
