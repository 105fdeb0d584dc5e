const SMALLINT_RANGE = 2 ** 15

/**
 * Returns a hash of each pair of adjacent characters in `text`. A title can contain a query only
 * if it has all of the query's bigrams, which a GIN index looks up. The trigrams of pg_trgm cannot
 * serve a query of two characters, which is a whole word in Chinese or Japanese.
 */
export function hashBigrams (text) {
  const hashes = []
  for (let index = 1; index < text.length; index++) {
    hashes.push((text.charCodeAt(index - 1) * 31 + text.charCodeAt(index)) % SMALLINT_RANGE)
  }
  return hashes
}
