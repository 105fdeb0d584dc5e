import { pickProperties } from './properties.js'
import { RpcError } from './rpc-error.js'

/** The minor version and the JSON-RPC version of each Kodi release that the fake imitates. */
const RELEASES = {
  12: { name: 'XBMC', minor: 3, apiVersion: { major: 6, minor: 0, patch: 0 } },
  13: { name: 'XBMC', minor: 2, apiVersion: { major: 6, minor: 14, patch: 0 } },
  17: { name: 'Kodi', minor: 6, apiVersion: { major: 8, minor: 0, patch: 0 } },
  20: { name: 'Kodi', minor: 1, apiVersion: { major: 13, minor: 0, patch: 0 } }
}

export const APPLICATION_METHODS = {
  'JSONRPC.Ping': () => 'pong',

  'JSONRPC.Version': (params, { switches }) => ({ version: RELEASES[switches.version].apiVersion }),

  'Application.GetProperties': ({ properties }, { state, switches }) => {
    const { name, minor } = RELEASES[switches.version]
    const version = { major: switches.version, minor, tag: 'stable' }
    return pickProperties({ name, version, volume: state.volume, muted: state.isMuted }, properties)
  },

  'Application.SetVolume': ({ volume }, { state }) => {
    if (!Number.isInteger(volume) || volume < 0 || volume > 100) throw new RpcError('invalidParams')
    state.volume = volume
    return state.volume
  },

  'Application.SetMute': ({ mute }, { state }) => {
    state.isMuted = mute === 'toggle' ? !state.isMuted : mute
    return state.isMuted
  }
}
