/** Lists the recordings in progress, each with the program as it was when recording began. */
export async function listActiveRecordings (database) {
  const { rows } = await database.query(
    `SELECT schedule_id AS "scheduleId", start_at AS "recordingStart",
            extended_stop_at AS "extendedStop", program_id AS id, channel_id AS "channelId", title,
            episode_title AS "episodeTitle", season_number AS "seasonNumber",
            episode_number AS "episodeNumber", episode_key AS "episodeKey",
            program_start_at AS start, program_stop_at AS stop
     FROM recordings WHERE status = 'recording'`
  )
  return rows.map(({ scheduleId, recordingStart, extendedStop, ...program }) => (
    { scheduleId, start: recordingStart, extendedStop, program }
  ))
}

/** Changes the owner of an active recording. One whose schedule was deleted stays without one. */
export async function updateRecordingOwner (database, { programId, scheduleId }) {
  await database.query(
    `UPDATE recordings SET schedule_id = (SELECT id FROM schedules WHERE id = $2)
     WHERE status = 'recording' AND program_id = $1 AND schedule_id <> $2`,
    [programId, scheduleId]
  )
}

/** Returns the airings whose recording has recently ended, and the episodes recorded in full. */
export async function loadHistory (database) {
  const { rows: [{ programIds, episodeKeys }] } = await database.query(
    `SELECT
       json_agg(program_id) FILTER (WHERE ended_at > now() - interval '7 days') AS "programIds",
       json_agg(episode_key) FILTER (WHERE status = 'complete' AND episode_key IS NOT NULL)
         AS "episodeKeys"
     FROM recording_history`
  )
  return { endedProgramIds: new Set(programIds), recordedEpisodeKeys: new Set(episodeKeys) }
}

/** Lets an airing that was stopped or that failed record again while it is still on air. */
export async function deleteIncompleteHistory (database, programId) {
  await database.query(
    "DELETE FROM recording_history WHERE program_id = $1 AND status <> 'complete'",
    [programId]
  )
}

/**
 * Lists the ended recordings that the keep policies of `schedules` no longer keep. `lastN` counts
 * only complete recordings, so a partial or failed one never displaces a complete one.
 */
export async function listExpiredRecordingIds (database, schedules) {
  const policies = schedules
    .filter(({ keepPolicy }) => keepPolicy !== 'all')
    .map(({ id, keepPolicy, keepValue }) => ({ id, policy: keepPolicy, value: keepValue }))
  const { rows } = await database.query(
    `WITH ended_recordings AS (
       SELECT recordings.id, stop_at, policy, value,
              count(*) FILTER (WHERE status = 'complete') OVER newer AS newer_complete_count
       FROM recordings
       JOIN json_to_recordset($1) AS policies (id text, policy text, value integer)
         ON policies.id = schedule_id
       WHERE status <> 'recording'
       WINDOW newer AS (
         PARTITION BY schedule_id ORDER BY start_at DESC, recordings.id
         ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
       )
     )
     SELECT id FROM ended_recordings
     WHERE (policy = 'lastN' AND newer_complete_count >= value)
        OR (policy = 'days' AND stop_at < now() - make_interval(days => value))`,
    [JSON.stringify(policies)]
  )
  return rows.map(({ id }) => id)
}
