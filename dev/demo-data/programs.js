import { addDays, differenceInMinutes, startOfDay, subHours } from 'date-fns'

import { DEMO_CHANNELS } from './channels.js'
import { buildFixedPrograms } from './fixed-programs.js'
import { buildAiring, listShows } from './shows.js'

export const GUIDE_DAY_COUNT = 8
const SHORTEST_PROGRAM_MIN = 15
const GAP_CHANNEL_KEY = 'replay'

/**
 * Returns the guide for today and the next 7 days. A channel without shows has no guide, and
 * `GAP_CHANNEL_KEY` lacks its next program.
 */
export function buildDemoPrograms (now) {
  const programs = DEMO_CHANNELS
    .filter(({ key }) => listShows(key).length > 0)
    .flatMap(({ key }) => buildChannelPrograms(key, now))
  const omittedProgram = programs.find(
    ({ channelKey, start }) => channelKey === GAP_CHANNEL_KEY && start > now
  )
  return programs.filter((program) => program !== omittedProgram)
}

function buildChannelPrograms (channelKey, now) {
  const rotatingShows = listShows(channelKey).filter((show) => !show.time)
  const programs = []
  let start = subHours(startOfDay(now), 2)
  let rotationIndex = 0

  function fillUntil (stop) {
    while (start < stop) {
      const show = rotatingShows[rotationIndex % rotatingShows.length]
      const airingIndex = Math.floor(rotationIndex / rotatingShows.length)
      const program = buildAiring(show, { start, airingIndex })
      if (differenceInMinutes(stop, program.stop) < SHORTEST_PROGRAM_MIN) program.stop = stop
      programs.push(program)
      start = program.stop
      rotationIndex += 1
    }
  }

  for (const fixedProgram of buildFixedPrograms(channelKey, now)) {
    fillUntil(fixedProgram.start)
    programs.push(fixedProgram)
    start = fixedProgram.stop
  }
  fillUntil(addDays(startOfDay(now), GUIDE_DAY_COUNT))
  return programs
}
