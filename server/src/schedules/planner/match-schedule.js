import { normalizeTitle } from '#server/guide/normalize-title.js'
import { getLocalTime } from './local-time.js'
import { estimateRetentionDays } from './retention.js'

/**
 * Returns `schedule` as the planner reads it: with the `programs` that it matches and its
 * estimated `retentionDays`. A pure function.
 */
export function matchSchedule (schedule, candidatePrograms) {
  const programs = schedule.isActive ? findMatches(schedule, candidatePrograms) : []
  return { ...schedule, programs, retentionDays: estimateRetentionDays(schedule, programs) }
}

function findMatches (schedule, programs) {
  if (schedule.type === 'once') {
    return [programs.find(({ id }) => id === schedule.programId) ?? getStoredProgram(schedule)]
  }
  const normalizedRule = normalizeTitle(schedule.titleRule)
  const matchesTitle = ({ normalizedTitle }) => schedule.titleMatch === 'exact'
    ? normalizedTitle === normalizedRule
    : normalizedTitle.includes(normalizedRule)

  return programs.filter((program) =>
    matchesTitle(program) && matchesChannel(schedule, program) && matchesTime(schedule, program)
  )
}

function matchesChannel ({ channelId }, program) {
  return channelId === null || channelId === program.channelId
}

function matchesTime ({ days, windowStart, windowEnd, timeZone }, program) {
  const isAnyDay = days.length === 0 || days.length === 7
  if (isAnyDay && windowStart === null) return true

  const { day, time } = getLocalTime(program.start, timeZone)
  const includesDay = (windowDay) => isAnyDay || days.includes(windowDay)
  if (windowStart === null) return includesDay(day)
  if (windowStart < windowEnd) return time >= windowStart && time < windowEnd && includesDay(day)

  // A window that crosses midnight belongs to the day on which it starts.
  if (time >= windowStart) return includesDay(day)
  return time < windowEnd && includesDay((day + 6) % 7)
}

/** Returns the airing that a `once` schedule stores, which stands in for a gap in the guide. */
export function getStoredProgram (schedule) {
  return {
    id: schedule.programId,
    channelId: schedule.channelId,
    title: schedule.titleRule,
    episodeTitle: null,
    seasonNumber: null,
    episodeNumber: null,
    episodeKey: schedule.programEpisodeKey,
    start: schedule.programStart,
    stop: schedule.programStop
  }
}
