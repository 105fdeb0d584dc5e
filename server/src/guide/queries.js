import { toIsoTimestampSql } from '#server/iso-timestamp-sql.js'

const MAX_OTHER_AIRING_COUNT = 10

export const LIST_COLUMNS = `
  id, channel_id AS "channelId", title, episode_title AS "episodeTitle",
  season_number AS "seasonNumber", episode_number AS "episodeNumber", category,
  image_url AS "imageUrl", ${toIsoTimestampSql('start_at')} AS start,
  ${toIsoTimestampSql('stop_at')} AS stop`

// The programs of a hidden channel stay until the next successful guide import.
export const VISIBLE_CHANNEL_CONDITION =
  'channel_id NOT IN (SELECT id FROM channels WHERE is_hidden)'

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
       AND ${VISIBLE_CHANNEL_CONDITION}
     ORDER BY start_at, channel_id
     LIMIT $4`,
    [from, to, channelIds, limit]
  )
  return rows
}

/** Returns the airings of the same episode, or of the same title when no episode is known. */
export async function listOtherAirings (database, { programId, now }) {
  const { rows } = await database.query(
    `WITH original AS (SELECT normalized_title, episode_key FROM programs WHERE id = $1)
     SELECT ${LIST_COLUMNS}
     FROM programs JOIN original USING (normalized_title)
     WHERE (original.episode_key IS NULL OR programs.episode_key = original.episode_key)
       AND id <> $1 AND stop_at > $2 AND ${VISIBLE_CHANNEL_CONDITION}
     ORDER BY start_at, channel_id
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
  for (const row of rows) {
    const channelId = row.listedChannelId
    const entry = entriesByChannelId.get(channelId) ?? { channelId, current: null, next: null }
    entriesByChannelId.set(channelId, entry)
    if (row.id === null) continue
    if (new Date(row.start) <= now) entry.current = row
    else entry.next = row
  }
  return [...entriesByChannelId.values()]
}

export async function getGuideExtent (database, tableName = 'programs') {
  const { rows } = await database.query(
    `SELECT count(*) AS "programCount", max(stop_at) AS "lastProgramStop" FROM ${tableName}`
  )
  return rows[0]
}
