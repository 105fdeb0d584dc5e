export const WINDOWS = {
  home: { id: 10000, label: 'Home' },
  keyboard: { id: 10103, label: 'Virtual keyboard' },
  okDialog: { id: 12002, label: 'OK dialog' },
  fullscreenVideo: { id: 12005, label: 'Fullscreen video' },
  videoOsd: { id: 12901, label: 'Fullscreen OSD' }
}

const EFFECT_DELAY_MS = 50
const DEFAULT_DURATION_SEC = 58 * 60
const LIVE_STREAM_PATTERN = /^rtsp:|\/live-streams\//

export function createState () {
  return { volume: 65, isMuted: false, isFullscreen: false, dialog: null, playback: null }
}

/** Kodi responds to several methods before their effect shows in its status. */
export function applyAfterResponse (applyEffect) {
  setTimeout(applyEffect, EFFECT_DELAY_MS)
}

/** A stream has a `durationSec` of 0 and cannot seek. */
export function startPlayback (state, {
  file,
  positionSec = 0,
  durationSec = LIVE_STREAM_PATTERN.test(file) ? 0 : DEFAULT_DURATION_SEC,
  isPaused = false
}) {
  state.isFullscreen = true
  state.playback = {
    // Kodi puts a URL without an extension on the music playlist, whose id the player takes.
    playerId: /\.\w+(\?.*)?$/.test(file) ? 1 : 0,
    file,
    durationSec,
    isPaused,
    positionSec,
    positionSetAtMs: Date.now(),
    audioIndex: 0,
    subtitleIndex: 0,
    isSubtitleEnabled: false
  }
}

/** Returns the playback with its position brought up to date, or null when no player is open. */
export function getPlayback ({ playback }) {
  if (!playback) return null

  const nowMs = Date.now()
  if (!playback.isPaused) playback.positionSec += (nowMs - playback.positionSetAtMs) / 1000
  playback.positionSetAtMs = nowMs
  const hasEnded = playback.durationSec > 0 && playback.positionSec >= playback.durationSec
  return hasEnded ? null : playback
}

export function isFullscreen (state) {
  return state.isFullscreen && getPlayback(state) !== null
}

export function getCurrentWindow (state) {
  return state.dialog ?? (isFullscreen(state) ? WINDOWS.fullscreenVideo : WINDOWS.home)
}
