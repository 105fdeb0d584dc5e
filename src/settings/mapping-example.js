import { hasUncPrefix, mapUncPath } from '#app/playback/share-urls.js'

const SAMPLE_RELATIVE_PATH = String.raw`Title\Episode.ts`
const SHARE_PREFIX_PATTERN = /^\\\\(?![?.]\\)[^\\]+\\[^\\]+/

/**
 * Applies `mapping` to the first of `filePaths` that it matches, or else to a sample path.
 * @param {{ uncPrefix: string, replaceWith: string }} mapping
 * @param {string[]} filePaths
 * @returns {{ filePath: string, shareUrl: string, matchCount: number }}
 */
export function createMappingExample (mapping, filePaths) {
  const matchingPaths = filePaths.filter((filePath) => hasUncPrefix(filePath, mapping.uncPrefix))
  const filePath = matchingPaths[0] ?? `${mapping.uncPrefix}\\${SAMPLE_RELATIVE_PATH}`
  return { filePath, shareUrl: mapUncPath(filePath, [mapping]), matchCount: matchingPaths.length }
}

/**
 * Returns a mapping for the first share in `filePaths` that none of `shareMappings` covers, set to
 * the default URL of that share, or null when there is no such share.
 * @param {string[]} filePaths
 * @param {import('#app/storage/settings.js').ShareMapping[]} shareMappings
 */
export function suggestMapping (filePaths, shareMappings) {
  const isMapped = (filePath) =>
    shareMappings.some(({ uncPrefix }) => hasUncPrefix(filePath, uncPrefix))
  const unmappedPath = filePaths.find((path) => SHARE_PREFIX_PATTERN.test(path) && !isMapped(path))
  if (!unmappedPath) return null

  const [uncPrefix] = unmappedPath.match(SHARE_PREFIX_PATTERN)
  return { uncPrefix, replaceWith: mapUncPath(uncPrefix, []) }
}
