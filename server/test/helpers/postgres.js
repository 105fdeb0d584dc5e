import os from 'node:os'

import pg from 'pg'

const DEFAULT_HOST = os.platform() === 'linux' ? '/var/run/postgresql' : 'localhost'

const CREATE_ROLE_REMEDY = 'Run: sudo -u postgres createuser --createdb "$USER"'
const GRANT_REMEDY = 'Run: sudo -u postgres psql -c "ALTER ROLE \\"$USER\\" CREATEDB"'
const DEFAULT_REMEDY = 'Start PostgreSQL, or set DATABASE_URL to a login that may create databases.'
const REMEDY_BY_SQLSTATE = { 28000: CREATE_ROLE_REMEDY, 42501: GRANT_REMEDY }

function getAdminUrl () {
  const username = encodeURIComponent(os.userInfo().username)
  const defaultUrl = `postgresql://${username}@${encodeURIComponent(DEFAULT_HOST)}/postgres`
  return process.env.DATABASE_URL || defaultUrl
}

async function runAdminStatement (statement) {
  const client = new pg.Client({ connectionString: getAdminUrl() })
  try {
    await client.connect()
    await client.query(statement)
  } catch (error) {
    const remedy = REMEDY_BY_SQLSTATE[error.code] ?? DEFAULT_REMEDY
    throw new Error(`Cannot use PostgreSQL (${error.message || error.code}). ${remedy}`)
  } finally {
    await client.end()
  }
}

/** Creates an empty database on the server at DATABASE_URL and returns its URL. */
export async function createEmptyDatabase (databaseName) {
  const identifier = pg.escapeIdentifier(databaseName)
  await runAdminStatement(`CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`)

  const databaseUrl = new URL(getAdminUrl())
  databaseUrl.pathname = `/${databaseName}`
  return databaseUrl.href
}

export async function dropDatabase (databaseName) {
  const identifier = pg.escapeIdentifier(databaseName)
  await runAdminStatement(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`)
}
