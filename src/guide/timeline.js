import { addDays, startOfDay } from 'date-fns'

const DAY_COUNT = 8

/** A slot is the step of the time ruler. */
export const SLOT_DURATION_MS = 30 * 60_000
export const SLOT_WIDTH = 120

/**
 * @typedef {{ startMs: number, stopMs: number }} Interval Epoch milliseconds, without `stopMs`.
 * @typedef {Interval & { days: Interval[] }} Timeline The horizontal axis of the guide. It measures
 *   elapsed time, so a day with a clock change is 23 or 25 hours wide.
 */

/**
 * Returns the timeline of today and the next 7 days in the device's time zone.
 * @param {number} todayMs The start of today.
 * @returns {Timeline}
 */
export function createTimeline (todayMs) {
  const days = Array.from({ length: DAY_COUNT }, (_, dayIndex) => ({
    startMs: getDayStart(todayMs, dayIndex),
    stopMs: getDayStart(todayMs, dayIndex + 1)
  }))
  return { startMs: todayMs, stopMs: days.at(-1).stopMs, days }
}

/** @param {Interval} interval */
export function getWidth ({ startMs, stopMs }) {
  return ((stopMs - startMs) / SLOT_DURATION_MS) * SLOT_WIDTH
}

/** Returns the distance in points from the start of `timeline` to `timeMs`. */
export function getOffset (timeline, timeMs) {
  return getWidth({ startMs: timeline.startMs, stopMs: timeMs })
}

/** The inverse of `getOffset`. */
export function getTimeAtOffset (timeline, offset) {
  return timeline.startMs + (offset / SLOT_WIDTH) * SLOT_DURATION_MS
}

/** Returns the start of the slot that contains `timeMs`, clamped to the timeline. */
export function floorToSlot ({ startMs, stopMs }, timeMs) {
  const slotIndex = Math.max(0, Math.floor((timeMs - startMs) / SLOT_DURATION_MS))
  return Math.min(startMs + slotIndex * SLOT_DURATION_MS, stopMs - SLOT_DURATION_MS)
}

/** Returns the day that contains `timeMs`, or the nearest day when it is outside `timeline`. */
export function findDay (timeline, timeMs) {
  return timeline.days.find((day) => timeMs < day.stopMs) ?? timeline.days.at(-1)
}

/** Returns the start of each slot of an interval that begins on a slot boundary. */
export function listSlotStarts ({ startMs, stopMs }) {
  const slotCount = Math.ceil((stopMs - startMs) / SLOT_DURATION_MS)
  return Array.from({ length: slotCount }, (_, index) => startMs + index * SLOT_DURATION_MS)
}

/** Returns the common part of two intervals, or null. */
export function intersectIntervals (first, second) {
  const startMs = Math.max(first.startMs, second.startMs)
  const stopMs = Math.min(first.stopMs, second.stopMs)
  return startMs < stopMs ? { startMs, stopMs } : null
}

// Where the clocks change at midnight, a day can start at 01:00.
function getDayStart (todayMs, dayIndex) {
  return startOfDay(addDays(todayMs, dayIndex)).getTime()
}
