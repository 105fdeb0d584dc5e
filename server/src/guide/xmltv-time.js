import { fromZonedTime } from 'date-fns-tz/fromZonedTime'
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

// Every zone changes its offset at a multiple of 15 minutes of local time.
const OFFSET_PERIOD_MS = 15 * millisecondsInMinute

const TIME_PATTERN =
  /^((?:19|2\d)\d\d)(?:(\d\d)(?:(\d\d)(?:(\d\d)(?:(\d\d)(\d\d)?)?)?)?)?\s*([a-z+-].*)?$/i
const OFFSET_PATTERN = /^(?:UTC|GMT)?([+-])([01]?\d):?([0-5]\d)?$/i

// IST is absent because it names three zones.
const OFFSET_HOURS_BY_ZONE_NAME = new Map([
  ['Z', 0], ['UT', 0], ['UTC', 0], ['GMT', 0], ['BST', 1], ['WET', 0], ['WEST', 1],
  ['CET', 1], ['CEST', 2], ['MET', 1], ['MEST', 2], ['EET', 2], ['EEST', 3], ['MSK', 3],
  ['JST', 9], ['AWST', 8], ['ACST', 9.5], ['ACDT', 10.5], ['AEST', 10], ['AEDT', 11],
  ['NZST', 12], ['NZDT', 13], ['EST', -5], ['EDT', -4], ['CST', -6], ['CDT', -5],
  ['MST', -7], ['MDT', -6], ['PST', -8], ['PDT', -7], ['AKST', -9], ['AKDT', -8], ['HST', -10]
])

function parseOffsetMs (zone) {
  const match = OFFSET_PATTERN.exec(zone)
  if (!match) return (OFFSET_HOURS_BY_ZONE_NAME.get(zone.toUpperCase()) ?? NaN) * millisecondsInHour

  const [, sign, hours, minutes = 0] = match
  const offsetMs = (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute
  return sign === '-' ? -offsetMs : offsetMs
}

// Date.UTC carries an overflow into the next field, so 30 February would be a day in March.
function toLocalMs ([, year, month = 1, day = 1, hour = 0, minute = 0, second = 0]) {
  const isValidDate = new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1
  const isValidTime = hour <= 24 && minute < 60 && second < 60
  return isValidDate && isValidTime ? Date.UTC(year, month - 1, day, hour, minute, second) : NaN
}

/**
 * Creates a function that converts an XMLTV time (`YYYYMMDDhhmmss` or a prefix of it, then an
 * optional zone) to epoch milliseconds, or to NaN when it is invalid.
 * @param {string} defaultTimeZone IANA zone of the values without a zone.
 * @returns {(text: string) => number}
 */
export function createTimeParser (defaultTimeZone) {
  // A lookup through Intl costs more than parsing a whole <programme>.
  const offsetMsByPeriod = new Map()

  function getDefaultOffsetMs (localMs) {
    const periodStartMs = localMs - localMs % OFFSET_PERIOD_MS
    if (!offsetMsByPeriod.has(periodStartMs)) {
      const localTime = new Date(periodStartMs).toISOString().replace('Z', '')
      offsetMsByPeriod.set(periodStartMs, periodStartMs - fromZonedTime(localTime, defaultTimeZone))
    }
    return offsetMsByPeriod.get(periodStartMs)
  }

  return function parseTime (text) {
    const match = TIME_PATTERN.exec(text.trim())
    const localMs = match ? toLocalMs(match) : NaN
    if (Number.isNaN(localMs)) return NaN

    const zone = match.at(-1)
    return localMs - (zone ? parseOffsetMs(zone) : getDefaultOffsetMs(localMs))
  }
}
