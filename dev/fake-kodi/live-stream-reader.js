const POLL_INTERVAL_MS = 500
const LIVE_STREAM_URL_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+\/.*\/live-streams\//

/**
 * Makes the fake `kodi` read a live stream that it plays and stop when that ends, as real Kodi
 * does. The server releases a stream that has no reader.
 */
export function startLiveStreamReader (kodi) {
  let currentPlayback = null
  let abortController = null

  async function readCurrentStream () {
    const playback = kodi.getPlayback()
    if (playback === currentPlayback) return
    currentPlayback = playback
    abortController?.abort()
    if (!playback || !LIVE_STREAM_URL_PATTERN.test(playback.file)) return

    abortController = new AbortController()
    // A failed request also ends the playback.
    await discardResponse(playback.file, abortController.signal).catch(() => null)
    if (kodi.state.playback === playback) kodi.state.playback = null
  }

  setInterval(readCurrentStream, POLL_INTERVAL_MS).unref()
}

async function discardResponse (url, signal) {
  const response = await fetch(url, { signal })
  await response.body.pipeTo(new WritableStream())
}
