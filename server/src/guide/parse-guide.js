import { millisecondsInMinute } from 'date-fns/constants'

import { SourceError } from '#server/imports/source-error.js'
import { createChannelMatcher } from './channel-matcher.js'
import { readProgramDetails } from './program-details.js'
import { parseXmltvElements } from './xmltv-elements.js'
import { createTimeParser } from './xmltv-time.js'

function findSkipReason ({ details, start, stop, usedStarts }) {
  if (!details) return 'Program without a title'
  if (Number.isNaN(start) || Number.isNaN(stop)) return 'Unreadable time or time zone'
  if (stop !== null && stop <= start) return 'Does not end after it starts'
  if (usedStarts.has(start)) return 'Starts at the same time as another program'
  return null
}

/**
 * Yields the programs that an XMLTV guide has for `channels`, in batches. `start` and `stop` are
 * epoch milliseconds; `stop` is null where the guide omits it.
 * @param {AsyncIterable<string>} textChunks
 * @param {{ channels: object[], timeZone: string, language: string | null, skipReport }} options
 * @throws {SourceError}
 */
export async function * parseGuide (textChunks, { channels, timeZone, language, skipReport }) {
  const channelMatcher = createChannelMatcher(channels)
  const parseTime = createTimeParser(timeZone)
  const usedStartsByChannel = new Map(channels.map((channel) => [channel, new Set()]))
  const programs = []
  let hasPrograms = false
  let hasMatches = false

  function readChannel ({ attributes, children }) {
    const nameElements = children.filter(({ name }) => name === 'display-name')
    channelMatcher.addGuideChannel(attributes.id ?? '', nameElements.map(({ text }) => text))
  }

  function readProgram (element) {
    const { attributes } = element
    const matchedChannels = channelMatcher.resolveChannels(attributes.channel ?? '')
    hasPrograms = true
    if (matchedChannels.size === 0) return
    hasMatches = true

    const details = readProgramDetails(element, language)
    const start = parseTime(attributes.start ?? '')
    const stop = attributes.stop?.trim() ? parseTime(attributes.stop) : null

    for (const channel of matchedChannels) {
      const usedStarts = usedStartsByChannel.get(channel)
      const skipReason = findSkipReason({ details, start, stop, usedStarts })
      if (skipReason) {
        skipReport.add(skipReason, details?.title ?? channel.displayName)
        continue
      }
      usedStarts.add(start)
      const shiftMs = channel.guideShiftMin * millisecondsInMinute
      programs.push({
        channelId: channel.id,
        start: start + shiftMs,
        stop: stop === null ? null : stop + shiftMs,
        ...details
      })
    }
  }

  for await (const elements of parseXmltvElements(textChunks)) {
    for (const element of elements) {
      if (element.name === 'channel') readChannel(element)
      if (element.name === 'programme') readProgram(element)
    }
    if (programs.length > 0) yield programs.splice(0)
  }

  if (!hasPrograms) throw new SourceError('It has no programs.')
  if (!hasMatches) {
    throw new SourceError('None of its channels has the tvg-id or the name of a playlist channel.')
  }
  for (const [channel, usedStarts] of usedStartsByChannel) {
    if (usedStarts.size === 0) skipReport.add('Channel without guide data', channel.displayName)
  }
}
