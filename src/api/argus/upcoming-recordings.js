import { abortRecording, fetchActiveRecordings } from './active-recordings.js'
import { isTelevisionChannel } from './channels.js'
import { compareByStart, formatUrlDate, parseBodyDate } from './dates.js'
import { getProgramId, toAiringFields, willRecord } from './program-mapping.js'
import { createNotFoundError, getJson, requestJson } from './request.js'

// Bit mask: 1 not cancelled, 2 cancelled by the user, 4 cancelled by a rule.
const ALL_UPCOMING_FILTER = 7
const MANUAL_CANCELLATION_REASON = 1

/**
 * Resolves with the server's `UpcomingRecording` of each airing, by program id. When several
 * schedules match an airing, the entry that records it is kept.
 * @returns {Promise<Map<string, object>>}
 */
export async function fetchPlan (connection) {
  const plan = new Map()
  for (const entry of await fetchEntries(connection)) {
    const programId = getProgramId(entry.Program)
    if (!plan.has(programId) || willRecord(entry)) plan.set(programId, entry)
  }
  return plan
}

export async function listUpcomingRecordings (connection) {
  const [plan, activeRecordings] = await Promise.all([
    fetchPlan(connection),
    fetchActiveRecordings(connection)
  ])
  const activeProgramIds = activeRecordings.map((active) => getProgramId(active.Program))
  // Entries refer to each other by `UpcomingProgramId`.
  const recordedProgramIds = new Map(
    [...plan]
      .filter(([, entry]) => willRecord(entry))
      .map(([programId, entry]) => [entry.Program.UpcomingProgramId, programId])
  )

  return Array.from(plan, ([programId, entry]) => {
    const status = activeProgramIds.includes(programId) ? 'recording' : getPlannedStatus(entry)
    // The server also fills `ConflictingPrograms` on the entries that won the tuner.
    const conflictingIds = status === 'conflict' ? entry.ConflictingPrograms : []
    return {
      programId,
      scheduleId: entry.Program.ScheduleId,
      ...toAiringFields(entry.Program),
      status,
      conflictingProgramIds: conflictingIds.map((id) => recordedProgramIds.get(id)).filter(Boolean),
      replacementProgramId: recordedProgramIds.get(entry.Program.AlreadyQueuedProgramId) ?? null
    }
  }).sort(compareByStart)
}

export async function cancelProgram (connection, { programId }) {
  const airings = await fetchScheduledAirings(connection, programId)
  if (airings.length === 0) throw createNotFoundError('planned recording')

  for (const airing of airings.filter((other) => !isCancelledByUser(other))) {
    await postAiring(connection, 'Scheduler/CancelUpcomingProgram', airing)
  }

  // A cancellation is not known to end a recording that has already started.
  const activeRecordings = await fetchActiveRecordings(connection)
  const active = activeRecordings.find(({ Program }) => getProgramId(Program) === programId)
  if (active) await abortRecording(connection, active)
  return null
}

export async function restoreProgram (connection, { programId }) {
  const airings = await fetchScheduledAirings(connection, programId)
  for (const airing of airings.filter(isCancelledByUser)) {
    await postAiring(connection, 'Scheduler/UncancelUpcomingProgram', airing)
  }
  return null
}

async function fetchEntries (connection) {
  const path = `Control/UpcomingRecordings/${ALL_UPCOMING_FILTER}`
  const entries = await getJson(connection, path, { includeActive: 'True' })
  return entries.filter((entry) => isTelevisionChannel(entry.Program.Channel))
}

/** Resolves with one `UpcomingProgram` for each schedule that matches `programId`. */
async function fetchScheduledAirings (connection, programId) {
  const airings = (await fetchEntries(connection)).map((entry) => entry.Program)
  return airings.filter((airing) => getProgramId(airing) === programId)
}

function postAiring (connection, path, { ScheduleId, Channel, StartTime, GuideProgramId }) {
  const startSegment = formatUrlDate(parseBodyDate(StartTime))
  return requestJson(connection, {
    method: 'POST',
    url: `${path}/${ScheduleId}/${Channel.ChannelId}/${startSegment}`,
    params: { guideProgramId: GuideProgramId }
  })
}

function getPlannedStatus (entry) {
  if (isCancelledByUser(entry.Program)) return 'cancelled'
  if (entry.Program.IsCancelled) return 'duplicate'
  return entry.CardChannelAllocation ? 'scheduled' : 'conflict'
}

function isCancelledByUser (airing) {
  return airing.CancellationReason === MANUAL_CANCELLATION_REASON
}
