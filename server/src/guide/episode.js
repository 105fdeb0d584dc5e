const ONSCREEN_PATTERNS = [
  /\bS(?:eason)?\s*(?<season>\d{1,4})[\s.,:/-]*E(?:p|pisode)?\.?\s*(?<episode>\d{1,6})\b/i,
  /^(?<season>\d{1,4})x(?<episode>\d{1,6})$/i,
  /^E(?:p|pisode)?\.?\s*(?<episode>\d{1,6})$/i
]
// A film, or an episode or sports event whose last four digits are not zero. SH names a series.
const UNIQUE_DD_PROGID_PATTERN = /^(MV\d+|(EP|SP)\d+(?<!0000))$/

// Each field is `index` or `index/total`, zero-based. Feeds write -1 for an unknown index.
function parseXmltvNsField (field = '') {
  const match = /^\s*(\d{1,6})\s*(\/|$)/.exec(field)
  return match ? Number(match[1]) + 1 : null
}

function parseXmltvNs (text) {
  const [season, episode, part] = text.split('.')
  return {
    seasonNumber: parseXmltvNsField(season),
    episodeNumber: parseXmltvNsField(episode),
    partNumber: parseXmltvNsField(part) ?? 1
  }
}

function parseOnscreen (text) {
  const match = ONSCREEN_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean)
  if (!match) return null
  const { season, episode } = match.groups
  return { seasonNumber: season ? Number(season) : null, episodeNumber: Number(episode) }
}

/**
 * Returns the one-based `seasonNumber`, `episodeNumber` and `partNumber` of a program.
 * @param {Map<string, string>} numberBySystem The <episode-num> values.
 */
export function parseEpisodeNumbers (numberBySystem) {
  const numbers = parseXmltvNs(numberBySystem.get('xmltv_ns') ?? '')
  const onscreenText = numberBySystem.get('common') ?? numberBySystem.get('onscreen')
  if (numbers.episodeNumber !== null || !onscreenText) return numbers
  return { ...numbers, ...parseOnscreen(onscreenText) }
}

/**
 * Returns a key that all airings of one episode share, or null when the guide does not identify
 * the episode. A wrong match loses a recording, so an episode number without a season, a series
 * id and an episode title that repeats the title do not count.
 */
export function createEpisodeKey ({ normalizedTitle, normalizedEpisodeTitle, numbers, ddProgId }) {
  const { seasonNumber, episodeNumber, partNumber } = numbers
  const numberKey = [seasonNumber, episodeNumber, partNumber].join('.')
  if (seasonNumber !== null && episodeNumber) return `${normalizedTitle}|${numberKey}`

  const programCode = ddProgId?.replace('.', '') ?? ''
  if (UNIQUE_DD_PROGID_PATTERN.test(programCode)) {
    return `${normalizedTitle}|${programCode}.${partNumber}`
  }

  if (!normalizedEpisodeTitle || normalizedEpisodeTitle === normalizedTitle) return null
  return `${normalizedTitle}|${numberKey}|${normalizedEpisodeTitle}`
}
