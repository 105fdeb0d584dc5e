import { ApiError } from '#app/api/api-error.js'
import { describeUnexpectedResponse, sendRequest } from '#app/api/transport.js'

const BASE_PATH = '/api/v1'
const STATUSES_WITHOUT_BODY = [202, 204]

/**
 * Sends a request to an Aircheck server and resolves with the response body, or null without one.
 * @param {import('#app/api/transport.js').Connection} connection
 * @param {import('axios').AxiosRequestConfig} request `url` is relative to the base path.
 * @throws {ApiError}
 */
export async function requestJson (connection, request) {
  const url = BASE_PATH + request.url
  const { status, headers, data } = await sendRequest(connection, { ...request, url })
  const contentType = headers['content-type'] ?? ''

  if (STATUSES_WITHOUT_BODY.includes(status)) return null
  if (status < 300 && contentType.startsWith('application/json')) return data
  if (contentType.startsWith('application/problem+json')) {
    throw new ApiError({ code: data.code, message: data.detail, fieldErrors: data.errors })
  }
  throw new ApiError({
    code: 'unexpected_response',
    message: describeUnexpectedResponse(connection, status)
  })
}
