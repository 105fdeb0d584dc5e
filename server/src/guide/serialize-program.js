import { willRecord } from '#server/schedules/planner/plan-recordings.js'

/** Converts a row of `queries.js` and its plan entry, if any, to the API's Program. */
export function serializeProgram (row, planEntry) {
  return {
    id: row.id,
    channelId: row.channelId,
    title: row.title,
    episodeTitle: row.episodeTitle,
    seasonNumber: row.seasonNumber,
    episodeNumber: row.episodeNumber,
    description: row.description,
    category: row.category,
    imageUrl: row.imageUrl,
    start: row.start,
    stop: row.stop,
    isScheduled: planEntry ? willRecord(planEntry) : false,
    scheduleId: planEntry?.scheduleId ?? null
  }
}
