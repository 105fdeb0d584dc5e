import { willRecord } from './planner/plan-recordings.js'

/** Returns the entries of `plan` that are not over; the plan can be some minutes old. */
export function selectUpcomingEntries (plan) {
  const nowMs = Date.now()
  return plan.filter(({ status, stop }) => status === 'recording' || stop.getTime() > nowMs)
}

/** Converts stored schedules to the API's `Schedule`. */
export function serializeSchedules (schedules, plan) {
  const nextRunsByScheduleId = new Map()
  for (const { scheduleIds, start } of selectUpcomingEntries(plan.filter(willRecord))) {
    for (const scheduleId of scheduleIds) {
      if (!nextRunsByScheduleId.has(scheduleId)) nextRunsByScheduleId.set(scheduleId, start)
    }
  }
  return schedules.map(({ programStart, programStop, programEpisodeKey, ...schedule }) => ({
    ...schedule,
    lastModified: schedule.lastModified.toISOString(),
    nextRunAt: nextRunsByScheduleId.get(schedule.id)?.toISOString() ?? null
  }))
}

/** Converts a plan entry to the API's `UpcomingRecording`. */
export function serializeEntry (entry) {
  return {
    programId: entry.programId,
    scheduleId: entry.scheduleId,
    channelId: entry.channelId,
    title: entry.title,
    episodeTitle: entry.episodeTitle,
    seasonNumber: entry.seasonNumber,
    episodeNumber: entry.episodeNumber,
    start: entry.start.toISOString(),
    stop: entry.stop.toISOString(),
    status: entry.status,
    conflictingProgramIds: entry.conflictingProgramIds,
    replacementProgramId: entry.replacementProgramId
  }
}
