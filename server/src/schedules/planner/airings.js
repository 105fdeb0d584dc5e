import { createSettings, mergeSettings } from './settings.js'

const LATE_START_TOLERANCE_MS = 60_000

/**
 * Returns the airings that the planner decides on: each matched program that has not ended, and
 * each active recording that still has a schedule.
 */
export function collectAirings ({ schedules, activeRecordings, history, nowMs }) {
  const airingsById = new Map()

  function addAiring (program, recording, settings) {
    let airing = airingsById.get(program.id)
    if (airing) {
      airing.settings = mergeSettings(airing.settings, settings)
    } else {
      airing = createAiring({ program, recording, settings, nowMs })
      airingsById.set(program.id, airing)
    }
    return airing
  }

  for (const [scheduleIndex, schedule] of schedules.entries()) {
    const settings = createSettings(schedule, scheduleIndex)
    for (const recording of activeRecordings) {
      if (recording.scheduleId === schedule.id) addAiring(recording.program, recording, settings)
    }
    for (const program of schedule.programs) {
      const recording = activeRecordings.find((active) => isSameAiring(active.program, program))
      if (recording) {
        followGuide(addAiring(recording.program, recording, settings), program)
      } else if (program.stop.getTime() > nowMs && !history.endedProgramIds.has(program.id)) {
        addAiring(program, null, settings)
      }
    }
  }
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

function createAiring ({ program, recording, settings, nowMs }) {
  const startMs = program.start.getTime()
  const earliestStartMs = recording ? recording.start.getTime() : nowMs
  return {
    program,
    recording,
    settings,
    guideProgramId: program.id,
    startMs,
    stop: program.stop,
    hasStarted: startMs <= nowMs,
    missesStart: earliestStartMs > startMs + LATE_START_TOLERANCE_MS
  }
}
