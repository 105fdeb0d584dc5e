import { millisecondsInMinute } from 'date-fns/constants'

const PRIORITY_RANKS = { low: 0, normal: 1, high: 2 }
const LATE_START_TOLERANCE_MS = 60_000

/**
 * Returns the airings that the planner decides on: each matched program that has not ended, and
 * each active recording that still has a schedule.
 */
export function collectAirings ({ schedules, activeRecordings, history, nowMs }) {
  const endedProgramIds = new Set(history.map(({ programId }) => programId))
  const airingsById = new Map()

  schedules.forEach((schedule, scheduleIndex) => {
    function addAiring (program, recording) {
      const airing = airingsById.get(program.id) ??
        createAiring({ program, recording, scheduleIndex, nowMs })
      applySchedule(airing, schedule)
      airingsById.set(program.id, airing)
      return airing
    }

    for (const recording of activeRecordings) {
      if (recording.scheduleId === schedule.id) addAiring(recording.program, recording)
    }
    for (const program of schedule.programs) {
      const recording = activeRecordings.find((active) => isSameAiring(active.program, program))
      if (recording) {
        followGuide(addAiring(recording.program, recording), program)
      } else if (program.stop.getTime() > nowMs && !endedProgramIds.has(program.id)) {
        addAiring(program, null)
      }
    }
  })
  return [...airingsById.values()]
}

// A moved program has a new id. It is the one being recorded if the two overlap.
function isSameAiring (recorded, program) {
  if (recorded.id === program.id) return true
  return recorded.channelId === program.channelId &&
    recorded.title === program.title &&
    recorded.episodeKey === program.episodeKey &&
    recorded.start < program.stop && program.start < recorded.stop
}

// The guide can lengthen an active recording, but never shortens one.
function followGuide (airing, program) {
  airing.guideProgramId = program.id
  if (program.stop > airing.stop) airing.stop = program.stop
}

function createAiring ({ program, recording, scheduleIndex, nowMs }) {
  const startMs = program.start.getTime()
  const earliestStartMs = recording ? recording.start.getTime() : nowMs
  return {
    program,
    recording,
    guideProgramId: program.id,
    startMs,
    stop: program.stop,
    hasStarted: startMs <= nowMs,
    missesStart: earliestStartMs > startMs + LATE_START_TOLERANCE_MS,
    scheduleIndex,
    scheduleIds: [],
    ownerScheduleId: null,
    retentionDays: -1,
    priorityRank: 0,
    preMs: 0,
    postMs: 0,
    skipsDuplicates: true,
    wasRequestedOnAir: false
  }
}

// Of several schedules, the one that keeps longest owns the airing. Each other setting takes the
// value that records most.
function applySchedule (airing, schedule) {
  if (airing.scheduleIds.includes(schedule.id)) return
  airing.scheduleIds.push(schedule.id)
  if (schedule.retentionDays > airing.retentionDays) {
    airing.ownerScheduleId = schedule.id
    airing.retentionDays = schedule.retentionDays
  }
  airing.priorityRank = Math.max(airing.priorityRank, PRIORITY_RANKS[schedule.priority])
  airing.preMs = Math.max(airing.preMs, schedule.preMin * millisecondsInMinute)
  airing.postMs = Math.max(airing.postMs, schedule.postMin * millisecondsInMinute)
  airing.skipsDuplicates &&= schedule.skipDuplicates && schedule.type !== 'once'
  airing.wasRequestedOnAir ||= schedule.lastModified.getTime() > airing.startMs
}
