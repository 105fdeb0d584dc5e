import { format, getDay } from 'date-fns'

import { getDeviceTimeZone } from '#app/api/device-time-zone.js'
import { ALL_DAYS, truncateName } from '#app/api/schedule-limits.js'
import { collapseWhitespace } from '#app/utils/collapse-whitespace.js'
import { completeWindow } from './time-window.js'

/** @typedef {import('#app/api/generated-types').components['schemas']} Schemas */

/**
 * Returns a new schedule with the default options.
 * @param {Partial<Schemas['ScheduleInput']>} [overrides]
 * @returns {Schemas['ScheduleInput']}
 */
export function createDraft (overrides) {
  return {
    name: '',
    type: 'custom',
    programId: null,
    titleRule: '',
    titleMatch: 'contains',
    channelId: null,
    days: ALL_DAYS,
    windowStart: null,
    windowEnd: null,
    timeZone: getDeviceTimeZone(),
    preMin: 2,
    postMin: 5,
    keepPolicy: 'all',
    keepValue: null,
    priority: 'normal',
    skipDuplicates: true,
    isActive: true,
    ...overrides
  }
}

/**
 * Records every airing of the program's title on its channel.
 * @param {Schemas['Program']} program
 */
export function createSeriesDraft ({ title, channelId }) {
  return createDraft({
    name: truncateName(title).trim(),
    type: 'series',
    titleRule: title,
    titleMatch: 'exact',
    channelId,
    days: []
  })
}

/** @param {Schemas['Program']} program */
export function createOnceDraft (program) {
  return { ...createSeriesDraft(program), type: 'once', programId: program.id }
}

/**
 * Records the program's title on its channel, on its weekday and in the hour in which it starts.
 * @param {Schemas['Program']} program
 */
export function createCustomDraft (program) {
  return {
    ...createSeriesDraft(program),
    type: 'custom',
    days: [getDay(program.start)],
    ...completeWindow({ windowStart: format(program.start, 'HH:00'), windowEnd: null })
  }
}

/**
 * Records every title that contains `text`, on any channel.
 * @param {string} text
 */
export function createTitleSearchDraft (text) {
  const titleRule = collapseWhitespace(text)
  return createDraft({ name: truncateName(`Titles with “${titleRule}”`).trim(), titleRule })
}

/**
 * Returns a new schedule with the settings of a stored one.
 * @param {Schemas['Schedule']} schedule
 */
export function createCopyDraft ({ id, lastModified, nextRunAt, readOnlyValues, ...settings }) {
  return createDraft(settings)
}
