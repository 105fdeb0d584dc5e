import { format } from 'date-fns'
import sanitizeFilename from 'sanitize-filename'

// With two titles and an episode title, a share path stays within the 260 characters of Windows.
const MAX_PART_BYTES = 60
const FALLBACK_TITLE = 'Recording'

/**
 * Returns the directory name and the file name, without extension, of a recording. Both are
 * legal on an SMB share. The date is in the server's time zone.
 */
export function buildFileNames ({
  title, episodeTitle, seasonNumber, episodeNumber, programStart
}) {
  const directoryName = sanitizePart(title) || FALLBACK_TITLE
  const parts = [
    directoryName,
    formatEpisodeCode({ seasonNumber, episodeNumber }),
    sanitizePart(episodeTitle ?? ''),
    format(programStart, 'yyyy-MM-dd HHmm')
  ]
  return { directoryName, baseName: parts.filter(Boolean).join(' - ') }
}

/** Returns the entry of `existingNames` that an SMB client cannot distinguish from `name`. */
export function findEquivalentName (name, existingNames) {
  const foldedName = foldName(name)
  return existingNames.find((existingName) => foldName(existingName) === foldedName)
}

/** Returns `<baseName>.ts`, with a counter if `existingNames` has an equivalent of that name. */
export function chooseUnusedFileName (baseName, existingNames) {
  let fileName = `${baseName}.ts`
  for (let counter = 2; findEquivalentName(fileName, existingNames); counter++) {
    fileName = `${baseName} (${counter}).ts`
  }
  return fileName
}

/** Returns the path at which Kodi, too, looks for the thumbnail when it browses the share. */
export function getThumbnailPath (videoPath) {
  return `${videoPath.replace(/\.ts$/, '')}-thumb.jpg`
}

function foldName (name) {
  return name.normalize().toLowerCase().toUpperCase()
}

function sanitizePart (text) {
  const legalText = sanitizeFilename(text.toWellFormed().normalize(), { replacement: ' ' })
    // VLC cannot open a name that contains a percent-encoded sequence.
    .replace(/%(?=[\da-f]{2})/gi, '% ')
    .replace(/\s+/g, ' ')
    // Samba hides a name with a leading dot.
    .replace(/^[. ]+/, '')
  // Trimming can expose a trailing dot or a reserved name.
  return sanitizeFilename(truncateToBytes(legalText, MAX_PART_BYTES))
}

// encodeInto stops before the first character whose UTF-8 bytes do not all fit.
function truncateToBytes (text, maxBytes) {
  const { read: length } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes))
  return text.slice(0, length)
}

function formatEpisodeCode ({ seasonNumber, episodeNumber }) {
  if (episodeNumber === null) return ''
  const episodeCode = `E${String(episodeNumber).padStart(2, '0')}`
  if (seasonNumber === null) return episodeCode
  return `S${String(seasonNumber).padStart(2, '0')}${episodeCode}`
}
