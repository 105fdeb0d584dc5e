/** @typedef {{ hours: number, minutes: number, seconds: number, milliseconds: number }} KodiTime */

/**
 * Converts `time` to seconds. Kodi reports a negative time while its clock is invalid, which
 * counts as 0.
 * @param {KodiTime} time
 */
export function parseKodiTime ({ hours, minutes, seconds, milliseconds }) {
  return Math.max(hours * 3600 + minutes * 60 + seconds + milliseconds / 1000, 0)
}

/**
 * @param {number} positionSec
 * @returns {KodiTime}
 */
export function createKodiTime (positionSec) {
  const positionMs = Math.round(positionSec * 1000)
  return {
    hours: Math.floor(positionMs / 3_600_000),
    minutes: Math.floor(positionMs / 60_000) % 60,
    seconds: Math.floor(positionMs / 1000) % 60,
    milliseconds: positionMs % 1000
  }
}
