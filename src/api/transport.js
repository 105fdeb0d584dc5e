import axios from 'axios'

import { ApiError } from './api-error.js'

const REQUEST_TIMEOUT_MS = 10_000

/**
 * @typedef {{ host: string, port: number, username?: string, password?: string }} Connection
 */

/**
 * Returns `host:port`, with brackets around an IPv6 address.
 * @param {Connection} connection
 */
export function formatAddress ({ host, port }) {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`
}

/** @param {Connection} connection */
export function formatOrigin (connection) {
  return `http://${formatAddress(connection)}`
}

/** Returns the message for a response that does not follow the server's protocol. */
export function describeUnexpectedResponse (connection, httpStatus) {
  return `Unexpected answer from ${formatAddress(connection)} (HTTP ${httpStatus})`
}

/**
 * Sends one request and resolves with the axios response of any status but 401.
 *
 * On the phone axios uses XMLHttpRequest with its native timeout, so a request also settles
 * while Android has paused the JavaScript timers.
 * @param {Connection} connection
 * @param {import('axios').AxiosRequestConfig} request
 * @throws {ApiError} With code `unreachable` or `unauthorized`.
 */
export async function sendRequest (connection, request) {
  const auth = getCredentials(connection)
  const response = await axios
    .request({
      baseURL: formatOrigin(connection),
      auth,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      ...request,
      headers: { Accept: 'application/json', 'Cache-Control': 'no-cache', ...request.headers }
    })
    .catch(() => {
      const message = `Server not reachable at ${formatAddress(connection)}`
      throw new ApiError({ code: 'unreachable', message })
    })

  if (response.status === 401) {
    const message = auth ? 'Wrong username or password' : 'A username and password are required'
    throw new ApiError({ code: 'unauthorized', message })
  }
  return response
}

function getCredentials ({ username, password }) {
  if (!username && !password) return undefined
  return { username: username ?? '', password: password ?? '' }
}
