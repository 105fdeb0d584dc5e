import pLimit from 'p-limit'

import { ApiError } from '#app/api/api-error.js'
import { describeUnexpectedResponse, formatOrigin, sendRequest } from '#app/api/transport.js'

const BASE_PATH = '/ArgusTV/'
const JSON_CONTENT_TYPE = 'application/json; charset=utf-8'
// Android opens at most 5 connections to one host; one stays free for other requests.
const MAX_CONCURRENT_REQUESTS = 4

/** Returns the absolute URL of `path`, for an image that the app loads itself. */
export function formatUrl (connection, path) {
  return formatOrigin(connection) + BASE_PATH + path
}

export function getJson (connection, path, params) {
  return requestJson(connection, { method: 'GET', url: path, params })
}

export function postJson (connection, path, data) {
  return requestJson(connection, { method: 'POST', url: path, data })
}

/** Reads `path/id`. Resolves with null when the server does not know `id`. */
export async function findById (connection, path, id) {
  try {
    return await getJson(connection, `${path}/${encodeURIComponent(id)}`)
  } catch (error) {
    if (error.code === 'not_found') return null
    throw error
  }
}

/**
 * Sends a request to an ARGUS TV server and resolves with the response body, or null without one.
 * @param {import('#app/api/transport.js').Connection} connection
 * @param {import('axios').AxiosRequestConfig} request `url` is relative to the base path.
 * @throws {ApiError}
 */
export async function requestJson (connection, request) {
  const { status, headers, data } = await sendRequest(connection, {
    ...request,
    url: BASE_PATH + request.url,
    // `false` keeps axios from declaring a POST without a body as a form.
    headers: { 'Content-Type': request.data ? JSON_CONTENT_TYPE : false }
  })
  // axios parses a JSON body under any Content-Type, and leaves any other body a string.
  const isJson = typeof data !== 'string' || headers['content-type']?.includes('json')

  if (status < 300 && data === '') return null
  if (status < 300 && isJson) return data
  if (status === 500 && data?.detail) {
    throw new ApiError({ code: 'internal_error', message: data.detail })
  }
  throw new ApiError({
    code: status === 404 ? 'not_found' : 'unexpected_response',
    message: describeUnexpectedResponse(connection, status)
  })
}

/** Maps `items` with a bounded number of pending calls. After a failure no further call starts. */
export function mapConcurrently (items, mapItem) {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS)
  const results = items.map((item) => limit(mapItem, item))
  return Promise.all(results).finally(limit.clearQueue)
}

/** @param {string} noun The missing resource, as the user reads it. */
export function createNotFoundError (noun) {
  return new ApiError({ code: 'not_found', message: `This ${noun} is no longer on the server` })
}
