const HOST_NAME_PATTERN = /^([\w-]+(?:\.[\w-]+)*)\.?(?::(\d+))?$/
const BRACKETED_IPV6_PATTERN = /^\[((?:[\da-f]*:){2,}[\da-f.]*)\](?::(\d+))?$/
const BARE_IPV6_PATTERN = /^((?:[\da-f]*:){2,}[\da-f.]*)$/
const MAX_PORT = 65535

/**
 * Extracts the host and, if present, the port from typed or pasted text such as
 * ` HTTP://Nas:49943/ `.
 * @param {string} text
 * @returns {{ host: string, port: number | null } | null} Null when `text` is not an address.
 */
export function parseAddress (text) {
  const [authority] = text.trim().toLowerCase().replace(/^http:\/\//, '').split(/[/?#]/)
  const match = authority.match(HOST_NAME_PATTERN) ??
    authority.match(BRACKETED_IPV6_PATTERN) ??
    authority.match(BARE_IPV6_PATTERN)
  if (!match) return null

  const [, host, portText] = match
  if (portText === undefined) return { host, port: null }
  return isValidPort(portText) ? { host, port: Number(portText) } : null
}

/** @param {string} text */
export function isValidPort (text) {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT
}

/** @param {string} host A `host` that `parseAddress` returned. */
export function isIpAddress (host) {
  return /^[\d.]+$/.test(host) || BARE_IPV6_PATTERN.test(host)
}
