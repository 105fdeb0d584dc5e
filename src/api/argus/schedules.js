import { ApiError } from '#app/api/api-error.js'
import { fetchChannels } from './channels.js'
import { buildNewSchedule } from './new-schedule.js'
import { createNotFoundError, findById, getJson, mapConcurrently, postJson } from './request.js'
import { applyChanges, listChangedFields } from './schedule-changes.js'
import { toSchedule } from './schedule-mapping.js'
import { fetchPlan } from './upcoming-recordings.js'

/**
 * The server's list has no rules, so each schedule is read once per version.
 * @param {{ schedulesById: Map<string, object> }} cache Holds those reads between calls.
 */
export async function listSchedules (connection, cache) {
  // Without this parameter the request deletes the schedules that the server deems obsolete.
  const params = { deleteObsoleteSchedules: 'False' }
  const [summaries, context] = await Promise.all([
    getJson(connection, 'Scheduler/Schedules/Television/Recording', params),
    fetchContext(connection)
  ])

  const results = await mapConcurrently(summaries, ({ ScheduleId, Version, LastModifiedTime }) => {
    const cached = cache.schedulesById.get(ScheduleId)
    const isCurrent = cached?.Version === Version && cached.LastModifiedTime === LastModifiedTime
    return isCurrent ? cached : findSchedule(connection, ScheduleId)
  })
  const storedSchedules = results.filter(Boolean)
  cache.schedulesById = new Map(storedSchedules.map((stored) => [stored.ScheduleId, stored]))

  return storedSchedules
    .map((stored) => toSchedule(stored, context))
    .sort((first, second) => first.name.localeCompare(second.name))
}

export async function getSchedule (connection, { scheduleId }) {
  const { schedule } = await fetchSchedule(connection, scheduleId)
  return schedule
}

export async function createSchedule (connection, { schedule }) {
  return saveSchedule(connection, await buildNewSchedule(connection, schedule))
}

/** `schedule` is the version that the edit is based on; `changes` has only the touched fields. */
export async function updateSchedule (connection, { schedule, changes }) {
  const { stored, schedule: current } = await fetchSchedule(connection, schedule.id)

  // `lastModified` has a resolution of one second, so the values are compared too.
  const isStale = current.lastModified !== schedule.lastModified ||
    listChangedFields(current, schedule).length > 0
  if (isStale) {
    const message = 'This schedule was changed on another device'
    throw new ApiError({ code: 'schedule_modified', message })
  }
  return saveSchedule(connection, applyChanges({ stored, schedule: current, changes }))
}

export async function deleteSchedule (connection, { scheduleId }) {
  try {
    await postJson(connection, `Scheduler/DeleteSchedule/${encodeURIComponent(scheduleId)}`)
  } catch (error) {
    // The request can also fail because the schedule is already deleted.
    if (error.code === 'unreachable') throw error
    if (await findSchedule(connection, scheduleId)) throw error
  }
  return null
}

// Alerts compare the `lastModified` of a save with that of later lists, so it is read back.
async function saveSchedule (connection, stored) {
  const saved = await postJson(connection, 'Scheduler/SaveSchedule', stored)
  return getSchedule(connection, { scheduleId: saved.ScheduleId })
}

function findSchedule (connection, scheduleId) {
  return findById(connection, 'Scheduler/ScheduleById', scheduleId)
}

async function fetchSchedule (connection, scheduleId) {
  const context = await fetchContext(connection)
  // Read last, so that an update follows its read immediately.
  const stored = await findSchedule(connection, scheduleId)
  if (!stored) throw createNotFoundError('schedule')
  return { stored, schedule: toSchedule(stored, context) }
}

/** @returns {Promise<import('./schedule-mapping.js').ScheduleContext>} */
async function fetchContext (connection) {
  const [channels, plan, preRecord, postRecord] = await Promise.all([
    fetchChannels(connection),
    fetchPlan(connection),
    getJson(connection, 'Configuration/IntegerValue/Scheduler/PreRecord'),
    getJson(connection, 'Configuration/IntegerValue/Scheduler/PostRecord')
  ])
  return {
    channels,
    plan,
    defaultPreSec: preRecord?.Value ?? 0,
    defaultPostSec: postRecord?.Value ?? 0
  }
}
