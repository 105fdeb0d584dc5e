import { ApiError } from '#app/api/api-error.js'
import { formatAddress, sendRequest } from '#app/api/transport.js'

const RPC_TIMEOUT_MS = 5000

/**
 * @typedef {import('#app/api/transport.js').Connection} Connection
 * @typedef {{ result?: any, error?: { code: number, message: string } }} RpcResponse
 */

/**
 * Calls one JSON-RPC method and resolves with its result.
 * @param {Connection} connection
 * @param {{ method: string, params?: object, timeoutMs?: number }} call
 */
export async function callMethod (connection, { method, params, timeoutMs }) {
  const body = await postJson(connection, { jsonrpc: '2.0', id: 1, method, params }, timeoutMs)
  return unwrapResult(findResponse(connection, body, 1))
}

/**
 * Sends `calls` in one HTTP request. Each call succeeds or fails on its own.
 * @param {Connection} connection
 * @param {{ method: string, params?: object }[]} calls
 * @returns {Promise<RpcResponse[]>} In the order of `calls`.
 */
export async function callBatch (connection, calls) {
  const requests = calls.map((call, index) => ({ jsonrpc: '2.0', id: index + 1, ...call }))
  const body = await postJson(connection, requests)
  return requests.map(({ id }) => findResponse(connection, body, id))
}

/**
 * @param {RpcResponse} response
 * @throws {ApiError} With code `command_failed` when `response` holds an error.
 */
export function unwrapResult ({ result, error }) {
  if (error) {
    const message = `The media center refused the command: ${error.message}`
    throw new ApiError({ code: 'command_failed', message })
  }
  return result
}

async function postJson (connection, data, timeoutMs = RPC_TIMEOUT_MS) {
  try {
    const request = { method: 'POST', url: '/jsonrpc', data, timeout: timeoutMs }
    const response = await sendRequest(connection, request)
    return response.data
  } catch (error) {
    if (error.code !== 'unreachable') throw error
    const message = `Media center not reachable at ${formatAddress(connection)}`
    throw new ApiError({ code: 'unreachable', message })
  }
}

function findResponse (connection, body, id) {
  const responses = Array.isArray(body) ? body : [body]
  const response = responses.find((candidate) => candidate?.jsonrpc && candidate.id === id)
  if (!response) {
    const message = `The device at ${formatAddress(connection)} is not Kodi`
    throw new ApiError({ code: 'unexpected_response', message })
  }
  return response
}
