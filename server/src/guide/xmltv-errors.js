import { SourceError } from '#server/imports/source-error.js'

const HTML_PATTERN = /<(!doctype html|html)\b/i
// Real feeds have these faults, and none of them affects the structure of the document.
const TOLERATED_ERROR_PATTERNS = [
  /undefined entity/,
  /malformed character entity/,
  /disallowed character\./,
  /at the start of the document/,
  /"]]>" is disallowed/
]

/** Returns true when the parser can continue after the saxes error `error`. */
export function isToleratedError ({ message }) {
  return TOLERATED_ERROR_PATTERNS.some((pattern) => pattern.test(message))
}

/** Describes a document that does not start with <tv>. `text` is the part being parsed. */
export function createFormatError (text) {
  if (HTML_PATTERN.test(text)) return new SourceError('The file is a web page, not a guide.')
  return new SourceError('The file is not an XMLTV guide, plain or compressed with gzip.')
}

// saxes reads everything from a bare "&" to the next ";" as the name of an entity.
function createAmpersandError (lineNumber) {
  return new SourceError(
    `The file has an "&" that is not written as "&amp;", in or before line ${lineNumber}.`
  )
}

export function createSyntaxError ({ message }, lineNumber) {
  if (message.includes('entity name')) return createAmpersandError(lineNumber)
  const cause = message.replace(/^\d+:\d+: /, '')
  return new SourceError(`The file is not valid XML at line ${lineNumber}: ${cause}`)
}

/** Describes a document in which the parser did not reach </tv>. `text` is its last part. */
export function createUnexpectedEndError (text, lineNumber) {
  if (text === '') return new SourceError('The file is empty.')
  if (text.includes('</tv>')) return createAmpersandError(lineNumber)
  return new SourceError('The file is incomplete.')
}
