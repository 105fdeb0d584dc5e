import { AIRCHECK_CAPABILITIES, createAircheckClient } from './aircheck/client.js'
import { ApiError } from './api-error.js'
import { ARGUS_CAPABILITIES, createArgusClient } from './argus/client.js'
import { formatAddress } from './transport.js'

export const SERVER_KINDS = {
  aircheck: {
    label: 'Aircheck',
    capabilities: AIRCHECK_CAPABILITIES,
    createClient: createAircheckClient
  },
  argus: {
    label: 'ARGUS TV',
    capabilities: ARGUS_CAPABILITIES,
    createClient: createArgusClient
  }
}

// Ping errors that tell the user more than "not a recording server", most specific first.
const SPECIFIC_ERROR_CODES = [
  'unsupported_version',
  'too_many_requests',
  'unauthorized',
  'database_unavailable',
  'internal_error',
  'unreachable'
]

/** @param {import('./transport.js').Connection & { kind: keyof SERVER_KINDS }} server */
export function createRecordingClient ({ kind, host, port, username, password }) {
  return SERVER_KINDS[kind].createClient({ host, port, username, password })
}

/**
 * Pings the address and resolves with the server's `kind`, `name` and `version`. All kinds are
 * pinged at once, so a silent address costs one timeout.
 * @param {import('./transport.js').Connection} connection
 * @throws {ApiError}
 */
export async function detectServer (connection) {
  try {
    return await Promise.any(Object.keys(SERVER_KINDS).map((kind) => pingAsKind(connection, kind)))
  } catch (aggregateError) {
    throw findMostSpecificError(aggregateError.errors) ?? createWrongServerError(connection)
  }
}

async function pingAsKind (connection, kind) {
  const serverInfo = await createRecordingClient({ ...connection, kind }).pingServer()
  // Some devices answer every path with 200 and JSON.
  if (!serverInfo?.name || !serverInfo.version) throw createWrongServerError(connection)
  return { kind, name: serverInfo.name, version: serverInfo.version }
}

function findMostSpecificError (errors) {
  for (const code of SPECIFIC_ERROR_CODES) {
    const error = errors.find((candidate) => candidate.code === code)
    if (error) return error
  }
}

function createWrongServerError (connection) {
  const message = `${formatAddress(connection)} is not a recording server. Check the host and port.`
  return new ApiError({ code: 'unexpected_response', message })
}
