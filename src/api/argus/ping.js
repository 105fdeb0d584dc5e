import { ApiError } from '#app/api/api-error.js'
import { formatAddress } from '#app/api/transport.js'
import { getJson, postJson } from './request.js'

// API version 67 is ARGUS TV 2.3.
const PING_PATH = 'Core/Ping/67'
const PING_RESULT = { clientTooOld: -1, compatible: 0, serverTooOld: 1 }
const UNKNOWN_ROUTE_CODES = ['not_found', 'unexpected_response']

/** @returns {Promise<import('#app/api/generated-types').components['schemas']['ServerInfo']>} */
export async function pingServer (connection) {
  const result = await fetchPingResult(connection)

  if (result === PING_RESULT.serverTooOld) {
    const message = 'This ARGUS TV server is too old. Version 2.3 is required.'
    throw new ApiError({ code: 'unsupported_version', message })
  }
  if (result === PING_RESULT.clientTooOld) {
    const message = 'This ARGUS TV server is too new for this version of Aircheck'
    throw new ApiError({ code: 'unsupported_version', message })
  }
  if (result !== PING_RESULT.compatible) {
    const message = `${formatAddress(connection)} is not an ARGUS TV server`
    throw new ApiError({ code: 'unexpected_response', message })
  }

  const body = await getJson(connection, 'Core/Version')
  return { name: 'ARGUS TV', version: String(body?.Version ?? body) }
}

async function fetchPingResult (connection) {
  try {
    const body = await getJson(connection, PING_PATH)
    return body?.Result ?? body
  } catch (error) {
    if (!UNKNOWN_ROUTE_CODES.includes(error.code)) throw error

    // Before 2.3 the ping is a POST that returns a bare number.
    const legacyBody = await postJson(connection, PING_PATH)
    if (typeof legacyBody === 'number') return PING_RESULT.serverTooOld
    throw error
  }
}
