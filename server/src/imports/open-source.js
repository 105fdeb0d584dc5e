import { createReadStream } from 'node:fs'
import { unescape } from 'node:querystring'
import { Readable } from 'node:stream'

import { SourceError } from './source-error.js'
import { isHttpUrl } from './source-values.js'

// fetch rejects a URL that contains a login.
function createRequest (location) {
  const url = new URL(location)
  const headers = { 'User-Agent': 'Aircheck' }
  if (url.username || url.password) {
    const login = unescape(`${url.username}:${url.password}`)
    headers.Authorization = `Basic ${Buffer.from(login).toString('base64')}`
    url.username = ''
    url.password = ''
  }
  return new Request(url, { headers })
}

/**
 * Resolves with the byte stream of a source. Redirects are followed.
 * @param {string} location An http(s) URL or a file path.
 * @param {AbortSignal} signal
 */
export async function openSource (location, signal) {
  if (!isHttpUrl(location)) return createReadStream(location, { signal })

  const response = await fetch(createRequest(location), { signal })
  if (!response.ok) {
    await response.body?.cancel()
    const isLoginRefused = response.status === 401 || response.status === 403
    const outcome = isLoginRefused ? 'refused access' : 'answered with an error'
    throw new SourceError(`Its server ${outcome} (HTTP ${response.status}).`)
  }
  return Readable.from(response.body ?? [], { objectMode: false })
}
