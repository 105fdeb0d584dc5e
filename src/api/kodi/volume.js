import { clamp } from '#app/utils/clamp.js'
import { callMethod } from './rpc.js'

export const MAX_VOLUME = 100

/** @typedef {import('./client.js').KodiSession} KodiSession */

/**
 * Adds `offset` to the volume. A positive `offset` also unmutes.
 * @param {KodiSession} session
 * @param {number} offset An integer.
 */
export async function changeVolume (session, offset) {
  const status = await session.readStatus()
  const params = { volume: clamp(status.volume + offset, 0, MAX_VOLUME) }
  const volume = await callMethod(session.connection, { method: 'Application.SetVolume', params })
  return status.isMuted && offset > 0 ? setMuted(session, false) : { ...status, volume }
}

/**
 * @param {KodiSession} session
 * @param {boolean} isMuted
 */
export async function setMuted ({ connection, readStatus }, isMuted) {
  await callMethod(connection, { method: 'Application.SetMute', params: { mute: isMuted } })
  return readStatus()
}
