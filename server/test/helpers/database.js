import { randomBytes } from 'node:crypto'

import { createDatabase } from '#server/database.js'
import { createLogger } from '#server/logger.js'
import { applyMigrations } from '#server/migrations.js'
import { createEmptyDatabase, dropDatabase } from './postgres.js'

/** Creates a migrated `aircheck_test_*` database and a pool for it. */
export async function createTestDatabase () {
  const databaseName = `aircheck_test_${randomBytes(6).toString('hex')}`
  const databaseUrl = await createEmptyDatabase(databaseName)
  const logger = createLogger({ level: 'silent' })
  const database = createDatabase({ databaseUrl, logger })

  async function drop () {
    await database.end()
    await dropDatabase(databaseName)
  }

  try {
    await applyMigrations({ databaseUrl, logger })
  } catch (error) {
    await drop()
    throw error
  }
  return { database, databaseUrl, drop }
}
