import { ProblemError } from '#server/http/problem.js'
import { deleteCancellation, saveCancellation } from './cancellation-queries.js'
import { parseSchedule } from './parse-schedule.js'
import { findProgram } from './program-queries.js'
import { deleteSchedule, findSchedule, insertSchedule, updateSchedule } from './queries.js'
import { deleteIncompleteHistory, listExpiredRecordingIds } from './recording-queries.js'
import { serializeEntry } from './serializers.js'

const MAX_PREVIEW_ENTRIES = 100

export async function requireSchedule (database, scheduleId) {
  const schedule = await findSchedule(database, scheduleId)
  if (!schedule) throw createNotFoundError()
  return schedule
}

export async function createSchedule ({ database, planStore }, input) {
  const parsedSchedule = await parseSchedule(database, { input, storedSchedule: null })
  const schedule = await insertSchedule(database, parsedSchedule)
  if (schedule.type === 'once') await deleteExclusions(database, schedule.programId)
  await planStore.replan({ isGuideUnchanged: true })
  return schedule
}

export async function replaceSchedule (services, { scheduleId, input }) {
  const { database, planStore, keepPolicies } = services
  const storedSchedule = await requireSchedule(database, scheduleId)
  const schedule = await updateSchedule(database, {
    schedule: await parseSchedule(database, { input, storedSchedule }),
    expectedLastModified: input.lastModified
  })
  if (!schedule) {
    throw new ProblemError({
      code: 'schedule_modified',
      detail: 'This schedule was changed on another device'
    })
  }
  await planStore.replan({ isGuideUnchanged: true })
  await keepPolicies.waitUntilApplied()
  return schedule
}

export async function removeSchedule ({ database, planStore }, scheduleId) {
  if (!(await deleteSchedule(database, scheduleId))) throw createNotFoundError()
  await planStore.replan({ isGuideUnchanged: true })
}

/** Returns a `SchedulePreview`. A paused schedule is previewed as if it were active. */
export async function previewSchedule ({ database, planStore }, input) {
  const storedSchedule = input.id ? await findSchedule(database, input.id) : null
  const schedule = await parseSchedule(database, { input, storedSchedule })
  const expiredRecordingIds = await listExpiredRecordingIds(database, [schedule])
  const plan = await planStore.previewPlan({ ...schedule, isActive: true })
  const entries = plan.filter(({ scheduleIds }) => scheduleIds.includes(schedule.id))
  return {
    matchCount: entries.length,
    upcomingRecordings: entries.slice(0, MAX_PREVIEW_ENTRIES).map(serializeEntry),
    expiredRecordingCount: expiredRecordingIds.length
  }
}

export async function cancelProgram ({ database, planStore }, programId) {
  // The plan also holds airings that the guide has dropped.
  const airing = await findProgram(database, programId) ?? planStore.findEntry(programId)
  if (!airing) {
    throw new ProblemError({ code: 'not_found', detail: 'This program is no longer in the guide' })
  }
  await saveCancellation(database, { ...airing, id: programId })
  await planStore.replan({ isGuideUnchanged: true })
}

export async function restoreProgram ({ database, planStore }, programId) {
  await deleteExclusions(database, programId)
  await planStore.replan({ isGuideUnchanged: true })
}

/** Deletes the rows that would keep an airing from recording although the user asks for it. */
async function deleteExclusions (database, programId) {
  await deleteCancellation(database, programId)
  await deleteIncompleteHistory(database, programId)
}

function createNotFoundError () {
  return new ProblemError({ code: 'not_found', detail: 'This schedule no longer exists' })
}
