import { pipeline } from 'node:stream'

import { DecodeStream } from 'encoding-sniffer'
import gunzipMaybe from 'gunzip-maybe'

import { openSource } from './open-source.js'
import { SourceError } from './source-error.js'

// Some providers generate the guide on request and send nothing for a minute.
const IDLE_TIMEOUT_MS = 120_000
const BYTES_PER_MEGABYTE = 1024 * 1024

const MESSAGE_BY_ERROR_CODE = {
  ENOENT: 'The file does not exist.',
  EACCES: 'The server is not allowed to read the file.',
  EISDIR: 'Its path is a folder, not a file.',
  ENOTFOUND: 'Its host name was not found.',
  EAI_AGAIN: 'Its host name was not found.',
  ECONNREFUSED: 'Its server refused the connection.',
  UND_ERR_CONNECT_TIMEOUT: 'Its server did not answer.',
  ECONNRESET: 'The download was interrupted.',
  UND_ERR_SOCKET: 'The download was interrupted.',
  Z_BUF_ERROR: 'The compressed file is incomplete.',
  Z_DATA_ERROR: 'The compressed file is damaged.'
}

// Only the code is used, because the message of a network error can contain the URL.
function toSourceError (error) {
  if (error instanceof SourceError) return error
  const code = error.cause?.code ?? error.code ?? error.name
  return new SourceError(MESSAGE_BY_ERROR_CODE[code] ?? `It could not be read (${code}).`)
}

/**
 * Yields the text of a plain or gzip-compressed source in chunks.
 * @param {object} options
 * @param {string} options.location An http(s) URL or a file path.
 * @param {number} options.maxSizeMb Limit on the size after decompression.
 * @param {number} [options.idleTimeoutMs] Limit on the time without data.
 * @throws {SourceError}
 */
export async function * readSource ({ location, maxSizeMb, idleTimeoutMs = IDLE_TIMEOUT_MS }) {
  const controller = new AbortController()
  const idleTimer = setTimeout(() => controller.abort(), idleTimeoutMs)

  async function * enforceLimits (chunks) {
    let byteCount = 0
    for await (const chunk of chunks) {
      idleTimer.refresh()
      byteCount += chunk.length
      if (byteCount > maxSizeMb * BYTES_PER_MEGABYTE) {
        throw new SourceError(`The file is larger than the limit of ${maxSizeMb} MB.`)
      }
      yield chunk
    }
  }

  try {
    const bytes = await openSource(location, controller.signal)
    const decoder = new DecodeStream({ defaultEncoding: 'utf8' })
    // An error in any stage destroys `decoder`, so the iteration throws it.
    yield * pipeline(bytes, gunzipMaybe(), enforceLimits, decoder, () => clearTimeout(idleTimer))
  } catch (error) {
    clearTimeout(idleTimer)
    if (controller.signal.aborted) throw new SourceError('The download timed out.')
    throw toSourceError(error)
  }
}
