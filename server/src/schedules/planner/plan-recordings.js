import { collectAirings } from './airings.js'
import { assignPadding } from './padding.js'
import { assignStatuses } from './statuses.js'
import { createTunerTimeline } from './tuner-timeline.js'

/**
 * Decides which airings record and when. A pure function.
 *
 * An entry has the fields of `UpcomingRecording`, with Dates, and:
 * - `recordStart`, `recordStop`: the times with the padding that the tuners allow
 * - `scheduleIds`: every matching schedule; `scheduleId` owns the recording
 * - `guideProgramId`: differs from `programId` once the guide has moved an active recording
 * - `episodeKey`
 *
 * @param {object} inputs
 * @param {object[]} inputs.schedules Results of `matchSchedule`, oldest first.
 * @param {object[]} inputs.activeRecordings
 * @param {{ endedProgramIds: Set<string>, recordedEpisodeKeys: Set<string> }} inputs.history
 * @param {Set<string>} inputs.cancelledProgramIds
 * @param {number} inputs.tunerCount
 * @param {Date} inputs.now
 * @returns {object[]} Entries by start.
 */
export function planRecordings (inputs) {
  const nowMs = inputs.now.getTime()
  const timeline = createTunerTimeline(inputs.tunerCount)
  const decisions = collectAirings({ ...inputs, nowMs })
    .sort(comparePrecedence)
    .map((airing) => ({ airing, entry: createEntry(airing), interval: getInterval(airing, nowMs) }))

  assignStatuses(decisions, { ...inputs, timeline })
  assignPadding(decisions.filter(({ entry }) => willRecord(entry)), { timeline, nowMs })

  return decisions
    .sort((left, right) => left.airing.startMs - right.airing.startMs)
    .map(({ entry }) => entry)
}

/** @param {{ status: string }} entry */
export function willRecord ({ status }) {
  return status === 'scheduled' || status === 'recording'
}

// The remainder of a program never displaces a whole one, nor a newer schedule an older one of
// the same priority.
function comparePrecedence (left, right) {
  return Number(left.recording === null) - Number(right.recording === null) ||
    Number(left.missesStart) - Number(right.missesStart) ||
    right.settings.priorityRank - left.settings.priorityRank ||
    left.settings.scheduleIndex - right.settings.scheduleIndex ||
    left.startMs - right.startMs ||
    (left.program.id < right.program.id ? -1 : 1)
}

function createEntry ({ program, guideProgramId, settings, stop }) {
  return {
    programId: program.id,
    guideProgramId,
    scheduleId: null,
    scheduleIds: settings.scheduleIds,
    channelId: program.channelId,
    title: program.title,
    episodeTitle: program.episodeTitle,
    seasonNumber: program.seasonNumber,
    episodeNumber: program.episodeNumber,
    episodeKey: program.episodeKey,
    start: program.start,
    stop,
    recordStart: program.start,
    recordStop: stop,
    status: 'scheduled',
    conflictingProgramIds: [],
    replacementProgramId: null
  }
}

// The time for which the airing still needs a tuner, without padding.
function getInterval ({ program, recording, startMs, stop }, nowMs) {
  return {
    programId: program.id,
    channelId: program.channelId,
    startMs: recording ? nowMs : Math.max(startMs, nowMs),
    stopMs: Math.max(stop.getTime(), recording?.extendedStop?.getTime() ?? 0, nowMs)
  }
}
