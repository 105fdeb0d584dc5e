import { addMinutes } from 'date-fns'

import { ApiError } from '#app/api/api-error.js'

/** The `modifiedAfter` segment that requests an image unconditionally. */
export const EARLIEST_URL_DATE = encodeURIComponent('0001-01-01T00:00:00.0000000')

const BODY_DATE_PATTERN = /^\/Date\((-?\d+)(?:([+-])(\d\d)(\d\d))?\)\/$/

/**
 * An instant and the UTC offset of the server at that instant.
 * @typedef {{ date: Date, offsetMin: number }} ServerDate
 */

/**
 * Parses `/Date(1799780400000+0100)/`. The number is UTC; the suffix is never added to it.
 * @param {string} bodyDate
 * @returns {ServerDate}
 */
export function parseBodyDate (bodyDate) {
  const match = BODY_DATE_PATTERN.exec(bodyDate)
  if (!match) {
    const message = `The server sent an unreadable date: ${bodyDate}`
    throw new ApiError({ code: 'unexpected_response', message })
  }
  const [, epochMs, sign, hours = 0, minutes = 0] = match
  const offsetMin = Number(hours) * 60 + Number(minutes)
  return { date: new Date(Number(epochMs)), offsetMin: sign === '-' ? -offsetMin : offsetMin }
}

/** Converts a body date to ISO 8601 in UTC. */
export function toTimestamp (bodyDate) {
  return parseBodyDate(bodyDate).date.toISOString()
}

/**
 * Returns the server's local `day` as `yyyy-MM-dd` and `time` as `HH:mm:ss`.
 * @param {ServerDate} serverDate
 */
export function formatLocalParts ({ date, offsetMin }) {
  const [day, time] = addMinutes(date, offsetMin).toISOString().split(/[T.]/)
  return { day, time }
}

/**
 * Returns the percent-encoded path segment for `2027-01-12T20:00:00.0000000+01:00`.
 * @param {ServerDate} serverDate
 */
export function formatUrlDate (serverDate) {
  const { day, time } = formatLocalParts(serverDate)
  return encodeURIComponent(`${day}T${time}.0000000${formatOffset(serverDate.offsetMin)}`)
}

/** Returns `+01:00` for 60. */
export function formatOffset (offsetMin) {
  return (offsetMin < 0 ? '-' : '+') + formatMinutes(Math.abs(offsetMin))
}

/** Returns `01:30` for 90. */
export function formatMinutes (minuteCount) {
  const parts = [Math.floor(minuteCount / 60), minuteCount % 60]
  return parts.map((part) => String(part).padStart(2, '0')).join(':')
}

/** Orders objects with an ISO 8601 `start`, earliest first. */
export function compareByStart (first, second) {
  return Date.parse(first.start) - Date.parse(second.start)
}
