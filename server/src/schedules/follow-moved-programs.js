import { isEqual, isPast } from 'date-fns'

import { deleteCancellation, listCancellations, saveCancellation } from './cancellation-queries.js'
import { getStoredProgram } from './planner/match-schedule.js'
import { findNearestAiring, findProgram } from './program-queries.js'
import { listSchedules, updateScheduleProgram } from './queries.js'

/** Moves `once` schedules and cancellations to the times that the guide now gives their airings. */
export async function followMovedPrograms (database) {
  const schedules = await listSchedules(database)
  for (const schedule of schedules.filter(({ type }) => type === 'once')) {
    const program = await findMovedProgram(database, getStoredProgram(schedule))
    if (program) await updateScheduleProgram(database, { scheduleId: schedule.id, program })
  }

  for (const cancellation of await listCancellations(database)) {
    const program = await findMovedProgram(database, cancellation)
    if (!program) continue
    await saveCancellation(database, program)
    if (program.id !== cancellation.id) await deleteCancellation(database, cancellation.id)
  }
}

async function findMovedProgram (database, storedProgram) {
  const program = await findProgram(database, storedProgram.id)
  if (program) return isEqual(program.stop, storedProgram.stop) ? null : program

  // Guides drop ended programs. Following one would select the next episode.
  if (isPast(storedProgram.stop)) return null
  return findNearestAiring(database, storedProgram)
}
