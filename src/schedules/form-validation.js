import { z } from 'zod'

import {
  MAX_KEEP_VALUE, MAX_NAME_LENGTH, MAX_PADDING_MIN, MAX_TITLE_RULE_LENGTH
} from '#app/api/schedule-limits.js'
import { findChanges, parseFormValues } from './form-values.js'

/** @typedef {import('#app/api/generated-types').components['schemas']} Schemas */

const MATCH_FIELDS = ['titleRule', 'days', 'windowStart', 'windowEnd']
const FRACTION_MESSAGE = 'Enter a whole number'

const paddingSchema = z.number(`Enter 0 to ${MAX_PADDING_MIN} minutes`)
  .int(FRACTION_MESSAGE).min(0).max(MAX_PADDING_MIN)
const keepValueSchema = z.number(`Enter a number from 1 to ${MAX_KEEP_VALUE}`)
  .int(FRACTION_MESSAGE).min(1).max(MAX_KEEP_VALUE)

const fieldsSchema = z.object({
  name: z.string()
    .min(1, 'Enter a name')
    .refine(
      (name) => [...name].length <= MAX_NAME_LENGTH,
      `Use at most ${MAX_NAME_LENGTH} characters`
    ),
  titleRule: z.string()
    .min(1, 'Enter a title to match')
    .max(MAX_TITLE_RULE_LENGTH, `Use at most ${MAX_TITLE_RULE_LENGTH} characters`),
  preMin: paddingSchema,
  postMin: paddingSchema,
  keepValue: keepValueSchema.nullable()
}).partial()

/**
 * Validates the editor's `values`. Of a stored schedule only the changed fields are checked,
 * because a third-party server can hold values outside our ranges.
 * @param {Schemas['ScheduleInput']} schedule The stored schedule, or the draft of a new one.
 * @param {object} values
 * @returns {Record<string, { message: string }>} Errors by field.
 */
export function findFormErrors (schedule, values) {
  const fields = schedule.id ? findChanges(schedule, values) : parseFormValues(values)
  const issues = fieldsSchema.safeParse(fields).error?.issues ?? []
  const errors = Object.fromEntries(issues.map(({ path, message }) => [path[0], { message }]))

  if (schedule.type === 'custom' && fields.days?.length === 0) {
    errors.days = { message: 'Choose at least one day' }
  }
  if ((fields.windowStart || fields.windowEnd) && values.windowStart === values.windowEnd) {
    errors.windowEnd = { message: 'Choose an end time that differs from the start' }
  }
  return errors
}

/**
 * Returns the schedule to preview, or null while the fields that select programs are invalid.
 * Other invalid input is left out, so that the preview stays while the user types.
 * @param {Schemas['ScheduleInput']} schedule
 * @param {object} values
 */
export function createPreviewInput (schedule, values) {
  const errors = findFormErrors(schedule, values)
  if (MATCH_FIELDS.some((field) => errors[field])) return null

  const validChanges = Object.entries(findChanges(schedule, values))
    .filter(([field]) => !errors[field])
  // The name affects no match. A fixed one saves a request for each edit of it.
  return { ...schedule, ...Object.fromEntries(validChanges), name: 'Preview' }
}
