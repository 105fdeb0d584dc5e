import {
  differenceInCalendarDays, differenceInMinutes, format, formatDistanceStrict
} from 'date-fns'

const NEARBY_DAY_NAMES = new Map([[-1, 'Yesterday'], [0, 'Today'], [1, 'Tomorrow']])
const MAX_DAYS_WITHOUT_YEAR = 180

/** Returns `Today`, `Tomorrow`, `Yesterday` or `Thu 7 Jan`, with the year when it is far away. */
export function formatDay (date, now = new Date()) {
  const dayOffset = differenceInCalendarDays(date, now)
  const pattern = Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? 'd MMM yyyy' : 'EEE d MMM'
  return NEARBY_DAY_NAMES.get(dayOffset) ?? format(date, pattern)
}

/** Returns the result of `formatDay` for use inside a sentence: `today` or `Thu 7 Jan`. */
export function formatInlineDay (date, now = new Date()) {
  const dayName = NEARBY_DAY_NAMES.get(differenceInCalendarDays(date, now))
  return dayName?.toLowerCase() ?? formatDay(date, now)
}

/** Returns `just now` or, for example, `2 hours ago`. */
export function formatAge (date, now = new Date()) {
  if (differenceInMinutes(now, date) < 1) return 'just now'
  return formatDistanceStrict(date, now, { addSuffix: true, roundingMethod: 'floor' })
}
