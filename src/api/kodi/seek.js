import { callMethod } from './rpc.js'
import { createKodiTime } from './time.js'

const FIRST_VERSION_WITH_WRAPPED_VALUE = 15
// A seek to the end of a file, or past it, stops playback.
const END_MARGIN_SEC = 3
// Kodi can report the previous position until it has buffered the new one.
const SEEK_LATENCY_MS = 1500

/**
 * @typedef {import('./client.js').KodiSession} KodiSession
 * @typedef {import('./status.js').KodiStatus} KodiStatus
 */

/**
 * Seeks the player of `status` to `positionSec`, clamped to the file, and resolves with the new
 * status. Does nothing when the player cannot seek.
 * @param {KodiSession} session
 * @param {{ status: KodiStatus, positionSec: number }} options
 */
export async function seekPlayer ({ connection }, { status, positionSec }) {
  const { player, version } = status
  if (!player?.canSeek) return status

  const targetSec = Math.max(Math.min(positionSec, getSeekLimitSec(player)), 0)
  const time = createKodiTime(targetSec)
  const value = version.major >= FIRST_VERSION_WITH_WRAPPED_VALUE ? { time } : time
  await callMethod(connection, { method: 'Player.Seek', params: { playerid: player.id, value } })
  return { ...status, player: { ...player, positionSec: targetSec } }
}

/**
 * Creates the seek commands, which the caller runs one at a time.
 *
 * `seekBy` sends an absolute time, because Kodi 13 to 18 read `{ seconds: 30 }` as 0:30.
 * @param {KodiSession} session
 */
export function createSeekCommands (session) {
  let lastSeek = null

  async function seekAndRemember (status, positionSec) {
    const newStatus = await seekPlayer(session, { status, positionSec })
    lastSeek = { player: newStatus.player, expiresAtMs: Date.now() + SEEK_LATENCY_MS }
    return newStatus
  }

  function getCurrentPositionSec (player) {
    const isSeeking = lastSeek?.player?.file === player.file && Date.now() < lastSeek.expiresAtMs
    return isSeeking ? lastSeek.player.positionSec : player.positionSec
  }

  async function seekTo (positionSec) {
    return seekAndRemember(await session.readStatus(), positionSec)
  }

  async function seekBy (offsetSec) {
    const status = await session.readStatus()
    if (!status.player) return status

    const positionSec = getCurrentPositionSec(status.player)
    // Past the limit, clamping would turn a forward seek into a backward one.
    if (offsetSec > 0 && positionSec >= getSeekLimitSec(status.player)) return status
    return seekAndRemember(status, positionSec + offsetSec)
  }

  return { seekTo, seekBy }
}

function getSeekLimitSec ({ durationSec }) {
  return durationSec > 0 ? durationSec - END_MARGIN_SEC : Infinity
}
