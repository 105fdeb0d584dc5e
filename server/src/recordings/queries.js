import { toIsoTimestampSql } from '#server/iso-timestamp-sql.js'

const LIST_COLUMNS = `
  recordings.id, title, episode_title AS "episodeTitle", season_number AS "seasonNumber",
  episode_number AS "episodeNumber", channel_id AS "channelId",
  channels.display_name AS "channelName", schedule_id AS "scheduleId",
  ${toIsoTimestampSql('start_at')} AS start,
  ${toIsoTimestampSql('stop_at')} AS stop,
  ${toIsoTimestampSql('program_start_at')} AS "programStart",
  ${toIsoTimestampSql('program_stop_at')} AS "programStop",
  status, failure_reason AS "failureReason", relative_path AS "relativePath",
  file_size_bytes AS "fileSizeBytes", video_token AS "videoToken",
  thumbnail_token AS "thumbnailToken", last_position_sec AS "lastPositionSec",
  is_watched AS "isWatched", gaps -> -1 ->> 'reason' AS "lastGapReason"`
const TABLES = 'recordings JOIN channels ON channels.id = channel_id'

export async function listEndedRecordings (database, { endedAfter = null }) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS} FROM ${TABLES}
     WHERE status <> 'recording' AND ($1::timestamptz IS NULL OR ended_at > $1)
     ORDER BY start_at DESC, recordings.id`,
    [endedAfter]
  )
  return rows
}

export async function listActiveRecordings (database) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS} FROM ${TABLES}
     WHERE status = 'recording'
     ORDER BY start_at, recordings.id`
  )
  return rows
}

export async function findRecording (database, recordingId) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS}, description FROM ${TABLES} WHERE recordings.id = $1`,
    [recordingId]
  )
  return rows[0] ?? null
}

export async function findRecordingByVideoToken (database, token) {
  const { rows } = await database.query(
    `SELECT id, relative_path AS "relativePath" FROM recordings
     WHERE video_token = $1 AND relative_path IS NOT NULL`,
    [token]
  )
  return rows[0] ?? null
}

export async function findRecordingByThumbnailToken (database, token) {
  const { rows } = await database.query(
    'SELECT id, relative_path AS "relativePath" FROM recordings WHERE thumbnail_token = $1',
    [token]
  )
  return rows[0] ?? null
}

export async function updatePlaybackState (database, { recordingId, isWatched, lastPositionSec }) {
  await database.query(
    `UPDATE recordings
     SET is_watched = COALESCE($2, is_watched), last_position_sec = COALESCE($3, last_position_sec)
     WHERE id = $1`,
    [recordingId, isWatched, lastPositionSec]
  )
}

/** Tells whether a later recording took this one's path after its file was removed by hand. */
export async function isPathReused (database, recordingId) {
  const { rowCount } = await database.query(
    `SELECT FROM recordings JOIN recordings AS later USING (relative_path)
     WHERE recordings.id = $1 AND later.start_at > recordings.start_at`,
    [recordingId]
  )
  return rowCount > 0
}

export async function deleteRecordingRow (database, recordingId) {
  await database.query('DELETE FROM recordings WHERE id = $1', [recordingId])
}
