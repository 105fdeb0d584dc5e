/** Lists the cancelled programs as they were stored. */
export async function listCancellations (database) {
  const { rows } = await database.query(
    `SELECT program_id AS id, channel_id AS "channelId", title, episode_key AS "episodeKey",
            start_at AS start, stop_at AS stop, sibling_program_ids AS "siblingIds"
     FROM cancelled_programs`
  )
  return rows
}

export async function saveCancellation (database, program) {
  await database.query(
    `INSERT INTO cancelled_programs (
       program_id, channel_id, title, episode_key, start_at, stop_at, sibling_program_ids
     )
     VALUES (
       $1, $2, $3, $4, $5, $6,
       ARRAY(SELECT id FROM programs WHERE id <> $1 AND channel_id = $2 AND title = $3)
     )
     ON CONFLICT (program_id) DO NOTHING`,
    [program.id, program.channelId, program.title, program.episodeKey, program.start, program.stop]
  )
}

export async function deleteCancellation (database, programId) {
  await database.query('DELETE FROM cancelled_programs WHERE program_id = $1', [programId])
}

export async function deleteEndedCancellations (database) {
  await database.query("DELETE FROM cancelled_programs WHERE stop_at < now() - interval '1 day'")
}
