import { getHours, getMinutes, set } from 'date-fns'

import { roundToSlot } from './timeline.js'

// After rounding to a slot, the now line is 5 to 35 minutes from the left edge.
const NOW_LEAD_MS = 20 * 60_000
const PRIME_TIME_HOUR = 20

// Each function returns the time, in epoch milliseconds, to show at the left edge of the grid.

export function getNowTarget (timeline, nowMs) {
  return roundToSlot(timeline, nowMs - NOW_LEAD_MS)
}

export function getTonightTarget (timeline) {
  return set(timeline.startMs, { hours: PRIME_TIME_HOUR }).getTime()
}

/** Returns the clock time of `edgeMs` on `day`, or the present when that has passed. */
export function getDayTarget (timeline, { day, edgeMs, nowMs }) {
  const sameClockTime = set(day.startMs, { hours: getHours(edgeMs), minutes: getMinutes(edgeMs) })
  return Math.max(sameClockTime.getTime(), getNowTarget(timeline, nowMs))
}
