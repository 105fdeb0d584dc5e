import { execFile } from 'node:child_process'
import { access, constants, mkdir } from 'node:fs/promises'
import { promisify } from 'node:util'

import { assertAddressAvailable } from '#server/http/server.js'
import { ConfigError } from './config.js'
import { createDatabase, isDatabaseUnavailable } from './database.js'

const execFileAsync = promisify(execFile)

/**
 * Finds the setup mistakes that would otherwise show only when the first recording fails.
 * @throws {ConfigError} Names the cause and the remedy.
 */
export async function checkPrerequisites ({ config, logger }) {
  await checkAddress(config)
  await checkFfmpeg()
  await checkRecordingsDirectory(config)
  await checkDatabase({ databaseUrl: config.databaseUrl, logger })
}

// A second instance must fail before it resumes the recordings of the first.
async function checkAddress ({ host, port }) {
  try {
    await assertAddressAvailable({ host, port })
  } catch (error) {
    throw new ConfigError(`Cannot listen (${error.message}). Check HOST and PORT.`)
  }
}

async function checkFfmpeg () {
  try {
    await execFileAsync('ffmpeg', ['-version'])
  } catch (error) {
    throw new ConfigError(`Cannot run ffmpeg (${error.message}). Install it, or add it to PATH.`)
  }
}

async function checkRecordingsDirectory ({ recordingsDirectory }) {
  try {
    await mkdir(recordingsDirectory, { recursive: true })
    await access(recordingsDirectory, constants.R_OK | constants.W_OK)
  } catch (error) {
    throw new ConfigError(
      `Cannot write to RECORDINGS_DIRECTORY (${error.message}). Check its mount and permissions.`
    )
  }
}

async function checkDatabase ({ databaseUrl, logger }) {
  const database = createDatabase({ databaseUrl, logger })
  try {
    const { rows } = await database.query(
      'SELECT has_schema_privilege(current_schema, \'CREATE\') AS "canCreateTables"'
    )
    if (!rows[0].canCreateTables) throw new Error('the user may not create tables')
  } catch (error) {
    throw new ConfigError(describeDatabaseError(error))
  } finally {
    await database.end()
  }
}

function describeDatabaseError (error) {
  // An AggregateError, from a host name with several addresses, has no message.
  const cause = error.message || error.code
  if (isDatabaseUnavailable(error)) {
    return `Cannot reach PostgreSQL (${cause}). Start it, or correct DATABASE_URL.`
  }
  return `Cannot use PostgreSQL (${cause}). DATABASE_URL must name a database and its owner, ` +
    'with special characters of the password percent-encoded (# as %23).'
}
