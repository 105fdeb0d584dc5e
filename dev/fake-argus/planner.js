import { addSeconds } from 'date-fns'

import { matchesRule } from './rules.js'

export const TUNER_COUNT = 3
export const DEFAULT_PADDING_SEC = { PreRecord: 60, PostRecord: 180 }

const CANCELLATION_REASON = { none: 0, manual: 1, alreadyQueued: 2 }

export function toProgramSummary ({ Description, ...summary }) {
  return summary
}

export function toChannelProgram ({ channels }, { GuideChannelId: guideChannelId, ...program }) {
  const channel = channels.find(({ GuideChannelId }) => GuideChannelId === guideChannelId)
  return { Channel: channel, ...toProgramSummary(program) }
}

/** Returns the `UpcomingRecording` of each airing that an active schedule matches, by start. */
export function planRecordings (state) {
  const now = state.getNow()
  const schedules = state.schedules
    .filter((schedule) => schedule.IsActive)
    .sort((a, b) => b.SchedulePriority - a.SchedulePriority)
  const programs = state.programs
    .filter((program) => program.StopTime > now)
    .map((program) => toChannelProgram(state, program))

  const plan = []
  for (const program of programs) {
    const schedule = schedules.find(({ Rules }) =>
      Rules.every((rule) => matchesRule(program, rule, state.timeZone))
    )
    if (schedule) plan.push(planRecording({ state, plan, program, schedule }))
  }
  return plan.map((entry) => addBlockedPrograms(entry, plan))
}

/** The real server lists a conflict on both sides, also on the entry that holds the tuner. */
function addBlockedPrograms (entry, plan) {
  const blockedIds = plan
    .filter((other) => other.ConflictingPrograms.includes(entry.Program.UpcomingProgramId))
    .map((other) => other.Program.UpcomingProgramId)
  return { ...entry, ConflictingPrograms: [...entry.ConflictingPrograms, ...blockedIds] }
}

function planRecording ({ state, plan, program, schedule }) {
  const allocated = plan.filter((entry) => entry.CardChannelAllocation)
  const upcomingProgram = toUpcomingProgram({ state, allocated, program, schedule })
  const overlapping = allocated.filter((entry) => entry.Program.StopTime > program.StartTime)
  const isBlocked = overlapping.length >= TUNER_COUNT
  const preRecordSec = schedule.PreRecordSeconds ?? DEFAULT_PADDING_SEC.PreRecord
  const postRecordSec = schedule.PostRecordSeconds ?? DEFAULT_PADDING_SEC.PostRecord

  return {
    Program: upcomingProgram,
    CardChannelAllocation: isBlocked || upcomingProgram.IsCancelled
      ? null
      : { CardId: String(overlapping.length + 1), ChannelId: program.Channel.ChannelId },
    ConflictingPrograms: isBlocked
      ? overlapping.map((entry) => entry.Program.UpcomingProgramId)
      : [],
    ActualStartTime: addSeconds(program.StartTime, -preRecordSec),
    ActualStopTime: addSeconds(program.StopTime, postRecordSec)
  }
}

function toUpcomingProgram ({ state, allocated, program, schedule }) {
  // The real server omits the season and episode numbers of an upcoming program.
  const { SeriesNumber, EpisodeNumber, ...fields } = program
  const upcomingProgramId = `00000000${program.GuideProgramId.slice(8)}`
  const skipsDuplicates = schedule.Rules.some(({ Type }) => Type === 'NewEpisodesOnly')
  const queued = allocated.find((entry) => skipsDuplicates && isSameEpisode(entry.Program, program))

  let reason = queued ? CANCELLATION_REASON.alreadyQueued : CANCELLATION_REASON.none
  if (state.cancelledIds.has(upcomingProgramId)) reason = CANCELLATION_REASON.manual

  return {
    ...fields,
    UpcomingProgramId: upcomingProgramId,
    ScheduleId: schedule.ScheduleId,
    IsCancelled: reason !== CANCELLATION_REASON.none,
    CancellationReason: reason,
    AlreadyQueuedProgramId: queued?.Program.UpcomingProgramId ?? null
  }
}

function isSameEpisode (a, b) {
  return a.Title === b.Title && a.EpisodeNumberDisplay !== null &&
    a.EpisodeNumberDisplay === b.EpisodeNumberDisplay
}
