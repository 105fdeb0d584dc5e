const COMBINING_ACCENTS = /[\u0300-\u036f]/g

/** Returns `text` in lower case and without accents, for comparisons that ignore both. */
export function foldText (text) {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '')
}
