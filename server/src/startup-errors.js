import { ConfigError } from './config.js'
import { isDatabaseUnavailable } from './database.js'

// Unknown role, wrong password, unknown database, missing privilege.
const DATABASE_SETUP_CODES = ['28000', '28P01', '3D000', '42501']

/** Returns the cause and the remedy of a mistake in the setup, or null for any other error. */
export function describeStartupError (error) {
  const cause = error.message || error.code
  if (error instanceof ConfigError) return cause
  if (error.syscall === 'listen') return `Cannot listen (${cause}). Check HOST and PORT.`
  if (error.syscall === 'mkdir') return `Cannot create RECORDINGS_DIRECTORY (${cause}).`
  if (isDatabaseUnavailable(error)) {
    return `Cannot reach PostgreSQL (${cause}). Start it, or correct DATABASE_URL.`
  }
  if (DATABASE_SETUP_CODES.includes(error.code)) {
    return `Cannot use PostgreSQL (${cause}). DATABASE_URL must name a database and its owner.`
  }
  return null
}
