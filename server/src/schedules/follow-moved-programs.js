import { isEqual, isPast } from 'date-fns'

import { runInTransaction } from '#server/database.js'
import { deleteCancellation, listCancellations, saveCancellation } from './cancellation-queries.js'
import { getStoredProgram } from './planner/match-schedule.js'
import { findNearestAiring, findProgram } from './program-queries.js'
import { listSchedules, updateScheduleProgram } from './queries.js'

/** Moves `once` schedules and cancellations to the times that the guide now gives their airings. */
export async function followMovedPrograms (database) {
  await moveOnceSchedules(database)
  await runInTransaction(database, moveCancellations)
}

async function moveOnceSchedules (database) {
  const schedules = await listSchedules(database)
  for (const schedule of schedules.filter(({ type }) => type === 'once')) {
    const program = await findMovedProgram(database, getStoredProgram(schedule))
    if (program) await updateScheduleProgram(database, { scheduleId: schedule.id, program })
  }
}

// All deletions come first, because one cancellation can move to the former id of another.
async function moveCancellations (client) {
  const movedPrograms = []
  for (const cancellation of await listCancellations(client)) {
    const program = await findMovedProgram(client, cancellation)
    if (!program) continue
    await deleteCancellation(client, cancellation.id)
    movedPrograms.push(program)
  }
  for (const program of movedPrograms) await saveCancellation(client, program)
}

// The stored id is only the fallback: another episode of the title in that slot has the same id.
async function findMovedProgram (database, storedProgram) {
  const { id, stop } = storedProgram
  // Guides drop ended programs. Following one would select the next episode.
  const nearestAiring = isPast(stop) ? null : await findNearestAiring(database, storedProgram)
  const program = nearestAiring ?? await findProgram(database, id)
  const isUnchanged = program?.id === id && isEqual(program.stop, stop)
  return isUnchanged ? null : program
}
