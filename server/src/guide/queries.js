import { hashBigrams } from './bigrams.js'
import { normalizeTitle } from './normalize-title.js'

const MAX_SEARCH_RESULT_COUNT = 100
const MAX_OTHER_AIRING_COUNT = 10

const LIST_COLUMNS = `
  id, channel_id AS "channelId", title, episode_title AS "episodeTitle",
  season_number AS "seasonNumber", episode_number AS "episodeNumber", category,
  image_url AS "imageUrl", start_at AS start, stop_at AS stop`

export async function findProgram (database, programId) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS}, description FROM programs WHERE id = $1`,
    [programId]
  )
  return rows[0] ?? null
}

/** Returns the programs that overlap [from, to). Without `channelIds`, those of all channels. */
export async function listPrograms (database, { from, to, channelIds, limit }) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS}
     FROM programs
     WHERE stop_at > $1 AND start_at < $2 AND ($3::text[] IS NULL OR channel_id = ANY ($3))
     ORDER BY start_at, channel_id
     LIMIT $4`,
    [from, to, channelIds, limit]
  )
  return rows
}

/** Returns the first programs that have not ended and whose title or episode title has `query`. */
export async function searchPrograms (database, { query, now }) {
  const normalizedQuery = normalizeTitle(query)
  if (normalizedQuery === '') return []

  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS}
     FROM programs
     WHERE search_bigrams @> $1
       AND (strpos(normalized_title, $2) > 0 OR strpos(normalized_episode_title, $2) > 0)
       AND stop_at > $3
     ORDER BY start_at, channel_id
     LIMIT $4`,
    [hashBigrams(normalizedQuery), normalizedQuery, now, MAX_SEARCH_RESULT_COUNT]
  )
  return rows
}

/** Returns the airings of the same episode, or of the same title when no episode is known. */
export async function listOtherAirings (database, { programId, now }) {
  const { rows } = await database.query(
    `SELECT airing.*
     FROM programs AS original, LATERAL (
       SELECT ${LIST_COLUMNS}
       FROM programs
       WHERE normalized_title = original.normalized_title
         AND (original.episode_key IS NULL OR episode_key = original.episode_key)
         AND id <> original.id
         AND stop_at > $2
     ) AS airing
     WHERE original.id = $1
     ORDER BY airing.start, airing."channelId"
     LIMIT $3`,
    [programId, now, MAX_OTHER_AIRING_COUNT]
  )
  return rows
}

/** Returns `{ channelId, current, next }` for each channel, in playlist order. */
export async function listCurrentPrograms (database, now) {
  const { rows } = await database.query(
    `SELECT channels.id AS "listedChannelId", program.*
     FROM channels LEFT JOIN LATERAL (
       (SELECT ${LIST_COLUMNS} FROM programs
        WHERE channel_id = channels.id AND start_at <= $1 AND stop_at > $1
        ORDER BY start_at DESC, stop_at DESC LIMIT 1)
       UNION ALL
       (SELECT ${LIST_COLUMNS} FROM programs
        WHERE channel_id = channels.id AND start_at > $1
        ORDER BY start_at, stop_at LIMIT 1)
     ) AS program ON true
     WHERE NOT channels.is_hidden
     ORDER BY channels.playlist_index`,
    [now]
  )

  const entriesByChannelId = new Map()
  for (const { listedChannelId: channelId, ...program } of rows) {
    const entry = entriesByChannelId.get(channelId) ?? { channelId, current: null, next: null }
    entriesByChannelId.set(channelId, entry)
    if (program.id === null) continue
    if (program.start <= now) entry.current = program
    else entry.next = program
  }
  return [...entriesByChannelId.values()]
}

export async function getGuideExtent (database) {
  const { rows } = await database.query(
    'SELECT count(*) AS "programCount", max(stop_at) AS "lastProgramStop" FROM programs'
  )
  return rows[0]
}
