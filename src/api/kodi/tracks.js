import { callMethod } from './rpc.js'

const TRACK_PROPERTIES = [
  'audiostreams', 'currentaudiostream', 'subtitles', 'currentsubtitle', 'subtitleenabled'
]

/**
 * @typedef {import('./client.js').KodiSession} KodiSession
 * @typedef {{ index: number, language: string, name: string }} KodiTrack
 */

/**
 * @param {KodiSession} session
 * @param {number} playerId
 * @returns {Promise<{
 *   audioTracks: KodiTrack[], audioIndex: number | null,
 *   subtitleTracks: KodiTrack[], subtitleIndex: number | null
 * }>} `subtitleIndex` is null while subtitles are off.
 */
export async function listTracks ({ connection }, playerId) {
  const params = { playerid: playerId, properties: TRACK_PROPERTIES }
  const result = await callMethod(connection, { method: 'Player.GetProperties', params })
  return {
    audioTracks: result.audiostreams,
    audioIndex: result.currentaudiostream?.index ?? null,
    subtitleTracks: result.subtitles,
    subtitleIndex: result.subtitleenabled ? result.currentsubtitle?.index ?? null : null
  }
}

/**
 * @param {KodiSession} session
 * @param {{ playerId: number, index: number }} track
 */
export async function setAudioTrack ({ connection }, { playerId, index }) {
  const params = { playerid: playerId, stream: index }
  await callMethod(connection, { method: 'Player.SetAudioStream', params })
}

/**
 * @param {KodiSession} session
 * @param {{ playerId: number, index: number | null }} track A null `index` turns subtitles off.
 */
export async function setSubtitleTrack ({ connection }, { playerId, index }) {
  const params = { playerid: playerId, subtitle: index ?? 'off', enable: index !== null }
  await callMethod(connection, { method: 'Player.SetSubtitle', params })
}
