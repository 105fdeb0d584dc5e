// An import fills imported_programs, which then replaces programs. Unlike DELETE and INSERT, this
// builds each index in one pass and leaves no dead rows for queries to skip.

export async function createImportTable (client) {
  await client.query('CREATE TABLE imported_programs (LIKE programs INCLUDING DEFAULTS)')
}

// The indexes are unnamed, so PostgreSQL picks names that the previous table does not use.
export async function indexImportTable (client) {
  await client.query(
    `ALTER TABLE imported_programs ADD PRIMARY KEY (id);
     CREATE INDEX ON imported_programs (channel_id, start_at, stop_at);
     CREATE INDEX ON imported_programs (start_at, stop_at);
     CREATE INDEX ON imported_programs (normalized_title);
     CREATE INDEX ON imported_programs USING gin (search_bigrams)`
  )
}

/**
 * Ends each program without a stop time at the next start on its channel.
 * Deletes those that have no successor, and returns their titles.
 */
export async function resolveMissingStops (client) {
  await client.query(
    `UPDATE imported_programs AS program
     SET stop_at = coalesce((
       SELECT min(successor.start_at)
       FROM imported_programs AS successor
       WHERE successor.channel_id = program.channel_id AND successor.start_at > program.start_at
     ), stop_at)
     WHERE stop_at = 'infinity'`
  )
  const { rows } = await client.query(
    "DELETE FROM imported_programs WHERE stop_at = 'infinity' RETURNING title"
  )
  return rows.map(({ title }) => title)
}

/** Blocks the readers of programs until the transaction ends, so it must be its last step. */
export async function replaceProgramsTable (client) {
  await client.query('SET LOCAL default_statistics_target = 25')
  await client.query('ANALYZE imported_programs')
  // Readers queue behind a waiting DROP, so during a backup the import fails and is retried.
  await client.query("SET LOCAL lock_timeout = '5s'")
  await client.query('DROP TABLE programs; ALTER TABLE imported_programs RENAME TO programs')
}
