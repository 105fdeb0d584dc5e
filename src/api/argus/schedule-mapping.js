import { parseBodyDate, toTimestamp } from './dates.js'
import { readOptionFields } from './option-fields.js'
import { getProgramId, willRecord } from './program-mapping.js'
import { readRuleFields } from './rule-fields.js'
import { getServerTimeZone } from './time-zones.js'

const MAX_NAME_LENGTH = 80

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
  const entries = [...context.plan.values()]
    .filter((entry) => entry.Program.ScheduleId === stored.ScheduleId)
    .sort((a, b) => getStartDate(a) - getStartDate(b))
  const nextStartTime = entries.find(willRecord)?.Program.StartTime

  return {
    id: stored.ScheduleId,
    name: Array.from(stored.Name).slice(0, MAX_NAME_LENGTH).join(''),
    programId: stored.IsOneTime && entries.length > 0 ? getProgramId(entries[0].Program) : null,
    ...Object.assign({}, ...groups.map((group) => group.values)),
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
