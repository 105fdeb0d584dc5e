import { clamp } from '#app/utils/clamp.js'
import { callMethod } from './rpc.js'
import { createKodiTime } from './time.js'
import { waitForStatus } from './wait-for-status.js'

const FIRST_VERSION_WITH_WRAPPED_VALUE = 15
// A seek to the end of a file, or past it, stops playback.
const END_MARGIN_SEC = 3
const TARGET_TOLERANCE_SEC = 2

/** @typedef {import('./client.js').KodiSession} KodiSession */

/**
 * Seeks to `positionSec`, clamped to the file. Does nothing when the player cannot seek.
 * @param {KodiSession} session
 * @param {number} positionSec
 */
export async function seekTo (session, positionSec) {
  return seekPlayer(session, { status: await session.readStatus(), positionSec })
}

/**
 * Sends an absolute time, because Kodi 13 to 18 read the relative `{ seconds: 30 }` as 0:30.
 * @param {KodiSession} session
 * @param {number} offsetSec
 */
export async function seekBy (session, offsetSec) {
  const status = await session.readStatus()
  const { player } = status
  // Past the limit, clamping would turn a forward seek into a backward one.
  if (!player || (offsetSec > 0 && player.positionSec >= getSeekLimitSec(player))) return status
  return seekPlayer(session, { status, positionSec: player.positionSec + offsetSec })
}

async function seekPlayer ({ connection, readStatus }, { status, positionSec }) {
  const { player, version } = status
  if (!player?.canSeek) return status

  const targetSec = clamp(positionSec, 0, getSeekLimitSec(player))
  const time = createKodiTime(targetSec)
  const value = version.major >= FIRST_VERSION_WITH_WRAPPED_VALUE ? { time } : time
  await callMethod(connection, { method: 'Player.Seek', params: { playerid: player.id, value } })

  // Kodi still reports the old position for a moment, from which the next `seekBy` would start.
  const toleranceSec = Math.max(Math.abs(targetSec - player.positionSec) / 2, TARGET_TOLERANCE_SEC)
  return waitForStatus(readStatus, (newStatus) =>
    !newStatus.player || Math.abs(newStatus.player.positionSec - targetSec) <= toleranceSec
  )
}

function getSeekLimitSec ({ durationSec }) {
  return durationSec > 0 ? durationSec - END_MARGIN_SEC : Infinity
}
