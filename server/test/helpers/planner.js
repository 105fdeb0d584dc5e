import { addHours } from 'date-fns'

import { normalizeTitle } from '#server/guide/normalize-title.js'
import { createProgramId } from '#server/guide/program-id.js'
import { matchSchedule } from '#server/schedules/planner/match-schedule.js'
import { planRecordings } from '#server/schedules/planner/plan-recordings.js'

/** Returns `time` (HH:mm, UTC) on the day `dayOffset` days after Monday, 11 January 2027. */
export function createDate (time, dayOffset = 0) {
  return addHours(new Date(`2027-01-11T${time}:00Z`), dayOffset * 24)
}

/** Builds a program as the planner reads it. By default it runs for an hour from 20:00. */
export function buildProgram (overrides = {}) {
  const start = overrides.start ?? createDate('20:00')
  const program = {
    channelId: 'one',
    title: 'Evening News',
    episodeTitle: null,
    seasonNumber: null,
    episodeNumber: null,
    episodeKey: null,
    start,
    stop: addHours(start, 1),
    ...overrides
  }
  const normalizedTitle = normalizeTitle(program.title)
  return { ...program, id: createProgramId(program), normalizedTitle }
}

export function buildActiveRecording ({ program, schedule, ...overrides }) {
  const scheduleId = schedule?.id ?? null
  return { program, scheduleId, start: program.start, extendedStop: null, ...overrides }
}

export function buildHistory (recordedPrograms) {
  return {
    endedProgramIds: new Set(recordedPrograms.map(({ id }) => id)),
    recordedEpisodeKeys: new Set(recordedPrograms.map(({ episodeKey }) => episodeKey))
  }
}

/** Plans at 12:00 with two tuners, unless `inputs` says otherwise. */
export function createPlan ({ schedules, programs, ...inputs }) {
  return planRecordings({
    schedules: schedules.map((schedule) => matchSchedule(schedule, programs)),
    activeRecordings: [],
    history: buildHistory([]),
    cancelledProgramIds: new Set(),
    tunerCount: 2,
    now: createDate('12:00'),
    ...inputs
  })
}

export function findEntry (plan, program) {
  return plan.find(({ programId }) => programId === program.id)
}

/** Returns the status of each program, or null for one that is not in the plan. */
export function listStatuses (plan, programs) {
  return programs.map((program) => findEntry(plan, program)?.status ?? null)
}
