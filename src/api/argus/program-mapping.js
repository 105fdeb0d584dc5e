import { toTimestamp } from './dates.js'

const ID_SEPARATOR = '_'

/**
 * Channels can share a guide, so the id of an airing includes the channel. An airing of a manual
 * schedule is not in the guide and has only an `UpcomingProgramId`.
 * @param {object} airing A program of the server with its `Channel`.
 */
export function getProgramId ({ Channel, GuideProgramId, UpcomingProgramId }) {
  return [Channel.ChannelId, GuideProgramId ?? UpcomingProgramId].join(ID_SEPARATOR)
}

export function parseProgramId (programId) {
  const [channelId, guideProgramId] = programId.split(ID_SEPARATOR)
  return { channelId, guideProgramId }
}

/** True when the server's `UpcomingRecording` is neither cancelled nor without a tuner. */
export function willRecord (entry) {
  return !entry.Program.IsCancelled && Boolean(entry.CardChannelAllocation)
}

/** Returns the fields that a `Program` and an `UpcomingRecording` share. */
export function toAiringFields (airing) {
  return {
    channelId: airing.Channel.ChannelId,
    title: airing.Title,
    episodeTitle: airing.SubTitle || null,
    seasonNumber: airing.SeriesNumber ?? null,
    episodeNumber: airing.EpisodeNumber ?? null,
    start: toTimestamp(airing.StartTime),
    stop: toTimestamp(airing.StopTime)
  }
}

/**
 * @param {object} airing A program of the server with its `Channel`.
 * @param {Map<string, object>} plan The result of `fetchPlan`.
 * @returns {import('#app/api/generated-types').components['schemas']['Program']}
 */
export function toProgram (airing, plan) {
  const id = getProgramId(airing)
  const entry = plan.get(id)
  return {
    id,
    ...toAiringFields(airing),
    category: airing.Category || null,
    imageUrl: null,
    isScheduled: Boolean(entry) && willRecord(entry),
    scheduleId: entry?.Program.ScheduleId ?? null
  }
}
