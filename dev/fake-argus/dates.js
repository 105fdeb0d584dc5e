import { formatInTimeZone, toDate } from 'date-fns-tz'

const URL_DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{7}[+-]\d\d:\d\d$/
const RULE_DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d([+-]\d\d:\d\d)?$/
const RULE_TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d):[0-5]\d$/

/** Returns a `JSON.stringify` replacer that writes a Date as `/Date(1799780400000+0100)/`. */
export function createDateReplacer (timeZone) {
  return function replaceDate (key, value) {
    // `value` is the result of `toJSON`; the Date itself is on the holder.
    const date = this[key]
    if (!(date instanceof Date)) return value
    return `/Date(${date.getTime()}${formatInTimeZone(date, timeZone, 'xx')})/`
  }
}

export function parseUrlDate (text) {
  if (!URL_DATE_PATTERN.test(text)) throw new Error(`Invalid URL date: ${text}`)
  return new Date(text)
}

/** Returns the `yyyy-MM-dd` day of a rule date, converted to `timeZone` when it has an offset. */
export function parseRuleDate (text, timeZone) {
  if (!RULE_DATE_PATTERN.test(text)) throw new Error(`Invalid rule date: ${text}`)
  return formatInTimeZone(toDate(text, { timeZone }), timeZone, 'yyyy-MM-dd')
}

/** Returns the minute of the day of an `HH:mm:ss` time. */
export function parseRuleTime (text) {
  const match = RULE_TIME_PATTERN.exec(text)
  if (!match) throw new Error(`Invalid rule time: ${text}`)
  return Number(match[1]) * 60 + Number(match[2])
}
