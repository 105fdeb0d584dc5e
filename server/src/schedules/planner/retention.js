import { millisecondsInDay } from 'date-fns/constants'

const DEFAULT_AIRING_INTERVAL_DAYS = 7

/**
 * Estimates how long a schedule keeps a recording, so that `lastN` and `days` can be compared.
 * @param {object} schedule
 * @param {object[]} programs The schedule's matches, whose frequency converts a count to days.
 */
export function estimateRetentionDays ({ type, keepPolicy, keepValue }, programs) {
  if (keepPolicy === 'days') return keepValue
  if (keepPolicy === 'all' || type === 'once') return Infinity

  const episodeCount = new Set(programs.map(({ id, episodeKey }) => episodeKey ?? id)).size
  if (episodeCount < 2) return keepValue * DEFAULT_AIRING_INTERVAL_DAYS

  const startTimes = programs.map(({ start }) => start.getTime())
  const spanDays = (Math.max(...startTimes) - Math.min(...startTimes)) / millisecondsInDay
  return keepValue * spanDays / (episodeCount - 1)
}
