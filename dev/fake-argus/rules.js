import { formatInTimeZone } from 'date-fns-tz'

import { parseRuleDate, parseRuleTime } from './dates.js'

const AROUND_TIME_TOLERANCE_MIN = 30

/** Throws when the rule parser of the real server would. */
export function validateRule ({ Type: type, Arguments: values }, timeZone) {
  if (!values.every((value) => typeof value === 'string')) {
    throw new Error(`Arguments of rule ${type} must be strings`)
  }
  if (type === 'OnDate') parseRuleDate(values[0], timeZone)
  if (type === 'AroundTime' || type === 'StartingBetween') values.forEach(parseRuleTime)
}

/** A rule of a type that is not listed here is stored, but matches every program. */
export function matchesRule (program, { Type: type, Arguments: values }, timeZone) {
  const formatStart = (pattern) => formatInTimeZone(program.StartTime, timeZone, pattern)
  const getStartMinute = () => parseRuleTime(formatStart('HH:mm:ss'))
  const isInTitle = (text) => program.Title.toLowerCase().includes(text.toLowerCase())

  switch (type) {
    case 'TitleEquals':
      return values.includes(program.Title)
    case 'TitleContains':
      return values.some(isInTitle)
    case 'TitleDoesNotContain':
      return !values.some(isInTitle)
    case 'SubTitleEquals':
      return values.includes(program.SubTitle)
    case 'Channels':
      return values.includes(program.Channel.ChannelId)
    case 'OnDate':
      return parseRuleDate(values[0], timeZone) === formatStart('yyyy-MM-dd')
    case 'DaysOfWeek':
      return (Number(values[0]) & (1 << (Number(formatStart('i')) % 7))) !== 0
    case 'AroundTime':
      return Math.abs(getStartMinute() - parseRuleTime(values[0])) <= AROUND_TIME_TOLERANCE_MIN
    case 'StartingBetween':
      return isInWindow(getStartMinute(), values.map(parseRuleTime))
    default:
      return true
  }
}

function isInWindow (minute, [startMinute, endMinute]) {
  if (startMinute <= endMinute) return minute >= startMinute && minute <= endMinute
  return minute >= startMinute || minute <= endMinute
}
