import { createKodiTime } from '#app/api/kodi/time.js'
import { RpcError } from './rpc-error.js'

export const AUDIO_STREAMS = [
  { index: 0, language: 'eng', name: 'AC3 5.1', codec: 'ac3', channels: 6 },
  { index: 1, language: 'ger', name: 'MP2 stereo', codec: 'mp2', channels: 2 }
]
export const SUBTITLES = [
  { index: 0, language: 'eng', name: '' },
  { index: 1, language: 'ger', name: '' }
]

/** Returns the `names` of `values`. As in Kodi, one unknown name fails the call. */
export function pickProperties (values, names) {
  if (!names.every((name) => name in values)) throw new RpcError('invalidParams')
  return Object.fromEntries(names.map((name) => [name, values[name]]))
}

/** Returns the values of `Player.GetProperties`, which are zeros for a null `playback`. */
export function getPlayerProperties (playback) {
  const { positionSec = 0, durationSec = 0, isPaused = true } = playback ?? {}
  return {
    time: createKodiTime(positionSec),
    totaltime: createKodiTime(durationSec),
    percentage: durationSec > 0 ? 100 * positionSec / durationSec : 0,
    speed: isPaused ? 0 : 1,
    canseek: durationSec > 0,
    live: false,
    audiostreams: playback ? AUDIO_STREAMS : [],
    currentaudiostream: playback && AUDIO_STREAMS[playback.audioIndex],
    subtitles: playback ? SUBTITLES : [],
    currentsubtitle: playback && SUBTITLES[playback.subtitleIndex],
    subtitleenabled: playback?.isSubtitleEnabled ?? false
  }
}
