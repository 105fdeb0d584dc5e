const SCHEDULE_COLUMNS = `
  id, name, type, title_rule AS "titleRule", title_match AS "titleMatch",
  channel_id AS "channelId", program_id AS "programId", program_start_at AS "programStart",
  program_stop_at AS "programStop", program_episode_key AS "programEpisodeKey", days,
  window_start AS "windowStart", window_end AS "windowEnd", time_zone AS "timeZone",
  pre_min AS "preMin", post_min AS "postMin", keep_policy AS "keepPolicy",
  keep_value AS "keepValue", priority, skip_duplicates AS "skipDuplicates",
  is_active AS "isActive", last_modified AS "lastModified"`

const WRITABLE_COLUMNS = `
  name, type, title_rule, title_match, channel_id,
  program_id, program_start_at, program_stop_at, program_episode_key,
  days, window_start, window_end, time_zone,
  pre_min, post_min, keep_policy, keep_value,
  priority, skip_duplicates, is_active`
const WRITABLE_PARAMETERS = `
  $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21`

function listParameters (schedule) {
  return [
    schedule.id,
    schedule.name, schedule.type, schedule.titleRule, schedule.titleMatch, schedule.channelId,
    schedule.programId, schedule.programStart, schedule.programStop, schedule.programEpisodeKey,
    schedule.days, schedule.windowStart, schedule.windowEnd, schedule.timeZone,
    schedule.preMin, schedule.postMin, schedule.keepPolicy, schedule.keepValue,
    schedule.priority, schedule.skipDuplicates, schedule.isActive
  ]
}

/** Lists all schedules, oldest first. */
export async function listSchedules (database) {
  const { rows } = await database.query(
    `SELECT ${SCHEDULE_COLUMNS} FROM schedules ORDER BY created_at, id`
  )
  return rows
}

export async function findSchedule (database, scheduleId) {
  const { rows } = await database.query(
    `SELECT ${SCHEDULE_COLUMNS} FROM schedules WHERE id = $1`,
    [scheduleId]
  )
  return rows[0] ?? null
}

/** Inserts the schedule unless its id exists, and returns the stored schedule. */
export async function insertSchedule (database, schedule) {
  await database.query(
    `INSERT INTO schedules (id, ${WRITABLE_COLUMNS}) VALUES ($1, ${WRITABLE_PARAMETERS})
     ON CONFLICT (id) DO NOTHING`,
    listParameters(schedule)
  )
  return findSchedule(database, schedule.id)
}

/** Returns the stored schedule, or null if `expectedLastModified` is given and stale. */
export async function updateSchedule (database, { schedule, expectedLastModified }) {
  const { rows } = await database.query(
    `UPDATE schedules
     SET (${WRITABLE_COLUMNS}) = (${WRITABLE_PARAMETERS}),
         last_modified = greatest(now(), last_modified + interval '1 millisecond')
     WHERE id = $1 AND last_modified = coalesce($22, last_modified)
     RETURNING ${SCHEDULE_COLUMNS}`,
    [...listParameters(schedule), expectedLastModified]
  )
  return rows[0] ?? null
}

/** Points a `once` schedule at another airing. No user edited it, so `lastModified` stays. */
export async function updateScheduleProgram (database, { scheduleId, program }) {
  await database.query(
    `UPDATE schedules SET program_id = $2, program_start_at = $3, program_stop_at = $4
     WHERE id = $1 AND type = 'once'`,
    [scheduleId, program.id, program.start, program.stop]
  )
}

/** Returns whether the schedule existed. */
export async function deleteSchedule (database, scheduleId) {
  const { rowCount } = await database.query('DELETE FROM schedules WHERE id = $1', [scheduleId])
  return rowCount > 0
}

/** Deletes `once` schedules a day after their airing, unless a recording still depends on one. */
export async function deleteFinishedSchedules (database) {
  await database.query(
    `DELETE FROM schedules
     WHERE type = 'once' AND program_stop_at < now() - interval '1 day'
       AND NOT EXISTS (
         SELECT FROM recordings
         WHERE schedule_id = schedules.id AND (status = 'recording' OR keep_policy = 'days')
       )`
  )
}

export async function hasChannel (database, channelId) {
  const { rowCount } = await database.query('SELECT FROM channels WHERE id = $1', [channelId])
  return rowCount > 0
}
