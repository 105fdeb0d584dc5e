// Unlike TRUNCATE, DELETE lets other connections read the previous guide until the commit.
export async function deleteAllPrograms (client) {
  await client.query('DELETE FROM programs')
}

/**
 * Ends each program without a stop time at the next start on its channel.
 * Deletes those that have no successor, and returns their titles.
 */
export async function resolveMissingStops (client) {
  await client.query(
    `UPDATE programs
     SET stop_at = coalesce((
       SELECT min(successor.start_at)
       FROM programs AS successor
       WHERE successor.channel_id = programs.channel_id AND successor.start_at > programs.start_at
     ), stop_at)
     WHERE stop_at = 'infinity'`
  )
  const { rows } = await client.query(
    "DELETE FROM programs WHERE stop_at = 'infinity' RETURNING title"
  )
  return rows.map(({ title }) => title)
}

/** Does at once the part of autovacuum's work without which the first searches would be slow. */
export async function optimizeProgramIndexes (client) {
  await client.query("SELECT gin_clean_pending_list('programs_search_index')")
  await client.query('SET LOCAL default_statistics_target = 25')
  await client.query(
    'ANALYZE programs (channel_id, normalized_title, start_at, stop_at, search_bigrams)'
  )
}
