import { getHours, getMinutes, set } from 'date-fns'

import { floorToSlot } from './timeline.js'

// Keeps the now line off the left edge at the start of a slot.
const NOW_LEAD_MS = 2 * 60_000
const PRIME_TIME_HOUR = 20

// Each function returns the time, in epoch milliseconds, to show at the left edge of the grid.

export function getNowTarget (timeline, nowMs) {
  return floorToSlot(timeline, nowMs - NOW_LEAD_MS)
}

export function getTonightTarget (timeline) {
  return set(timeline.startMs, { hours: PRIME_TIME_HOUR }).getTime()
}

/** Returns the clock time of `edgeMs` on `day`, or the present when that has passed. */
export function getDayTarget (timeline, { day, edgeMs, nowMs }) {
  const sameClockTime = set(day.startMs, { hours: getHours(edgeMs), minutes: getMinutes(edgeMs) })
  return Math.max(sameClockTime.getTime(), getNowTarget(timeline, nowMs))
}
