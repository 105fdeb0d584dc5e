import path from 'node:path'

import { runner } from 'node-pg-migrate'

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations')

/** Applies the pending migrations in one transaction. */
export async function applyMigrations ({ databaseUrl, logger }) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    log: (message) => logger.debug(message)
  })
  for (const { name } of migrations) logger.info({ migration: name }, 'Migration applied')
}
