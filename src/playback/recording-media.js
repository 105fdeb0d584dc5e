import { formatEpisodeLabel } from '#app/formatting/labels.js'

/**
 * What the phone's player and Kodi receive. An smb `url` is not percent-encoded.
 * @typedef {{
 *   url: string, title: string, subtitle?: string, positionSec?: number, recording?: Recording
 * }} Media
 * @typedef {import('#app/api/generated-types').components['schemas']['Recording']} Recording
 */

/**
 * @param {Recording} recording
 * @param {{ url: string, shouldResume: boolean }} options
 * @returns {Media}
 */
export function createRecordingMedia (recording, { url, shouldResume }) {
  return {
    url,
    title: recording.title,
    subtitle: formatEpisodeLabel(recording),
    positionSec: shouldResume ? recording.lastPositionSec : 0,
    recording
  }
}
