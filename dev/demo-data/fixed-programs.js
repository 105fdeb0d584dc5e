import { addDays, addHours, areIntervalsOverlapping, parse, subHours, subMinutes } from 'date-fns'

import { buildAiring, findShow, listShows } from './shows.js'

const QUARTER_HOUR_MS = 15 * 60_000

// The demo schedules match both, so two of the three tuners record from the start.
const RUNNING_PROGRAMS = [
  { title: 'Cup Night', elapsedMin: 30, episodeTitle: 'Westcliff v Old Quarry' },
  {
    title: 'High Country',
    elapsedMin: 15,
    episodeTitle: 'The White Months',
    episodeNumber: 1,
    description: 'At thirty below, the animals that stay on the mountain live under the snow.'
  }
]

// The channels on which the demo schedules record. Around `now` they air no other fixed program,
// which leaves room for the running programs and keeps the third tuner free.
const SCHEDULED_CHANNEL_KEYS = ['north-one', 'terra', 'arena']

/** Returns the programs of a channel that have a set time, by start. */
export function buildFixedPrograms (channelKey, now) {
  const reservedInterval = { start: subHours(now, 1), end: addHours(now, 2) }
  const isInReservedInterval = ({ start, stop }) =>
    SCHEDULED_CHANNEL_KEYS.includes(channelKey) &&
    areIntervalsOverlapping({ start, end: stop }, reservedInterval)

  const timedPrograms = listShows(channelKey)
    .filter((show) => show.time)
    .flatMap((show) => buildTimedAirings(show, now))
    .filter((program) => !isInReservedInterval(program))
  const runningPrograms = RUNNING_PROGRAMS
    .map((program) => buildRunningProgram(program, now))
    .filter((program) => program.channelKey === channelKey)

  return [...timedPrograms, ...runningPrograms].sort((first, second) => first.start - second.start)
}

function buildTimedAirings (show, now) {
  return show.dayOffsets.map((dayOffset, airingIndex) => {
    const start = parse(show.time, 'HH:mm', addDays(now, dayOffset))
    return buildAiring(show, { start, airingIndex })
  })
}

function buildRunningProgram ({ elapsedMin, ...fields }, now) {
  // date-fns rounds in local time, which is ambiguous in the hour that the end of DST repeats.
  const quarterHourStartMs = now.getTime() - now.getTime() % QUARTER_HOUR_MS
  const start = subMinutes(quarterHourStartMs, elapsedMin)
  return { ...buildAiring(findShow(fields.title), { start, airingIndex: 0 }), ...fields }
}
