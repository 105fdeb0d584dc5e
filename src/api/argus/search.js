import { collapseWhitespace } from '#app/utils/collapse-whitespace.js'
import { compareByStart } from './dates.js'
import { getProgramId, toProgram } from './program-mapping.js'
import { getProgram } from './programs.js'
import { mapConcurrently, postJson } from './request.js'
import { fetchPlan } from './upcoming-recordings.js'

const MAX_SEARCHED_TITLES = 50
const MAX_SEARCH_RESULTS = 100
const MAX_OTHER_AIRINGS = 10

/** The server matches `query` against the beginnings of the words in a title. */
export async function searchPrograms (connection, { query }) {
  const body = { PartialTitle: collapseWhitespace(query) }
  const [titles, plan] = await Promise.all([
    postJson(connection, 'Scheduler/GetTitlesByPartialTitle/Television', body),
    fetchPlan(connection)
  ])
  // Each title costs one request. The shortest titles are the closest to the query.
  const closestTitles = titles
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_SEARCHED_TITLES)
  const airingsByTitle = await mapConcurrently(closestTitles, (title) =>
    fetchAirings(connection, title)
  )

  // Titles that differ only in case can return the same airings.
  const airingsById = new Map(airingsByTitle.flat().map((airing) => [getProgramId(airing), airing]))
  return Array.from(airingsById.values(), (airing) => toProgram(airing, plan))
    .sort(compareByStart)
    .slice(0, MAX_SEARCH_RESULTS)
}

export async function listOtherAirings (connection, { programId }) {
  const program = await getProgram(connection, { programId })
  const [airings, plan] = await Promise.all([
    fetchAirings(connection, program.title),
    fetchPlan(connection)
  ])

  return airings
    .map((airing) => toProgram(airing, plan))
    .filter((other) => other.id !== programId && matchesEpisode(other, program))
    .sort(compareByStart)
    .slice(0, MAX_OTHER_AIRINGS)
}

async function fetchAirings (connection, title) {
  const path = 'Scheduler/SearchGuideUsingTitle/Television'
  const airings = await postJson(connection, path, { Title: title })
  return airings.filter((airing) => airing.Channel.VisibleInGuide)
}

/** True when `other` has every episode field that the guide gives for `program`. */
function matchesEpisode (other, program) {
  return ['episodeTitle', 'seasonNumber', 'episodeNumber'].every(
    (field) => program[field] === null || other[field] === program[field]
  )
}
