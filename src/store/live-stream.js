import { pollStream } from '#app/live-tv/poll-stream.js'
import { releaseStream } from '#app/live-tv/release-stream.js'
import { getLiveStreamUrl } from '#app/playback/media-urls.js'
import { sessionEnded, streamStarted } from './live-session.js'
import { callActiveServer } from './server-api.js'
import { selectShareMappings } from './share-mappings.js'
import { showToast } from './toast.js'

const RELEASE_FAILED_MESSAGE =
  'The server did not confirm the stop. It frees the tuner once the stream is unused.'

/**
 * Tunes `channelId` and holds its stream until that ends or the listener is cancelled.
 * @param {string} channelId
 * @param {import('@reduxjs/toolkit').ListenerEffectAPI} listenerApi
 */
export async function holdLiveStream (channelId, listenerApi) {
  const { dispatch, signal, extra: { deviceAdapters } } = listenerApi
  if (signal.aborted) return

  // The request is not cancellable: only its response names the stream to release.
  const { client, stream, error } = await dispatch(requestStream(channelId))
  if (error) {
    if (signal.aborted) return
    dispatch(sessionEnded({ endReason: error.code, errorMessage: error.message }))
    return
  }

  let needsRelease = !stream.endReason
  try {
    const endReason = await followStream({ client, stream }, listenerApi)
    // After 'connection_lost' Kodi may still be playing, and a release would interrupt it.
    needsRelease = endReason === 'no_url'
    dispatch(sessionEnded({ endReason }))
  } finally {
    if (needsRelease) {
      await releaseStream(client, stream).catch(() => dispatch(showToast(RELEASE_FAILED_MESSAGE)))
    }
    await deviceAdapters.foregroundService.stop()
  }
}

/** The resolved `client` stays bound to its server when another server becomes active. */
function requestStream (channelId) {
  const tune = async (client) => ({ client, stream: await client.tuneChannel({ channelId }) })
  return (dispatch) => dispatch(callActiveServer(tune)).catch((error) => ({ error }))
}

/** Resolves with the reason why the stream ended. Rejects when the listener is cancelled. */
async function followStream ({ client, stream }, { delay, dispatch, getState, pause }) {
  const tunedStream = await pause(pollStream({ client, stream, whileState: 'tuning', delay }))
  if (tunedStream.endReason) return tunedStream.endReason

  const url = getLiveStreamUrl(tunedStream, selectShareMappings(getState()))
  if (!url) return 'no_url'
  dispatch(streamStarted(url))

  const endedStream = await pause(
    pollStream({ client, stream: tunedStream, whileState: 'live', delay })
  )
  return endedStream.endReason
}
