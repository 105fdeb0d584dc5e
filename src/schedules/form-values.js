import { ALL_DAYS } from '#app/api/schedule-limits.js'

/** @typedef {import('#app/api/generated-types').components['schemas']} Schemas */

/**
 * Converts a schedule to the values of the editor, which holds numbers as text.
 * @param {Schemas['ScheduleInput']} schedule
 */
export function toFormValues (schedule) {
  return {
    name: schedule.name,
    titleRule: schedule.titleRule,
    titleMatch: schedule.titleMatch,
    channelId: schedule.channelId,
    days: schedule.days.length === 0 ? ALL_DAYS : schedule.days,
    windowStart: schedule.windowStart,
    windowEnd: schedule.windowEnd,
    preMin: String(schedule.preMin),
    postMin: String(schedule.postMin),
    keepPolicy: schedule.keepPolicy,
    keepValue: String(schedule.keepValue ?? ''),
    priority: schedule.priority,
    skipDuplicates: schedule.skipDuplicates,
    isActive: schedule.isActive
  }
}

/** Converts the values of the editor to schedule fields. Text that is no number becomes NaN. */
export function parseFormValues (values) {
  return {
    ...values,
    name: values.name.trim(),
    titleRule: values.titleRule.trim(),
    days: [...values.days].sort(),
    preMin: parseNumber(values.preMin),
    postMin: parseNumber(values.postMin),
    keepValue: values.keepPolicy === 'all' ? null : parseNumber(values.keepValue)
  }
}

/**
 * Returns the schedule fields in which the editor's `values` differ from `schedule`.
 * @param {Schemas['ScheduleInput']} schedule
 * @param {object} values
 */
export function findChanges (schedule, values) {
  const initialFields = parseFormValues(toFormValues(schedule))
  const changedEntries = Object.entries(parseFormValues(values))
    .filter(([field, value]) => String(value) !== String(initialFields[field]))
  return Object.fromEntries(changedEntries)
}

// NFKC converts the full-width digits of East Asian keyboards.
function parseNumber (text) {
  const digits = text.normalize('NFKC').trim().replace(',', '.')
  return /^\d+(\.\d\d?)?$/.test(digits) ? Number(digits) : NaN
}
