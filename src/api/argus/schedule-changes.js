import { ApiError } from '#app/api/api-error.js'
import { KEEP_UNTIL_MODE, SCHEDULE_PRIORITY } from './schedule-enums.js'
import { getArguments, omitRules, setRule, TITLE_RULE_TYPES } from './schedule-rules.js'

const ALL_DAYS_MASK = 0b1111111
const KEEP_MODES_BY_POLICY = {
  all: KEEP_UNTIL_MODE.forever,
  days: KEEP_UNTIL_MODE.numberOfDays,
  lastN: KEEP_UNTIL_MODE.numberOfEpisodes
}

// `write` returns the keys of the server's `Schedule` that `fields` determine. A read-only value
// on the first of `fields` locks all of them.
const FIELD_WRITERS = [
  { fields: ['name'], write: ({ name }) => ({ Name: name }) },
  { fields: ['isActive'], write: ({ isActive }) => ({ IsActive: isActive }) },
  { fields: ['preMin'], write: ({ preMin }) => ({ PreRecordSeconds: preMin * 60 }) },
  { fields: ['postMin'], write: ({ postMin }) => ({ PostRecordSeconds: postMin * 60 }) },
  { fields: ['priority'], write: writePriority },
  { fields: ['keepPolicy', 'keepValue'], write: writeKeepPolicy },
  { fields: ['skipDuplicates'], write: writeSkipDuplicates },
  { fields: ['channelId'], write: writeChannel },
  { fields: ['days'], write: writeDays },
  { fields: ['windowStart', 'windowEnd'], write: writeWindow },
  { fields: ['titleRule', 'titleMatch'], write: writeTitle }
]

/** Returns the editable fields that `changes` defines with another value than `schedule` has. */
export function listChangedFields (schedule, changes) {
  return FIELD_WRITERS.flatMap((writer) => writer.fields)
    .filter((field) => changes[field] !== undefined)
    .filter((field) => JSON.stringify(changes[field]) !== JSON.stringify(schedule[field]))
}

/**
 * Returns `stored` with `changes` applied. Every key and rule that no changed field determines
 * stays as the server sent it.
 * @param {object} options
 * @param {object} options.stored The server's `Schedule`, or its template.
 * @param {object} [options.schedule] `stored` in the app's model; omitted for the template.
 * @param {object} options.changes
 * @throws {ApiError} `validation_failed` for an empty title or a change to a read-only value.
 */
export function applyChanges ({ stored, schedule = {}, changes }) {
  const changedFields = listChangedFields(schedule, changes)
  const changedValues = Object.fromEntries(changedFields.map((field) => [field, changes[field]]))
  const values = { ...schedule, ...changedValues }

  const updated = { ...stored }
  for (const { fields, write } of FIELD_WRITERS) {
    if (!fields.some((field) => changedFields.includes(field))) continue
    if (schedule.readOnlyValues?.some(({ field }) => field === fields[0])) {
      throw createFieldError(fields[0], 'This setting can only be changed in ARGUS TV')
    }
    Object.assign(updated, write(values, updated.Rules))
  }
  return updated
}

function writePriority ({ priority }) {
  return { SchedulePriority: SCHEDULE_PRIORITY[priority] }
}

function writeKeepPolicy ({ keepPolicy, keepValue }) {
  return {
    KeepUntilMode: KEEP_MODES_BY_POLICY[keepPolicy],
    KeepUntilValue: keepPolicy === 'all' ? null : requireKeepValue(keepValue)
  }
}

// The server could read a missing count as 0, and delete every recording of the schedule.
function requireKeepValue (keepValue) {
  if (keepValue >= 1) return keepValue
  throw createFieldError('keepValue', 'Enter how many to keep')
}

function writeSkipDuplicates ({ skipDuplicates }, rules) {
  return { Rules: setRule(rules, 'NewEpisodesOnly', skipDuplicates ? ['True'] : []) }
}

function writeChannel ({ channelId }, rules) {
  return { Rules: setRule(rules, 'Channels', channelId ? [channelId] : []) }
}

function writeDays ({ days }, rules) {
  const dayMask = days.reduce((mask, day) => mask | (1 << day), 0)
  const [, startDate] = getArguments(rules, 'DaysOfWeek')
  if (startDate) {
    return { Rules: setRule(rules, 'DaysOfWeek', [String(dayMask || ALL_DAYS_MASK), startDate]) }
  }
  return { Rules: setRule(rules, 'DaysOfWeek', dayMask ? [String(dayMask)] : []) }
}

function writeWindow ({ windowStart, windowEnd }, rules) {
  if (!windowStart || !windowEnd) return { Rules: omitRules(rules, ['StartingBetween']) }

  // A schedule has either a window or an approximate time.
  const otherRules = omitRules(rules, ['AroundTime'])
  return { Rules: setRule(otherRules, 'StartingBetween', [`${windowStart}:00`, `${windowEnd}:00`]) }
}

function writeTitle ({ titleRule, titleMatch }, rules) {
  // The server is not known to reject an empty title, which would match every program.
  if (!titleRule?.trim()) throw createFieldError('titleRule', 'Enter a title')

  const type = titleMatch === 'contains' ? 'TitleContains' : 'TitleEquals'
  return { Rules: setRule(omitRules(rules, TITLE_RULE_TYPES), type, [titleRule]) }
}

function createFieldError (field, message) {
  return new ApiError({ code: 'validation_failed', message, fieldErrors: [{ field, message }] })
}
