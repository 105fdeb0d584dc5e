import { removeCredentials } from './remove-credentials.js'
import { callBatch, unwrapResult } from './rpc.js'
import { parseKodiTime } from './time.js'
import { assertSupportedVersion } from './version.js'

const USUAL_VIDEO_PLAYER_ID = 1
const PLAYER_PROPERTIES = ['time', 'totaltime', 'speed', 'canseek']

/**
 * `file` holds no credentials. `durationSec` is 0 for a stream without a length.
 * @typedef {{
 *   id: number, file: string, label: string, positionSec: number, durationSec: number,
 *   isPaused: boolean, canSeek: boolean
 * }} KodiPlayer
 * @typedef {{
 *   version: import('./version.js').KodiVersion, volume: number, isMuted: boolean,
 *   windowId: number, isFullscreen: boolean, player: KodiPlayer | null
 * }} KodiStatus
 */

/**
 * Creates the function that reads Kodi's status in one batch. The batch has to name a player
 * before Kodi has listed it, so it names the previous one and is repeated when the id has changed.
 * @param {import('#app/api/transport.js').Connection} connection
 * @returns {() => Promise<KodiStatus>} Rejects with `unsupported_version` below Kodi 13.
 */
export function createStatusReader (connection) {
  let playerId = USUAL_VIDEO_PLAYER_ID

  return async function readStatus () {
    const { activePlayerId, status } = await requestStatus(connection, playerId)
    if (activePlayerId === undefined || activePlayerId === playerId) return status

    playerId = activePlayerId
    return (await requestStatus(connection, playerId)).status
  }
}

async function requestStatus (connection, playerid) {
  const [application, gui, players, properties, item] = await callBatch(connection, [
    { method: 'Application.GetProperties', params: { properties: ['version', 'volume', 'muted'] } },
    { method: 'GUI.GetProperties', params: { properties: ['currentwindow', 'fullscreen'] } },
    { method: 'Player.GetActivePlayers' },
    { method: 'Player.GetProperties', params: { playerid, properties: PLAYER_PROPERTIES } },
    { method: 'Player.GetItem', params: { playerid, properties: ['title', 'file'] } }
  ])

  const { version, volume, muted } = unwrapResult(application)
  assertSupportedVersion(version)
  const { currentwindow, fullscreen } = unwrapResult(gui)
  const activePlayerId = unwrapResult(players).find(({ type }) => type !== 'picture')?.playerid
  // The two player calls fail on Kodi 13 and 14 when playback ends in the middle of the batch.
  const hasPlayer = activePlayerId === playerid && !properties.error && !item.error

  const status = {
    version: { major: version.major, minor: version.minor },
    volume,
    isMuted: muted,
    windowId: currentwindow.id,
    isFullscreen: fullscreen,
    player: hasPlayer ? parsePlayer(playerid, properties.result, item.result.item) : null
  }
  return { activePlayerId, status }
}

function parsePlayer (id, { time, totaltime, speed, canseek }, { file = '', title, label }) {
  return {
    id,
    file: removeCredentials(file),
    label: removeCredentials(title || label),
    positionSec: parseKodiTime(time),
    durationSec: parseKodiTime(totaltime),
    isPaused: speed === 0,
    canSeek: canseek
  }
}
