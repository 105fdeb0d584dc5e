// Most titles need no Unicode processing, and an import normalizes several per program.
const ASCII_WORDS_PATTERN = /^[!-~]+( [!-~]+)*$/

// Only the accents of Latin, Greek and Cyrillic: in other scripts a mark makes a different letter.
const ACCENT_PATTERN = /[\u0300-\u036f]/g

// Unicode does not decompose these, and users type the value for the key.
const REPLACEMENTS = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '‘': "'", '’': "'", ʻ: "'"
}
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')

/**
 * Returns the form in which search and schedules compare titles: lower case, without accents and
 * with single spaces.
 * @param {string} title
 */
export function normalizeTitle (title) {
  if (ASCII_WORDS_PATTERN.test(title)) return title.toLowerCase()

  return title
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character])
    .replace(/\s+/g, ' ')
    .trim()
}
