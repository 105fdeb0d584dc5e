const MAX_ENTRY_COUNT = 100

/** Stores the next entries of `plan` that are to be recorded. */
export async function savePlanSnapshot (database, plan) {
  const entries = plan.filter(({ status }) => status === 'scheduled').slice(0, MAX_ENTRY_COUNT)
  await database.query('UPDATE plan_snapshot SET entries = $1', [JSON.stringify(entries)])
}

/** Returns the stored entries whose program has ended without any attempt to record it. */
export async function listMissedEntries (database) {
  const { rows } = await database.query(
    `SELECT entry.*
     FROM plan_snapshot, jsonb_to_recordset(entries) AS entry (
       "programId" text, "scheduleId" text, "channelId" text, title text, "episodeTitle" text,
       "seasonNumber" integer, "episodeNumber" integer, "episodeKey" text,
       start timestamptz, stop timestamptz, "recordStop" timestamptz
     )
     WHERE stop <= $1
       AND "programId" NOT IN (SELECT program_id FROM recordings)
       AND "programId" NOT IN (SELECT program_id FROM recording_history)`,
    [new Date()]
  )
  return rows
}
