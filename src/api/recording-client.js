import { AIRCHECK_CAPABILITIES, createAircheckClient } from './aircheck/client.js'

export const SERVER_KINDS = {
  aircheck: {
    label: 'Aircheck',
    capabilities: AIRCHECK_CAPABILITIES,
    createClient: createAircheckClient
  }
}

/** @param {import('./transport.js').Connection & { kind: keyof SERVER_KINDS }} server */
export function createRecordingClient ({ kind, host, port, username, password }) {
  return SERVER_KINDS[kind].createClient({ host, port, username, password })
}

/**
 * Pings the address and resolves with the server's `kind`, `name` and `version`.
 * @param {import('./transport.js').Connection} connection
 */
export async function detectServer (connection) {
  return { kind: 'aircheck', ...(await createAircheckClient(connection).pingServer()) }
}
