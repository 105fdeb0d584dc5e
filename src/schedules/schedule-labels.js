import { losesEpisode } from './conflicts.js'

/** @typedef {import('#app/api/generated-types').components['schemas']} Schemas */

export const SCHEDULE_TYPE_LABELS = { once: 'Once', series: 'Series', custom: 'Custom' }

/**
 * Returns the name of the schedule's channel, or '' while the channels have not loaded.
 * @param {Schemas['Schedule']} schedule
 * @param {Map<string, Schemas['Channel']>} channelsById
 */
export function formatScheduleChannel ({ channelId, readOnlyValues }, channelsById) {
  const readOnlyText = findReadOnlyText({ readOnlyValues }, 'channelId')
  if (readOnlyText) return readOnlyText
  if (channelId === null) return 'Any channel'
  if (channelsById.size === 0) return ''
  return channelsById.get(channelId)?.displayName ?? 'Removed channel'
}

/**
 * Returns the text to show in place of a field that must not be edited, or undefined.
 * @param {Schemas['Schedule']} schedule
 * @param {string} field
 */
export function findReadOnlyText ({ readOnlyValues }, field) {
  return readOnlyValues?.find((value) => value.field === field)?.text
}

/**
 * Describes what a schedule does next. A conflict that loses an episode outranks the next run.
 * @param {Schemas['Schedule']} schedule
 * @param {{ airings: Schemas['UpcomingRecording'][], timeFormat: object, now: Date }} context
 *   `airings` are those of this schedule.
 * @returns {{ text: string, color: string }} `color` is a theme role.
 */
export function describeNextRun ({ type, isActive, nextRunAt }, { airings, timeFormat, now }) {
  const formatStart = (start) => timeFormat.formatInlineDayAndTime(start, now)
  const hasStatus = (status) => airings.some((airing) => airing.status === status)
  const conflict = airings.find(losesEpisode)

  if (hasStatus('recording')) return { text: 'Recording now', color: 'primary' }
  if (!isActive) return { text: 'Paused', color: 'tertiaryText' }
  if (conflict) return { text: `No tuner free ${formatStart(conflict.start)}`, color: 'warning' }
  if (nextRunAt) return { text: `Next: ${formatStart(nextRunAt)}`, color: 'tertiaryText' }
  if (type !== 'once') return { text: 'Nothing new in the guide', color: 'tertiaryText' }
  if (hasStatus('conflict')) return { text: 'Another airing records', color: 'tertiaryText' }
  return { text: hasStatus('cancelled') ? 'Cancelled' : 'Finished', color: 'tertiaryText' }
}
