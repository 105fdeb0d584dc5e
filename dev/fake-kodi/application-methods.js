import { pickProperties } from './properties.js'
import { RpcError } from './rpc-error.js'

const MINOR_VERSIONS = { 12: 3, 13: 2, 17: 6, 20: 1 }

export const APPLICATION_METHODS = {
  'Application.GetProperties': ({ properties }, { state, switches: { version: major } }) => {
    const version = { major, minor: MINOR_VERSIONS[major], tag: 'stable' }
    return pickProperties({ version, volume: state.volume, muted: state.isMuted }, properties)
  },

  'Application.SetVolume': ({ volume }, { state }) => {
    if (!Number.isInteger(volume) || volume < 0 || volume > 100) throw new RpcError('invalidParams')
    state.volume = volume
    return state.volume
  },

  'Application.SetMute': ({ mute }, { state }) => {
    state.isMuted = mute
    return state.isMuted
  }
}
