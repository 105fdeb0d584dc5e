export async function saveImportSuccess (database, { source, skipped }) {
  await database.query(
    `INSERT INTO import_results (source, succeeded_at, skipped) VALUES ($1, $2, $3)
     ON CONFLICT (source) DO UPDATE SET error_message = NULL, succeeded_at = $2, skipped = $3`,
    [source, new Date(), JSON.stringify(skipped)]
  )
}

export async function saveImportFailure (database, { source, errorMessage }) {
  await database.query(
    `INSERT INTO import_results (source, error_message) VALUES ($1, $2)
     ON CONFLICT (source) DO UPDATE SET error_message = $2`,
    [source, errorMessage]
  )
}

/** Returns the stored result of each source that has one, the playlist first. */
export async function listImportResults (database) {
  const { rows } = await database.query(
    `SELECT source, error_message AS "errorMessage", succeeded_at AS "succeededAt", skipped
     FROM import_results
     ORDER BY source = 'guide'`
  )
  return rows
}
