import { normalizeTitle } from '#server/guide/normalize-title.js'
import { isKnownTimeZone } from './planner/local-time.js'

// The editor shows these beside its fields, in place of the schema validator's wording.
const SCHEMA_MESSAGES = {
  name: 'Enter a name of 1 to 80 characters',
  titleRule: 'Enter a title of at most 500 characters',
  days: 'Choose days from Sunday (0) to Saturday (6), each once',
  windowStart: 'Enter a time from 00:00 to 23:59',
  windowEnd: 'Enter a time from 00:00 to 23:59',
  preMin: 'Enter 0 to 60 minutes',
  postMin: 'Enter 0 to 60 minutes',
  keepValue: 'Enter a number from 1 to 999'
}

/** Error middleware that words the schema errors of a schedule for users. */
export function rewordScheduleErrors (error, request, response, next) {
  for (const schemaError of error.errors ?? []) {
    const field = schemaError.path?.split('/')[2]
    if (Object.hasOwn(SCHEMA_MESSAGES, field)) schemaError.message = SCHEMA_MESSAGES[field]
  }
  next(error)
}

/** Checks the rules that need no database and that the OpenAPI schema cannot express. */
export function findFieldErrors (schedule) {
  const { name, type, titleRule, days, windowStart, windowEnd, keepPolicy, keepValue } = schedule
  const errors = []
  const addError = (field, message) => errors.push({ field, message })

  if (name === '') addError('name', SCHEMA_MESSAGES.name)
  if (type !== 'once' && normalizeTitle(titleRule) === '') {
    addError('titleRule', 'Enter a title to match')
  }
  if (type === 'custom' && days.length === 0) addError('days', 'Choose at least one day')
  if (windowStart === null && windowEnd !== null) addError('windowStart', 'Choose a start time')
  if (windowStart !== null && windowEnd === null) addError('windowEnd', 'Choose an end time')
  if (windowStart !== null && windowStart === windowEnd) {
    addError('windowEnd', 'Choose an end time that differs from the start')
  }
  if (keepPolicy !== 'all' && keepValue === null) addError('keepValue', SCHEMA_MESSAGES.keepValue)
  if (!isKnownTimeZone(schedule.timeZone)) {
    addError('timeZone', `The server does not know the time zone "${schedule.timeZone}"`)
  }
  return errors
}
