import pg from 'pg'

// Both are below the app's 10 s request timeout, so an outage reaches the app as a 503.
const CONNECTION_TIMEOUT_MS = 8000
const QUERY_TIMEOUT_MS = 8000

// Socket errors, then the SQLSTATE codes for a failed connection, a full server and a shutdown.
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|0800\d|53300|57P0[123])$/
// pg gives these errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/

// Counts and file sizes are far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

/** Creates a connection pool that replaces broken connections. */
export function createDatabase ({ databaseUrl, logger, queryTimeoutMs = QUERY_TIMEOUT_MS }) {
  const database = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    min: 2
  })

  // An 'error' event without a listener ends the process. The pool listens to idle clients only.
  database.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'))
  })
  database.on('error', () => logger.debug('Idle database connection removed from the pool'))
  return database
}

/**
 * Commits when `callback` resolves, and rolls back when it rejects.
 * @template Result
 * @param {pg.Pool} database
 * @param {(client: pg.PoolClient) => Promise<Result>} callback
 */
export async function runInTransaction (database, callback) {
  const client = await database.connect()
  try {
    await client.query('BEGIN')
    const result = await callback(client)
    await client.query('COMMIT')
    client.release()
    return result
  } catch (error) {
    // Closing the connection rolls back, also when it is broken or in the middle of a COPY.
    client.release(true)
    throw error
  }
}

/** Returns true when `error` means that PostgreSQL cannot be reached, not that a query is wrong. */
export function isDatabaseUnavailable (error) {
  return error.syscall === 'connect' ||
    UNAVAILABLE_CODE_PATTERN.test(error.code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
}
