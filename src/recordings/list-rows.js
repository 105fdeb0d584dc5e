import { foldText } from '#app/formatting/fold-text.js'
import { collapseWhitespace } from '#app/utils/collapse-whitespace.js'
import { groupByKey } from '#app/utils/collections.js'

/**
 * @typedef {import('#app/api/generated-types').components['schemas']['Recording']} Recording
 * @typedef {{ title: string, recordings: Recording[] }} RecordingGroup
 */

const titleCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' })

/**
 * Returns the recordings on `channelId` (null for any) whose title or episode title has `text`.
 * @param {Recording[]} recordings
 * @param {{ channelId: string | null, text: string }} filter
 */
export function filterRecordings (recordings, { channelId, text }) {
  const query = foldText(collapseWhitespace(text))
  return recordings.filter((recording) => {
    if (channelId !== null && recording.channelId !== channelId) return false
    const titles = `${recording.title} ${recording.episodeTitle ?? ''}`
    return !query || foldText(collapseWhitespace(titles)).includes(query)
  })
}

/**
 * Groups the recordings by title.
 * @param {Recording[]} recordings Newest first.
 * @param {'newest' | 'oldest' | 'title'} sortOrder
 * @returns {RecordingGroup[]}
 */
export function groupRecordings (recordings, sortOrder) {
  const orderedRecordings = sortOrder === 'oldest' ? recordings.toReversed() : recordings
  const recordingsByTitle = groupByKey(orderedRecordings, ({ title }) => title)
  const groups = Array.from(recordingsByTitle, ([title, recordings]) => ({ title, recordings }))
  if (sortOrder !== 'title') return groups
  return groups.sort((first, second) => titleCollator.compare(first.title, second.title))
}

/**
 * Returns one row per group, each followed by its recordings when it is expanded.
 * @param {RecordingGroup[]} groups
 * @param {string[]} expandedTitles
 */
export function flattenGroups (groups, expandedTitles) {
  return groups.flatMap(({ title, recordings }) => {
    const isExpanded = recordings.length > 1 && expandedTitles.includes(title)
    const groupRow = { type: 'group', key: `group:${title}`, recordings, isExpanded }
    if (!isExpanded) return [groupRow]
    return [
      groupRow,
      ...recordings.map((recording) => ({ type: 'episode', key: recording.id, recording }))
    ]
  })
}

/**
 * Returns the channels that have recordings, by name.
 * @param {Recording[]} recordings
 */
export function listRecordedChannels (recordings) {
  const namesById = new Map(recordings.map((item) => [item.channelId, item.channelName]))
  return [...namesById]
    .map(([id, name]) => ({ id, name }))
    .sort((first, second) => titleCollator.compare(first.name, second.name))
}
