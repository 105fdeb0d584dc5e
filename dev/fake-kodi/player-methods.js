import { AUDIO_STREAMS, getPlayerProperties, pickProperties, SUBTITLES } from './properties.js'
import { RpcError } from './rpc-error.js'
import { getSeekTargetSec } from './seek-target.js'
import { applyAfterResponse, getPlayback, startPlayback, WINDOWS } from './state.js'

export const PLAYER_METHODS = {
  'Player.Open': ({ item: { file } }, { state, switches }) => {
    if (!file.includes('://')) throw new RpcError('invalidParams')
    if (!switches.isFileMissing) {
      applyAfterResponse(() => startPlayback(state, { file }))
    } else if (getPlayback(state)) {
      applyAfterResponse(() => closePlayer(state))
    } else {
      state.dialog = WINDOWS.okDialog
    }
    return 'OK'
  },

  'Player.Stop': (params, { state }) => {
    if (getPlayback(state)) applyAfterResponse(() => closePlayer(state))
    return 'OK'
  },

  'Player.GetActivePlayers': (params, { state, switches }) => {
    const playback = getPlayback(state)
    if (!playback) return []
    const player = { playerid: playback.playerId, type: 'video' }
    return [switches.version >= 18 ? { ...player, playertype: 'internal' } : player]
  },

  'Player.GetProperties': ({ playerid, properties }, kodi) =>
    pickProperties(getPlayerProperties(findPlayback(kodi, playerid)), properties),

  'Player.GetItem': ({ playerid, properties }, kodi) => {
    const file = findPlayback(kodi, playerid)?.file ?? ''
    const label = file.split('/').at(-1).replaceAll('+', ' ')
    return { item: { label, type: 'unknown', ...pickProperties({ file, title: '' }, properties) } }
  },

  'Player.PlayPause': ({ playerid, play }, kodi) => {
    const playback = requirePlayback(kodi, playerid)
    playback.isPaused = !play
    return pickProperties(getPlayerProperties(playback), ['speed'])
  },

  'Player.Seek': ({ playerid, value }, kodi) => {
    const playback = requirePlayback(kodi, playerid)
    if (playback.durationSec === 0) throw new RpcError('failedToExecute')
    const { version } = kodi.switches
    const positionSec = getSeekTargetSec({ value, version, positionSec: playback.positionSec })
    applyAfterResponse(() => Object.assign(playback, { positionSec, positionSetAtMs: Date.now() }))
    return pickProperties(getPlayerProperties(playback), ['percentage', 'time', 'totaltime'])
  },

  'Player.SetAudioStream': ({ playerid, stream }, kodi) => {
    const playback = requirePlayback(kodi, playerid)
    if (!AUDIO_STREAMS[stream]) throw new RpcError('invalidParams')
    playback.audioIndex = stream
    return 'OK'
  },

  'Player.SetSubtitle': ({ playerid, subtitle, enable = false }, kodi) => {
    const playback = requirePlayback(kodi, playerid)
    if (subtitle === 'off') {
      playback.isSubtitleEnabled = false
      return 'OK'
    }
    if (!SUBTITLES[subtitle]) throw new RpcError('invalidParams')
    playback.subtitleIndex = subtitle
    playback.isSubtitleEnabled ||= enable
    return 'OK'
  }
}

function closePlayer (state) {
  state.playback = null
  if (state.dialog === WINDOWS.videoOsd) state.dialog = null
}

/** Reading an idle player gives empty values from Kodi 15, and an error before. */
function findPlayback (kodi, playerId) {
  const isIdle = getPlayback(kodi.state) === null
  return isIdle && kodi.switches.version >= 15 ? null : requirePlayback(kodi, playerId)
}

function requirePlayback ({ state }, playerId) {
  const playback = getPlayback(state)
  if (playback?.playerId !== playerId) throw new RpcError('failedToExecute')
  return playback
}
