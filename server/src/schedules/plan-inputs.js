import { listCancellations } from './cancellation-queries.js'
import { matchSchedule } from './planner/match-schedule.js'
import { listCandidatePrograms } from './program-queries.js'
import { listSchedules } from './queries.js'
import { listActiveRecordings, loadHistory } from './recording-queries.js'

export const EMPTY_PLAN_INPUTS = {
  schedules: [],
  activeRecordings: [],
  history: { endedProgramIds: new Set(), recordedEpisodeKeys: new Set() },
  cancelledProgramIds: new Set()
}

/**
 * Loads what the planner reads.
 * @param {import('pg').Pool} database
 * @param {{ cachedSchedules: object[] }} options Schedules from an earlier call with the same
 *   guide. Those that are unmodified need no program query.
 */
export async function loadPlanInputs (database, { cachedSchedules }) {
  const cachedSchedulesById = new Map(cachedSchedules.map((schedule) => [schedule.id, schedule]))
  const schedules = []
  for (const schedule of await listSchedules(database)) {
    const cachedSchedule = cachedSchedulesById.get(schedule.id)
    const isUnmodified = cachedSchedule?.lastModified.getTime() === schedule.lastModified.getTime()
    schedules.push(isUnmodified ? cachedSchedule : await loadMatches(database, schedule))
  }

  // In this order, a recording that ends between the two queries is in at least one result.
  const activeRecordings = await listActiveRecordings(database)
  const history = await loadHistory(database)
  const cancellations = await listCancellations(database)
  const cancelledProgramIds = new Set(cancellations.map(({ id }) => id))
  return { schedules, activeRecordings, history, cancelledProgramIds }
}

/** Returns `schedule` with the programs that it matches in the stored guide. */
export async function loadMatches (database, schedule) {
  const candidatePrograms = schedule.isActive ? await listCandidatePrograms(database, schedule) : []
  return matchSchedule(schedule, candidatePrograms)
}
