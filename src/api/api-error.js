/**
 * A failed request to a recording server or a media center. `message` is text for the user.
 *
 * `code` is a `Problem` code from the OpenAPI file, or one that only a client can detect:
 * - `unreachable`: network failure or timeout
 * - `unexpected_response`: the response does not follow the protocol
 * - `unsupported_version`: the server is too old or too new
 * - `command_failed`: Kodi answered a call with a JSON-RPC error
 * - `playback_failed`: Kodi did not start playing the file
 */
export class ApiError extends Error {
  constructor ({ code, message, fieldErrors = [] }) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.fieldErrors = fieldErrors
  }
}

/**
 * Converts an error to the plain object that the Redux store holds.
 * @param {Error} error
 */
export function serializeError ({ code = 'unknown', message, fieldErrors = [] }) {
  return { code, message, fieldErrors }
}
