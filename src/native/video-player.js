import { NativeModules } from 'react-native'

const MIME_TYPE = 'video/mp2t'
const MPV_RESULT_ACTION = 'is.xyz.mpv.MPVActivity.result'

export const videoPlayer = {
  /**
   * Opens the percent-encoded `url` in an external player and resolves when the player returns.
   * Rejects with `error.code` 'no_player' when no installed app accepts the intent.
   */
  async openVideo ({ url, title, positionSec }) {
    const positionMs = Math.round((positionSec ?? 0) * 1000)
    return parseResult(await startPlayer({ url, title, positionMs }))
  }
}

async function startPlayer ({ url, title, positionMs }) {
  try {
    return await NativeModules.VideoIntent.startPlayer(url, MIME_TYPE, title, positionMs)
  } catch (error) {
    if (error.code !== 'no_player' || !url.startsWith('rtsp:')) throw error
    // The rtsp intent filter of mpv matches only an intent without a MIME type.
    return NativeModules.VideoIntent.startPlayer(url, null, title, positionMs)
  }
}

function parseResult ({ isOk, action, extras }) {
  // VLC prefixes its extras; mpv and Just Player do not.
  const positionMs = extras.extra_position ?? extras.position
  const durationMs = extras.extra_duration ?? extras.duration
  const hasMpvCompleted = isOk && action === MPV_RESULT_ACTION && positionMs === undefined

  return {
    positionSec: convertToSeconds(positionMs),
    durationSec: convertToSeconds(durationMs),
    isCompleted: hasMpvCompleted || extras.end_by === 'playback_completion'
  }
}

/** Players report an unknown time as 0, as a negative number or not at all. */
function convertToSeconds (milliseconds) {
  return milliseconds > 0 ? milliseconds / 1000 : null
}
