import { ApiError } from '#app/api/api-error.js'

const MIN_MAJOR_VERSION = 13

/**
 * Kodi's application version. `JSONRPC.Version` cannot replace it: Kodi 12 to 16 all report 6.
 * @typedef {{ major: number, minor: number }} KodiVersion
 */

/**
 * @param {KodiVersion} version
 * @throws {ApiError} With code `unsupported_version`.
 */
export function assertSupportedVersion ({ major }) {
  if (major < MIN_MAJOR_VERSION) {
    const message = `Media center ${MIN_MAJOR_VERSION} or later required`
    throw new ApiError({ code: 'unsupported_version', message })
  }
}

/** @param {KodiVersion} version */
export function formatVersion ({ major, minor }) {
  return `${major}.${minor}`
}
