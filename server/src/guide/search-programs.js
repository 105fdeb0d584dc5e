import { addHours } from 'date-fns'

import { hashBigrams } from './bigrams.js'
import { normalizeTitle } from './normalize-title.js'
import { LIST_COLUMNS, VISIBLE_CHANNEL_CONDITION } from './queries.js'

const MAX_RESULT_COUNT = 100

async function listMatches (database, { normalizedQuery, from, to }) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS}
     FROM (
       SELECT * FROM programs
       WHERE search_bigrams @> $1
         AND (strpos(normalized_title, $2) > 0 OR strpos(normalized_episode_title, $2) > 0)
         AND stop_at > $3 AND start_at < $4 AND ${VISIBLE_CHANNEL_CONDITION}
       ORDER BY start_at, channel_id
       LIMIT $5
     ) AS matches
     ORDER BY start_at, channel_id`,
    [hashBigrams(normalizedQuery), normalizedQuery, from, to, MAX_RESULT_COUNT]
  )
  return rows
}

/** Returns the first programs that have not ended and whose title or episode title has `query`. */
export async function searchPrograms (database, { query, now }) {
  const normalizedQuery = normalizeTitle(query)
  if (normalizedQuery === '') return []

  // A common word fills the result within a day, so its thousands of later matches are not read.
  const matches = await listMatches(database, { normalizedQuery, from: now, to: addHours(now, 24) })
  if (matches.length === MAX_RESULT_COUNT) return matches
  return listMatches(database, { normalizedQuery, from: now, to: 'infinity' })
}
