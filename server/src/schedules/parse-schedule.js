import { randomUUID } from 'node:crypto'

import { isPast } from 'date-fns'

import { createFieldError, createValidationError } from '#server/http/problem.js'
import { getStoredProgram } from './planner/match-schedule.js'
import { exceedsProgramLimit, findProgram, MAX_PROGRAMS_PER_SCHEDULE } from './program-queries.js'
import { hasChannel } from './queries.js'
import { findFieldErrors } from './validation.js'

const SERVER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone
const CANDIDATE_FIELDS = ['titleRule', 'titleMatch', 'channelId']
const PROGRAM_LIMIT_MESSAGE = `More than ${MAX_PROGRAMS_PER_SCHEDULE.toLocaleString('en-US')} ` +
  'programs match. Enter more of the title, or choose a channel'

/**
 * Converts a `ScheduleInput` to the schedule to store, or throws its field errors.
 * @param {import('pg').Pool} database
 * @param {{ input: object, storedSchedule: ?object }} options `storedSchedule` is the schedule
 *   that the input replaces.
 */
export async function parseSchedule (database, { input, storedSchedule }) {
  const schedule = normalizeInput({ ...input, id: storedSchedule?.id ?? input.id ?? randomUUID() })
  const errors = findFieldErrors(schedule)
  if (errors.length > 0) throw createValidationError(errors)

  if (schedule.type === 'once') {
    const program = await getOnceProgram(database, { programId: input.programId, storedSchedule })
    return bindToProgram(schedule, program)
  }

  if (schedule.channelId !== null && !(await hasChannel(database, schedule.channelId))) {
    throw createFieldError('channelId', 'This channel no longer exists')
  }
  // A stored rule that has outgrown the limit can still be renamed or paused.
  const hasNewRule = CANDIDATE_FIELDS.some((field) => schedule[field] !== storedSchedule?.[field])
  if (hasNewRule && await exceedsProgramLimit(database, schedule)) {
    throw createFieldError('titleRule', PROGRAM_LIMIT_MESSAGE)
  }
  return schedule
}

function normalizeInput (input) {
  return {
    ...input,
    name: normalizeText(input.name),
    titleRule: normalizeText(input.titleRule ?? ''),
    channelId: input.channelId ?? null,
    programId: null,
    programStart: null,
    programStop: null,
    programEpisodeKey: null,
    days: input.days.toSorted(),
    windowStart: input.windowStart ?? null,
    windowEnd: input.windowEnd ?? null,
    timeZone: input.timeZone ?? SERVER_TIME_ZONE,
    keepValue: input.keepPolicy === 'all' ? null : input.keepValue ?? null
  }
}

// Pasted text can hold line breaks, and PostgreSQL rejects U+0000.
function normalizeText (text) {
  return text.replace(/\p{Cc}+/gu, ' ').trim()
}

async function getOnceProgram (database, { programId, storedSchedule }) {
  // The client's programId is outdated after a move, so an update keeps the stored airing.
  if (storedSchedule?.type === 'once') return getStoredProgram(storedSchedule)

  if (!programId) throw createFieldError('programId', 'Choose a program in the guide')
  const program = await findProgram(database, programId)
  if (!program) throw createFieldError('programId', 'This program is no longer in the guide')
  if (isPast(program.stop)) throw createFieldError('programId', 'This program has already ended')
  return program
}

function bindToProgram (schedule, program) {
  return {
    ...schedule,
    titleRule: program.title,
    titleMatch: 'exact',
    channelId: program.channelId,
    programId: program.id,
    programStart: program.start,
    programStop: program.stop,
    programEpisodeKey: program.episodeKey,
    days: [],
    windowStart: null,
    windowEnd: null
  }
}
