// Control characters other than tab and line feed. PostgreSQL cannot store U+0000.
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n]/gu
// Any whitespace but a single space.
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g

/** Returns `text` trimmed and without control characters, or null when nothing is left. */
export function cleanText (text) {
  return text?.replace(CONTROL_CHARACTER_PATTERN, '').trim() || null
}

/** Like `cleanText`, and replaces each run of whitespace with one space. */
export function cleanLine (text) {
  return cleanText(text?.replace(IRREGULAR_WHITESPACE_PATTERN, ' '))
}

export function isHttpUrl (text) {
  return /^https?:\/\//i.test(text)
}
