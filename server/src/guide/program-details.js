import { cleanLine, cleanText, isHttpUrl } from '#server/imports/source-values.js'
import { createEpisodeKey, parseEpisodeNumbers } from './episode.js'
import { normalizeTitle } from './normalize-title.js'

// The length of a schedule's titleRule. It also keeps a title within the size of an index entry.
const MAX_TITLE_LENGTH = 500

function getPrimaryLanguage (languageTag) {
  return languageTag?.split(/[-_]/)[0].toLowerCase()
}

function findText (element, name, language) {
  const candidates = element.children.filter((child) => child.name === name && child.text.trim())
  if (candidates.length < 2 || !language) return candidates[0]?.text

  const preferred = candidates.find(({ attributes }) =>
    getPrimaryLanguage(attributes.lang) === getPrimaryLanguage(language)
  )
  return (preferred ?? candidates[0]).text
}

function findTitle (element, name, language) {
  const title = cleanLine(findText(element, name, language))
  return title && title.slice(0, MAX_TITLE_LENGTH)
}

function findImageUrl (element) {
  return element.children
    .filter(({ name }) => name === 'icon' || name === 'image')
    .map(({ attributes, text }) => cleanText(attributes.src ?? text))
    .find(isHttpUrl) ?? null
}

function getNumberBySystem (element) {
  const numberBySystem = new Map()
  for (const { name, attributes, text } of element.children) {
    if (name !== 'episode-num') continue
    numberBySystem.set(attributes.system?.toLowerCase() ?? 'onscreen', text.trim())
  }
  return numberBySystem
}

/**
 * Reads everything but the channel and the times from a <programme>. Returns null without a title.
 * @param {import('./xmltv-elements.js').XmlElement} element
 * @param {string | null} language Of repeated values, the first in this language is used, else
 *   the first.
 */
export function readProgramDetails (element, language) {
  const title = findTitle(element, 'title', language)
  if (!title) return null

  const episodeTitle = findTitle(element, 'sub-title', language)
  const normalizedTitle = normalizeTitle(title)
  const normalizedEpisodeTitle = episodeTitle && normalizeTitle(episodeTitle)
  const numberBySystem = getNumberBySystem(element)
  const numbers = parseEpisodeNumbers(numberBySystem)
  const ddProgId = numberBySystem.get('dd_progid')

  return {
    title,
    normalizedTitle,
    episodeTitle,
    normalizedEpisodeTitle,
    seasonNumber: numbers.seasonNumber,
    episodeNumber: numbers.episodeNumber,
    episodeKey: createEpisodeKey({ normalizedTitle, normalizedEpisodeTitle, numbers, ddProgId }),
    description: cleanText(findText(element, 'desc', language)),
    category: cleanLine(findText(element, 'category', language)),
    imageUrl: findImageUrl(element)
  }
}
