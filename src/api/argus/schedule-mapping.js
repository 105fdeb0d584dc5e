import { truncateName } from '#app/api/schedule-limits.js'
import { parseBodyDate, toTimestamp } from './dates.js'
import { readOptionFields } from './option-fields.js'
import { getProgramId, willRecord } from './program-mapping.js'
import { readRuleFields } from './rule-fields.js'
import { getServerTimeZone } from './time-zones.js'

/**
 * @typedef {import('#app/api/generated-types').components['schemas']} Schemas
 *
 * @typedef {object} ScheduleContext The data that the server keeps outside a `Schedule`.
 * @property {object[]} channels
 * @property {Map<string, object>} plan
 * @property {number} defaultPreSec
 * @property {number} defaultPostSec
 *
 * @typedef {object} FieldGroup The fields that one control of the editor sets.
 * @property {Partial<Schemas['Schedule']>} [values] The nearest values that the app can represent.
 * @property {Schemas['ReadOnlyValue']} [readOnly] The actual setting, when `values` is not exact.
 */

/**
 * @param {object} stored The server's `Schedule`.
 * @param {ScheduleContext} context
 * @returns {Schemas['Schedule']}
 */
export function toSchedule (stored, context) {
  const groups = [...readRuleFields(stored, context.channels), ...readOptionFields(stored, context)]
  const fieldValues = Object.assign({}, ...groups.map((group) => group.values))
  const entries = [...context.plan.values()]
    .filter((entry) => entry.Program.ScheduleId === stored.ScheduleId)
    .sort((first, second) => getStartDate(first) - getStartDate(second))
  const nextStartTime = entries.find(willRecord)?.Program.StartTime

  return {
    id: stored.ScheduleId,
    name: truncateName(stored.Name),
    programId: stored.IsOneTime && entries.length > 0 ? getProgramId(entries[0].Program) : null,
    ...fieldValues,
    timeZone: getServerTimeZone(parseBodyDate(nextStartTime ?? stored.LastModifiedTime)),
    isActive: stored.IsActive,
    lastModified: toTimestamp(stored.LastModifiedTime),
    nextRunAt: nextStartTime ? toTimestamp(nextStartTime) : null,
    readOnlyValues: groups.flatMap((group) => group.readOnly ?? [])
  }
}

function getStartDate (entry) {
  return parseBodyDate(entry.Program.StartTime).date
}
