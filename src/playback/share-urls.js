const SMB_SCHEME = 'smb://'
// `\\?\C:\…` and `\\.\…` start like UNC paths but name local devices.
const UNC_PATH_PATTERN = /^[\\/]{2}(?![?.][\\/])[^\\/]+[\\/]+[^\\/]/

/**
 * Converts a UNC path to an unencoded smb URL, the form that Kodi takes. The mapping with the
 * longest `uncPrefix` wins.
 * @param {string} filePath
 * @param {import('#app/storage/settings.js').ShareMapping[]} shareMappings
 * @returns {string | null} Null when `filePath` is not a UNC path.
 */
export function mapUncPath (filePath, shareMappings) {
  if (!UNC_PATH_PATTERN.test(filePath)) return null

  const segments = splitPath(filePath)
  const [bestMatch] = shareMappings
    .filter(({ uncPrefix }) => hasUncPrefix(filePath, uncPrefix))
    .map(({ uncPrefix, replaceWith }) => ({ prefix: splitPath(uncPrefix.trim()), replaceWith }))
    .sort((first, second) => second.prefix.length - first.prefix.length)
  if (!bestMatch) return SMB_SCHEME + segments.join('/')

  const baseUrl = bestMatch.replaceWith.trim().replace(/\/+$/, '')
  return [baseUrl, ...segments.slice(bestMatch.prefix.length)].join('/')
}

/** Returns true when `filePath` starts with the whole segments of `uncPrefix`, ignoring case. */
export function hasUncPrefix (filePath, uncPrefix) {
  const segments = splitPath(filePath.toLowerCase())
  const prefixSegments = splitPath(uncPrefix.trim().toLowerCase())
  return prefixSegments.every((segment, index) => segment === segments[index])
}

/**
 * Percent-encodes each path segment of an smb URL, the form that a phone player takes. Other URLs
 * are already encoded and stay unchanged.
 * @param {string} url
 */
export function encodeForPlayer (url) {
  if (!url.startsWith(SMB_SCHEME)) return url
  const [authority, ...segments] = url.slice(SMB_SCHEME.length).split('/')
  return SMB_SCHEME + [authority, ...segments.map(encodeURIComponent)].join('/')
}

/** Returns the non-empty segments of `path`, which can use either kind of slash. */
export function splitPath (path) {
  return path.split(/[\\/]/).filter(Boolean)
}
