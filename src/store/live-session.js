import { createSlice } from '@reduxjs/toolkit'

/**
 * @typedef {object} LiveSession
 * @property {string} channelId
 * @property {'tuning' | 'live' | 'ended'} phase
 * @property {string} [url] The unencoded address for a player, while `phase` is 'live'.
 * @property {string} [playerId] 'phone', or the id of the media center, that received `url` last.
 * @property {string} [endReason] An `endReason` of a `LiveStream`, or an error code.
 * @property {string} [errorMessage] The message of the error that ended the session.
 */

/** The channel that this phone has tuned, or null. An ended session stays until it is stopped. */
export const liveSessionSlice = createSlice({
  name: 'liveSession',
  initialState: null,
  reducers: {
    tuningStarted: (session, { payload: channelId }) => ({ channelId, phase: 'tuning' }),
    streamStarted: (session, { payload: url }) => ({ ...session, phase: 'live', url }),
    // A cast can complete after the user has tuned another channel.
    playerChanged: (session, { payload: { url, playerId } }) =>
      session?.url === url ? { ...session, playerId } : session,
    sessionEnded: ({ channelId }, { payload: { endReason, errorMessage } }) =>
      ({ channelId, phase: 'ended', endReason, errorMessage }),
    sessionStopped: () => null
  }
})

export const {
  tuningStarted, streamStarted, playerChanged, sessionEnded, sessionStopped
} = liveSessionSlice.actions

/** @returns {LiveSession | null} */
export const selectLiveSession = (state) => state.liveSession

/** Selects the id of the channel that is tuning or live. */
export function selectTunedChannelId (state) {
  const session = selectLiveSession(state)
  return session?.phase === 'ended' ? undefined : session?.channelId
}

/** Replaces the tuned channel with `channelId`. */
export function tuneChannel (channelId) {
  return (dispatch, getState) => {
    if (channelId !== selectTunedChannelId(getState())) dispatch(tuningStarted(channelId))
  }
}

/** Closes the session at once, and resolves when its stream has been released or dropped. */
export function stopLiveSession () {
  return async (dispatch, getState, { liveStreamQueue }) => {
    dispatch(sessionStopped())
    // An empty task settles after the queued one that holds the stream.
    await liveStreamQueue(() => {})
  }
}
