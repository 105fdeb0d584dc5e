import { format } from 'date-fns'

import { formatDay, formatInlineDay } from './days.js'

/**
 * Returns functions that format times in the device's zone. Each takes Dates or ISO 8601 strings.
 * @param {{ uses24HourClock: boolean }} options
 */
export function createTimeFormat ({ uses24HourClock }) {
  const formatTime = (date) => format(date, uses24HourClock ? 'HH:mm' : 'h:mm a')

  function formatTimeRange ({ start, stop }) {
    const sharesDayPeriod = !uses24HourClock && format(start, 'a') === format(stop, 'a')
    const startText = sharesDayPeriod ? format(start, 'h:mm') : formatTime(start)
    return `${startText}–${formatTime(stop)}`
  }

  return {
    uses24HourClock,
    formatTime,
    formatTimeRange,
    formatDayAndTime: (date, now) => `${formatDay(date, now)}, ${formatTime(date)}`,
    formatInlineDayAndTime: (date, now) => `${formatInlineDay(date, now)}, ${formatTime(date)}`
  }
}
