import { foldText } from '#app/formatting/fold-text.js'

/**
 * Splits `text` around the first occurrence of `searchText`, ignoring case and accents. Without
 * an occurrence, `before` is the whole text.
 * @returns {{ before: string, match: string, after: string }}
 */
export function splitAtMatch (text, searchText) {
  const characters = [...text.normalize('NFC')]
  const foldedCharacters = characters.map(foldText)
  const foldedSearchText = [...searchText].map(foldText).join('')

  const foldedIndex = foldedCharacters.join('').indexOf(foldedSearchText)
  if (foldedIndex === -1 || foldedSearchText === '') return { before: text, match: '', after: '' }

  // Folding can change the length of a character, so each folded code unit maps to its source.
  const sourceIndexes = foldedCharacters.flatMap(({ length }, index) => Array(length).fill(index))
  const startIndex = sourceIndexes[foldedIndex]
  const stopIndex = sourceIndexes[foldedIndex + foldedSearchText.length - 1] + 1
  return {
    before: characters.slice(0, startIndex).join(''),
    match: characters.slice(startIndex, stopIndex).join(''),
    after: characters.slice(stopIndex).join('')
  }
}
