import { RpcError } from './rpc-error.js'

const TIME_FIELD_MAXIMUMS = { hours: 23, minutes: 59, seconds: 59, milliseconds: 999 }

/**
 * Returns the position that the time or seconds `value` of `Player.Seek` means to Kodi `version`.
 *
 * Up to 18 a bare time object is accepted, and it also matches `{ seconds: 30 }`
 * (xbmc/xbmc#15914). The wrapped forms exist from 15.
 */
export function getSeekTargetSec ({ value, version, positionSec }) {
  if (version <= 18 && isTimeObject(value)) return convertToSeconds(value)
  if (version >= 15 && isTimeObject(value.time)) return convertToSeconds(value.time)
  if (version >= 15 && Number.isInteger(value.seconds) && Object.keys(value).length === 1) {
    return Math.max(positionSec + value.seconds, 0)
  }
  throw new RpcError('invalidParams')
}

function isTimeObject (value) {
  return typeof value === 'object' && Object.entries(value).every(([field, number]) =>
    Number.isInteger(number) && number >= 0 && number <= TIME_FIELD_MAXIMUMS[field]
  )
}

function convertToSeconds ({ hours = 0, minutes = 0, seconds = 0, milliseconds = 0 }) {
  return hours * 3600 + minutes * 60 + seconds + milliseconds / 1000
}
