import { removeCredentials } from '#app/api/kodi/remove-credentials.js'
import { castToMediaCenter } from './kodi-cast.js'
import { selectPlayingFile } from './kodi-now-playing.js'
import { selectCurrentMediaCenter, selectIsKodiConnected } from './kodi.js'
import { playerChanged, selectLiveSession, stopLiveSession } from './live-session.js'
import { selectMediaCenters } from './media-centers.js'
import { playOnPhone } from './playback.js'
import { selectCapabilities } from './servers.js'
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

/** Selects true while a media center plays a stream that this phone keeps alive. */
export function selectIsKeepingCastAlive (state) {
  return selectCastTarget(state) !== undefined && selectCapabilities(state).needsLiveStreamKeepAlive
}

/** Opens the stream in an external player. Rejects as `playOnPhone` does. */
export function watchOnPhone (media) {
  return runWithKeepAlive(media, async (dispatch, getState) => {
    const previousPlayerId = selectLiveSession(getState())?.playerId
    dispatch(playerChanged({ url: media.url, playerId: PHONE_PLAYER_ID }))
    try {
      await dispatch(playOnPhone(media))
    } catch (error) {
      dispatch(playerChanged({ url: media.url, playerId: previousPlayerId }))
      throw error
    }
  })
}

/** Plays the stream on `mediaCenter`. Rejects as `castToMediaCenter` does. */
export function watchOnMediaCenter (mediaCenter, media) {
  return runWithKeepAlive(media, async (dispatch) => {
    await dispatch(castToMediaCenter(mediaCenter, media))
    dispatch(playerChanged({ url: media.url, playerId: mediaCenter.id }))
  })
}

/**
 * Starts the background keep-alive before the thunk `startPlayback`, because Android refuses a
 * foreground service once the app is off screen. A failure that leaves no player stops it again.
 */
function runWithKeepAlive (media, startPlayback) {
  return async (dispatch, getState, { deviceAdapters: { foregroundService } }) => {
    await dispatch(startBackgroundKeepAlive(media.title))
    try {
      await dispatch(startPlayback)
    } catch (error) {
      const isSameStream = selectLiveSession(getState())?.url === media.url
      if (isSameStream && !selectIsStreamPlaying(getState())) await foregroundService.stop()
      throw error
    }
  }
}

/** Keeps the stream's poll running in the background, if the server needs it. Never rejects. */
function startBackgroundKeepAlive (channelName) {
  return async (dispatch, getState, { deviceAdapters: { foregroundService, notifications } }) => {
    if (!selectCapabilities(getState()).needsLiveStreamKeepAlive) return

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
