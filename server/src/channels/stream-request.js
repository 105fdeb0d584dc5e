// Network protocols only: with file:, pipe: or concat:, a playlist could read the server's files.
const NETWORK_URL_PATTERN = /^(https?|rtsps?|rtmps?|rtp|udp|srt|mms[ht]):\/\/\P{Cc}+$/u
const HEADER_NAME_PATTERN = /^[\w-]+$/
const HEADER_VALUE_PATTERN = /^\P{Cc}*$/u

const HEADER_BY_ATTRIBUTE = {
  'user-agent': 'User-Agent',
  'http-user-agent': 'User-Agent',
  referer: 'Referer',
  referrer: 'Referer',
  'http-referer': 'Referer',
  'http-referrer': 'Referer'
}

function normalizeHeaderName (name) {
  return name.trim().toLowerCase()
    .replace('referrer', 'referer')
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase())
}

/**
 * Returns the URL and the headers with which an entry's stream is requested.
 * A `|Name=value&Name=value` suffix of the URL overrides the attributes.
 * @param {import('./m3u.js').M3uEntry} entry
 */
export function parseStreamRequest ({ location = '', attributes }) {
  const [url, ...suffixes] = location.split('|')

  const requestHeaders = {}
  for (const [attribute, headerName] of Object.entries(HEADER_BY_ATTRIBUTE)) {
    if (attributes[attribute]) requestHeaders[headerName] = attributes[attribute]
  }
  for (const [name, value] of new URLSearchParams(suffixes.join('&'))) {
    if (value) requestHeaders[normalizeHeaderName(name)] = value.trim().replace(/^"(.*)"$/, '$1')
  }

  // ffmpeg recognises a scheme in lower case only.
  const streamUrl = url.trim().replace(/^\w+:/, (scheme) => scheme.toLowerCase())
  return { streamUrl, requestHeaders }
}

export function isNetworkUrl (streamUrl) {
  return NETWORK_URL_PATTERN.test(streamUrl) && URL.canParse(streamUrl)
}

export function areHeadersValid (requestHeaders) {
  return Object.entries(requestHeaders)
    .every(([name, value]) => HEADER_NAME_PATTERN.test(name) && HEADER_VALUE_PATTERN.test(value))
}
