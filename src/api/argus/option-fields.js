import { MAX_KEEP_VALUE, MAX_PADDING_MIN } from '#app/api/schedule-limits.js'
import { clamp } from '#app/utils/clamp.js'
import { findChannel } from './channels.js'
import { KEEP_UNTIL_MODE, SCHEDULE_PRIORITY } from './schedule-enums.js'
import { getArguments } from './schedule-rules.js'

/**
 * Converts the padding, keep mode and priority of the server's `Schedule` to the app's fields.
 * @param {object} stored
 * @param {import('./schedule-mapping.js').ScheduleContext} context
 * @returns {import('./schedule-mapping.js').FieldGroup[]}
 */
export function readOptionFields (stored, { channels, defaultPreSec, defaultPostSec }) {
  const channel = findOnlyChannel(stored, channels)
  // Null padding means the default of the channel or of the server, not 0.
  const preSec = stored.PreRecordSeconds ?? channel?.DefaultPreRecordSeconds ?? defaultPreSec
  const postSec = stored.PostRecordSeconds ?? channel?.DefaultPostRecordSeconds ?? defaultPostSec

  return [
    readPadding('preMin', preSec),
    readPadding('postMin', postSec),
    readKeepPolicy(stored),
    readPriority(stored.SchedulePriority)
  ]
}

function findOnlyChannel (stored, channels) {
  const channelIds = getArguments(stored.Rules, 'Channels')
  return channelIds.length === 1 ? findChannel(channels, channelIds[0]) : undefined
}

function readPadding (field, paddingSec) {
  const paddingMin = clamp(Math.round(paddingSec / 60), 0, MAX_PADDING_MIN)
  const values = { [field]: paddingMin }
  if (paddingMin * 60 === paddingSec) return { values }

  const text = paddingSec % 60 === 0 ? `${paddingSec / 60} min` : `${paddingSec} s`
  return { values, readOnly: { field, text } }
}

function readKeepPolicy ({ KeepUntilMode: mode, KeepUntilValue: count }) {
  const keepAll = { keepPolicy: 'all', keepValue: null }
  if (mode === KEEP_UNTIL_MODE.forever) return { values: keepAll }
  if (mode === KEEP_UNTIL_MODE.untilSpaceIsNeeded) {
    const text = 'Recordings can be deleted when the disk is full'
    return { values: keepAll, readOnly: { field: null, text } }
  }

  const keepPolicy = mode === KEEP_UNTIL_MODE.numberOfDays ? 'days' : 'lastN'
  const values = { keepPolicy, keepValue: clamp(count, 1, MAX_KEEP_VALUE) }
  if (mode === KEEP_UNTIL_MODE.numberOfWatchedEpisodes) {
    const text = `All unwatched, and the last ${count} watched`
    return { values, readOnly: { field: 'keepPolicy', text } }
  }
  if (values.keepValue === count) return { values }

  const text = keepPolicy === 'days' ? `${count} days` : `Last ${count} episodes`
  return { values, readOnly: { field: 'keepPolicy', text } }
}

function readPriority (level) {
  switch (level) {
    case SCHEDULE_PRIORITY.veryLow:
      return { values: { priority: 'low' }, readOnly: { field: 'priority', text: 'Very low' } }
    case SCHEDULE_PRIORITY.low:
      return { values: { priority: 'low' } }
    case SCHEDULE_PRIORITY.high:
      return { values: { priority: 'high' } }
    case SCHEDULE_PRIORITY.veryHigh:
      return { values: { priority: 'high' }, readOnly: { field: 'priority', text: 'Very high' } }
    default:
      return { values: { priority: 'normal' } }
  }
}
