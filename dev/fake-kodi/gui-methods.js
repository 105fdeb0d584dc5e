import { pickProperties } from './properties.js'
import { RpcError } from './rpc-error.js'
import {
  applyAfterResponse, getCurrentWindow, getPlayback, isFullscreen, WINDOWS
} from './state.js'

const STEP_OFFSETS_SEC = { stepforward: 10, stepback: -10, bigstepforward: 600, bigstepback: -600 }

// The fake has no menus to navigate, and real Kodi ignores these keys during fullscreen video.
const acknowledgeKey = () => 'OK'

export const GUI_METHODS = {
  'GUI.GetProperties': ({ properties }, { state }) => {
    const values = { currentwindow: getCurrentWindow(state), fullscreen: isFullscreen(state) }
    return pickProperties(values, properties)
  },

  'GUI.SetFullscreen': ({ fullscreen }, { state }) => {
    state.isFullscreen = fullscreen
    return isFullscreen(state)
  },

  'Input.Up': acknowledgeKey,
  'Input.Down': acknowledgeKey,
  'Input.Left': acknowledgeKey,
  'Input.Right': acknowledgeKey,
  'Input.Select': acknowledgeKey,
  'Input.Info': acknowledgeKey,
  'Input.ContextMenu': acknowledgeKey,

  'Input.Back': (params, { state }) => {
    const changes = state.dialog ? { dialog: null } : { isFullscreen: false }
    applyAfterResponse(() => Object.assign(state, changes))
    return 'OK'
  },

  'Input.Home': (params, { state }) => {
    if (!state.dialog) state.isFullscreen = false
    return 'OK'
  },

  'Input.SendText': ({ done }, { state }) => {
    if (done && state.dialog === WINDOWS.keyboard) state.dialog = null
    return 'OK'
  },

  'Input.ExecuteAction': ({ action }, { state }) => {
    if (action !== 'osd' && !(action in STEP_OFFSETS_SEC)) throw new RpcError('invalidParams')
    const playback = getPlayback(state)
    if (action === 'osd') {
      if (playback) state.dialog = WINDOWS.videoOsd
    } else if (playback?.durationSec > 0) {
      playback.positionSec = Math.max(playback.positionSec + STEP_OFFSETS_SEC[action], 0)
    }
    return 'OK'
  }
}
