import { removeCredentials } from '#app/api/kodi/remove-credentials.js'
import { SERVER_KINDS } from '#app/api/recording-client.js'
import { selectPlayingFile } from './kodi-now-playing.js'
import { selectCurrentMediaCenter, selectIsKodiConnected } from './kodi.js'
import { playerChanged, selectLiveSession, stopLiveSession } from './live-session.js'
import { selectMediaCenters } from './media-centers.js'
import { playOnPhone } from './playback.js'
import { selectActiveServer } from './servers.js'
import { showToast } from './toast.js'

const PHONE_PLAYER_ID = 'phone'

/** Selects true when the media center that received the stream is known not to play it any more. */
export function selectHasCastStopped (state) {
  const session = selectLiveSession(state)
  if (!session?.playerId || session.playerId !== selectCurrentMediaCenter(state)?.id) return false
  return selectIsKodiConnected(state) && selectPlayingFile(state) !== removeCredentials(session.url)
}

/** The phone's player counts even after its result, because some players return theirs at once. */
export function selectIsStreamPlaying (state) {
  return Boolean(selectLiveSession(state)?.playerId) && !selectHasCastStopped(state)
}

/** Selects the media center that plays the stream. */
export function selectCastTarget (state) {
  if (!selectIsStreamPlaying(state)) return undefined
  return selectMediaCenters(state).find(({ id }) => id === selectLiveSession(state).playerId)
}

/** Opens the stream in an external player. Rejects as `playOnPhone` does. */
export function watchOnPhone ({ media, channelName }) {
  return async (dispatch, getState, { deviceAdapters }) => {
    const previousPlayerId = selectLiveSession(getState()).playerId
    dispatch(playerChanged({ url: media.url, playerId: PHONE_PLAYER_ID }))
    await dispatch(startBackgroundKeepAlive(channelName))
    try {
      await dispatch(playOnPhone(media))
    } catch (error) {
      dispatch(playerChanged({ url: media.url, playerId: previousPlayerId }))
      if (!previousPlayerId) await deviceAdapters.foregroundService.stop()
      throw error
    }
  }
}

/** Records that `url` plays on the current media center, which a cast has just selected. */
export function markCastStarted (url) {
  return (dispatch, getState) => {
    dispatch(playerChanged({ url, playerId: selectCurrentMediaCenter(getState()).id }))
  }
}

/**
 * Keeps the stream's poll running in the background, if the server needs it as a keep-alive.
 * Android starts a foreground service only for an app that is on screen. Never rejects.
 */
export function startBackgroundKeepAlive (channelName) {
  return async (dispatch, getState, { deviceAdapters: { foregroundService, notifications } }) => {
    const { capabilities } = SERVER_KINDS[selectActiveServer(getState()).kind]
    if (!capabilities.needsLiveStreamKeepAlive) return

    try {
      // Without the permission the service runs, but its Stop action is hidden.
      await notifications.requestPermission()
      if (selectLiveSession(getState())?.phase !== 'live') return
      await foregroundService.start({
        title: `${channelName} is live`,
        body: 'Stop frees the tuner when you have finished watching.',
        onStopPress: () => dispatch(stopLiveSession())
      })
    } catch {
      dispatch(showToast('Live TV may stop a minute after you leave Aircheck'))
    }
  }
}
