import { formatCount } from '#app/formatting/numbers.js'
import { formatEpisodeNumber, joinLabels } from '#app/formatting/labels.js'

/**
 * @typedef {import('#app/api/generated-types').components['schemas']['Recording']} Recording
 */

/**
 * Returns, for example, `North One · 2 unwatched` or `3 channels · all watched`.
 * @param {Recording[]} recordings
 */
export function formatGroupSummary (recordings) {
  const channelCount = new Set(recordings.map(({ channelName }) => channelName)).size
  const channelLabel =
    channelCount === 1 ? recordings[0].channelName : formatCount(channelCount, 'channel')
  return joinLabels(channelLabel, formatUnwatchedCount(recordings))
}

function formatUnwatchedCount (recordings) {
  const playableRecordings = recordings.filter(({ status }) => status !== 'failed')
  if (playableRecordings.length === 0) return 'all failed'
  const unwatchedCount = playableRecordings.filter(({ isWatched }) => !isWatched).length
  return unwatchedCount === 0 ? 'all watched' : `${unwatchedCount} unwatched`
}

/**
 * Returns the name of a recording for use in a sentence: `Deep Forest (S1 E2)`.
 * @param {Recording} recording
 */
export function formatRecordingName (recording) {
  const episode = formatEpisodeNumber(recording) || recording.episodeTitle
  return episode ? `${recording.title} (${episode})` : recording.title
}
