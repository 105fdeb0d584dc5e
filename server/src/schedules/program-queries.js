import { hashBigrams } from '#server/guide/bigrams.js'
import { normalizeTitle } from '#server/guide/normalize-title.js'

/** Planning runs on the event loop that copies video, so one rule's share of it is bounded. */
export const MAX_PROGRAMS_PER_SCHEDULE = 2000

const PROGRAM_COLUMNS = `
  id, channel_id AS "channelId", title, normalized_title AS "normalizedTitle",
  episode_title AS "episodeTitle", season_number AS "seasonNumber",
  episode_number AS "episodeNumber", episode_key AS "episodeKey",
  start_at AS start, stop_at AS stop`

// PostgreSQL plans each call with its values, so only one branch and its index remain.
const CANDIDATE_CLAUSE = `
  FROM programs
  WHERE CASE $1::text
          WHEN 'exact' THEN normalized_title = $2
          ELSE search_bigrams @> $3 AND strpos(normalized_title, $2) > 0
        END
    AND ($4::text IS NULL OR channel_id = $4)
    AND stop_at > now() AND channel_id IN (SELECT id FROM channels WHERE NOT is_hidden)`

function listCandidateParameters ({ titleMatch, titleRule, channelId }) {
  const rule = normalizeTitle(titleRule)
  return [titleMatch, rule, hashBigrams(rule), channelId, MAX_PROGRAMS_PER_SCHEDULE]
}

/** Lists the next programs that have the schedule's title and channel. */
export async function listCandidatePrograms (database, schedule) {
  if (schedule.type === 'once') {
    const program = await findProgram(database, schedule.programId)
    return program ? [program] : []
  }
  const { rows } = await database.query(
    `SELECT ${PROGRAM_COLUMNS} ${CANDIDATE_CLAUSE} ORDER BY start_at LIMIT $5`,
    listCandidateParameters(schedule)
  )
  return rows
}

export async function exceedsProgramLimit (database, schedule) {
  const { rowCount } = await database.query(
    `SELECT ${CANDIDATE_CLAUSE} OFFSET $5 LIMIT 1`,
    listCandidateParameters(schedule)
  )
  return rowCount > 0
}

export async function findProgram (database, programId) {
  const { rows } = await database.query(
    `SELECT ${PROGRAM_COLUMNS} FROM programs WHERE id = $1`,
    [programId]
  )
  return rows[0] ?? null
}

/**
 * Finds the airing of the same title, channel and episode that starts nearest to `start`, within
 * 3 hours. Of two equally near airings it takes the later, because programs are usually delayed.
 * Where the guide identifies no episode, any airing qualifies except those in `siblingIds`.
 */
export async function findNearestAiring (database, storedProgram) {
  const { channelId, title, episodeKey, start, siblingIds = [] } = storedProgram
  const { rows } = await database.query(
    `SELECT ${PROGRAM_COLUMNS} FROM programs
     WHERE channel_id = $1 AND normalized_title = $2 AND coalesce(episode_key = $3, id <> ALL ($5))
       AND start_at BETWEEN $4::timestamptz - interval '3 hours' AND $4 + interval '3 hours'
       AND stop_at > now()
     ORDER BY abs(extract(epoch FROM start_at - $4)), start_at DESC
     LIMIT 1`,
    [channelId, normalizeTitle(title), episodeKey, start, siblingIds]
  )
  return rows[0] ?? null
}
