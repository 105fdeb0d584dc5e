import { callMethod } from './rpc.js'
import { waitForStatus } from './wait-for-status.js'

/** @typedef {import('./client.js').KodiSession} KodiSession */

/**
 * Names the target state and does not toggle, because Android can send a request twice.
 * @param {KodiSession} session
 * @param {boolean} isPaused
 */
export async function setPaused ({ connection, readStatus }, isPaused) {
  const status = await readStatus()
  if (!status.player) return status

  const params = { playerid: status.player.id, play: !isPaused }
  const { speed } = await callMethod(connection, { method: 'Player.PlayPause', params })
  return { ...status, player: { ...status.player, isPaused: speed === 0 } }
}

/**
 * Stops the player and waits for it to close, which happens after `Player.Stop` has responded.
 * @param {KodiSession} session
 */
export async function stopPlayback ({ connection, readStatus }) {
  const status = await readStatus()
  if (!status.player) return status

  await callMethod(connection, { method: 'Player.Stop', params: { playerid: status.player.id } })
  return waitForStatus(readStatus, ({ player }) => player === null)
}

/**
 * Returns from Kodi's menus to the video that plays behind them.
 * @param {KodiSession} session
 */
export async function enterFullscreen ({ connection, readStatus }) {
  await callMethod(connection, { method: 'GUI.SetFullscreen', params: { fullscreen: true } })
  return readStatus()
}
