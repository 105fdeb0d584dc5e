import { createSkipReport } from '#server/imports/skip-report.js'
import { SourceError } from '#server/imports/source-error.js'
import { cleanLine, isHttpUrl } from '#server/imports/source-values.js'
import { parseM3u } from './m3u.js'
import { areHeadersValid, isNetworkUrl, parseStreamRequest } from './stream-request.js'

const MAX_CHANNEL_COUNT = 20_000
const MAX_GUIDE_SHIFT_HOURS = 48
const URL_PATTERN = /\b[a-z]{3,6}:\/\/\S*/gi

// Names reach the API and the log, and some exporters write the stream URL as the name.
function chooseDisplayName ({ name, attributes, lineNumber }) {
  const names = [name, attributes['tvg-name'], attributes['tvg-id']]
  const displayName = names.map((text) => cleanLine(text?.replace(URL_PATTERN, ''))).find(Boolean)
  return displayName ?? `Playlist line ${lineNumber}`
}

function parseShiftMinutes (hoursText = '0') {
  const hours = Number(hoursText.replace(',', '.'))
  return Math.abs(hours) <= MAX_GUIDE_SHIFT_HOURS ? Math.round(hours * 60) : 0
}

function toChannel (entry, headerAttributes) {
  const { attributes, sectionGroups } = entry
  const number = attributes['tvg-chno'] || attributes['tvh-chnum'] || attributes['channel-number']
  const logoUrl = cleanLine(attributes['tvg-logo'])
  const groupNames = `${attributes['group-title'] ?? ''};${sectionGroups}`.split(';').map(cleanLine)

  return {
    displayName: chooseDisplayName(entry),
    number: cleanLine(number),
    logoUrl: isHttpUrl(logoUrl) ? logoUrl : null,
    groupNames: [...new Set(groupNames.filter(Boolean))],
    tvgId: cleanLine(attributes['tvg-id']),
    tvgName: cleanLine(attributes['tvg-name']),
    guideShiftMin: parseShiftMinutes(attributes['tvg-shift'] || headerAttributes['tvg-shift']),
    ...parseStreamRequest(entry)
  }
}

function findSkipReason (entry, channel) {
  if (entry.name === undefined) return 'Line without channel information (#EXTINF)'
  if (entry.location === undefined) return 'No stream address'
  if (!isNetworkUrl(channel.streamUrl)) return 'Invalid or unsupported stream address'
  if (!areHeadersValid(channel.requestHeaders)) return 'Invalid request header'
  return null
}

// A playlist may name several guides. It must not make the server read a local file.
function findGuideUrl (headerAttributes) {
  const guideUrls = headerAttributes['x-tvg-url'] || headerAttributes['url-tvg'] || ''
  return guideUrls.split(/\s*,\s*(?=http)/i).find(isHttpUrl) ?? null
}

function assertPlaylistFormat (text) {
  if (text.trim() === '') throw new SourceError('The file is empty.')
  if (text.trimStart().startsWith('<')) {
    throw new SourceError('The file is a web page or XML, not an M3U playlist.')
  }
  if (!/#EXT(M3U|INF)/i.test(text)) throw new SourceError('The file is not an M3U playlist.')
}

/**
 * Returns the usable channels of an M3U playlist in order, the guide URL that it names, and a
 * report of the other entries.
 * @param {string} text
 * @throws {SourceError} When the text has no usable channel, or too many.
 */
export function parsePlaylist (text) {
  assertPlaylistFormat(text)
  const { headerAttributes, entries } = parseM3u(text)
  const skipReport = createSkipReport('playlist')
  const channelsByKey = new Map()

  for (const entry of entries) {
    const channel = toChannel(entry, headerAttributes)
    const skipReason = findSkipReason(entry, channel)
    const key = `${channel.displayName}\n${channel.streamUrl}`
    const original = channelsByKey.get(key)

    if (skipReason) {
      skipReport.add(skipReason, channel.displayName)
    } else if (original) {
      original.groupNames = [...new Set([...original.groupNames, ...channel.groupNames])]
      skipReport.add('Listed more than once', channel.displayName)
    } else if (channelsByKey.size < MAX_CHANNEL_COUNT) {
      channelsByKey.set(key, channel)
    } else {
      throw new SourceError(`It has more than ${MAX_CHANNEL_COUNT.toLocaleString('en')} channels.`)
    }
  }

  const skipped = skipReport.list()
  if (channelsByKey.size === 0) {
    throw new SourceError(`It has no usable channels. ${skipReport.summarize()}`.trim())
  }
  const channels = [...channelsByKey.values()]
  return { channels, guideUrl: findGuideUrl(headerAttributes), skipped }
}
