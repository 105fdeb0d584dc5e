import { millisecondsInMinute, minutesInDay } from 'date-fns/constants'
import { getTimezoneOffset } from 'date-fns-tz'

import { getDeviceTimeZone } from '#app/api/device-time-zone.js'
import { formatMinutes, formatOffset } from './dates.js'

/**
 * Names the server's zone, of which ARGUS TV reveals only the offset: the device's zone when the
 * two agree at that instant, otherwise text such as `UTC+01:00`.
 * @param {import('./dates.js').ServerDate} serverDate
 */
export function getServerTimeZone ({ date, offsetMin }) {
  const deviceTimeZone = getDeviceTimeZone()
  const isDeviceOffset = getZoneOffsetMin(deviceTimeZone, date) === offsetMin
  return isDeviceOffset ? deviceTimeZone : `UTC${formatOffset(offsetMin)}`
}

/**
 * Converts a window and its days from `timeZone` to the server's local time, which its rules use.
 * The difference between the two zones is the one at `serverDate`.
 * @param {{ days?: number[], windowStart: string, windowEnd: string, timeZone: string }} schedule
 * @param {import('./dates.js').ServerDate} serverDate
 */
export function convertWindow ({ days = [], windowStart, windowEnd, timeZone }, serverDate) {
  const shiftMin = serverDate.offsetMin - getZoneOffsetMin(timeZone, serverDate.date)
  const startMin = parseMinutes(windowStart) + shiftMin
  const endMin = parseMinutes(windowEnd) + shiftMin
  const shiftDays = Math.floor(startMin / minutesInDay)

  return {
    days: days.map((day) => wrapIntoRange(day + shiftDays, 7)),
    windowStart: formatMinutes(wrapIntoRange(startMin, minutesInDay)),
    windowEnd: formatMinutes(wrapIntoRange(endMin, minutesInDay))
  }
}

function getZoneOffsetMin (timeZone, date) {
  // date-fns-tz parses the output of Intl, which has given wrong hours on Android.
  if (timeZone === getDeviceTimeZone()) return -date.getTimezoneOffset()
  return getTimezoneOffset(timeZone, date) / millisecondsInMinute
}

function parseMinutes (time) {
  const [hours, minutes] = time.split(':').map(Number)
  return hours * 60 + minutes
}

function wrapIntoRange (value, length) {
  return ((value % length) + length) % length
}
