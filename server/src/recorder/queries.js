/**
 * Inserts or updates the row of a recording state and, once it has ended, its history row.
 * The statement is atomic and idempotent, so it can be repeated after a lost connection.
 */
export async function saveRecording (database, recording) {
  await database.query(
    `WITH saved AS (
       INSERT INTO recordings (
         id, program_id, schedule_id, channel_id,
         title, episode_title, season_number, episode_number, episode_key,
         program_start_at, program_stop_at, start_at, stop_at, extended_stop_at, tuned_at,
         status, failure_reason, gaps, relative_path, file_size_bytes, ended_at,
         description, video_token
       )
       VALUES (
         $1, $2, (SELECT id FROM schedules WHERE id = $3), $4,
         $5, $6, $7, $8, $9,
         $10, $11, $12, $13, $14, $15,
         $16, $17, $18, $19, $20, $21,
         (SELECT description FROM programs WHERE id = $2), gen_random_uuid()
       )
       ON CONFLICT (id) DO UPDATE SET
         program_stop_at = $11, start_at = $12, stop_at = $13, extended_stop_at = $14,
         tuned_at = $15, status = $16, failure_reason = $17, gaps = $18, relative_path = $19,
         file_size_bytes = $20, ended_at = $21
       RETURNING id, program_id, episode_key, status, ended_at
     )
     INSERT INTO recording_history (recording_id, program_id, episode_key, status, ended_at)
     SELECT * FROM saved WHERE status <> 'recording'
     ON CONFLICT DO NOTHING`,
    [
      recording.id, recording.programId, recording.scheduleId, recording.channelId,
      recording.title, recording.episodeTitle, recording.seasonNumber, recording.episodeNumber,
      recording.episodeKey, recording.programStart, recording.programStop, recording.start,
      recording.stop, recording.extendedStop, recording.tunedAt, recording.status,
      recording.failureReason, JSON.stringify(recording.gaps), recording.relativePath,
      recording.fileSizeBytes, recording.status === 'recording' ? null : new Date()
    ]
  )
}

/** Returns the stored states of the recordings whose status is still `recording`. */
export async function listUnfinishedRecordings (database) {
  const { rows } = await database.query(
    `SELECT id, program_id AS "programId", schedule_id AS "scheduleId", channel_id AS "channelId",
       title, episode_title AS "episodeTitle", season_number AS "seasonNumber",
       episode_number AS "episodeNumber", episode_key AS "episodeKey",
       program_start_at AS "programStart", program_stop_at AS "programStop",
       start_at AS start, stop_at AS stop, extended_stop_at AS "extendedStop",
       tuned_at AS "tunedAt", status, failure_reason AS "failureReason", gaps,
       relative_path AS "relativePath"
     FROM recordings
     WHERE status = 'recording'
     ORDER BY start_at`
  )
  return rows
}

export async function assignThumbnailToken (database, recordingId) {
  await database.query(
    'UPDATE recordings SET thumbnail_token = gen_random_uuid() WHERE id = $1',
    [recordingId]
  )
}
