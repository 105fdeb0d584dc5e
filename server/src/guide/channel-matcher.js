import { normalizeTitle } from './normalize-title.js'

// A number such as 4.1 is assigned to the broadcaster, unlike a position in a playlist.
const VIRTUAL_CHANNEL_NUMBER_PATTERN = /^\d+\.\d+$/

function toIdKey (id) {
  return `id:${id.trim().toLowerCase()}`
}

function toNameKey (name) {
  return `name:${normalizeTitle(name.replaceAll('_', ' '))}`
}

// In order of precedence.
function listMatchKeys ({ tvgId, tvgName, displayName, number }) {
  return [
    tvgId && toIdKey(tvgId),
    tvgId && toIdKey(tvgId.replace(/@\w+$/, '')),
    tvgName && toNameKey(tvgName),
    toNameKey(displayName),
    VIRTUAL_CHANNEL_NUMBER_PATTERN.test(number) && toNameKey(number)
  ].filter(Boolean)
}

/**
 * Maps the channels of a guide to the playlist's `channels` while the guide is being read.
 * Each playlist channel takes the programs of one guide channel: its best match at the time of
 * that channel's first program.
 */
export function createChannelMatcher (channels) {
  const candidatesByKey = new Map()
  const matchByChannel = new Map()
  const guideChannelsByIdKey = new Map()

  for (const channel of channels) {
    for (const [rank, key] of listMatchKeys(channel).entries()) {
      if (!candidatesByKey.has(key)) candidatesByKey.set(key, [])
      candidatesByKey.get(key).push({ channel, rank })
    }
  }

  function addGuideChannel (id, displayNames) {
    const idKey = toIdKey(id)
    const guideChannel = guideChannelsByIdKey.get(idKey) ?? { channels: new Set(), isFinal: false }
    guideChannelsByIdKey.set(idKey, guideChannel)

    const keys = [idKey, ...displayNames.map(toNameKey)]
    for (const { channel, rank } of keys.flatMap((key) => candidatesByKey.get(key) ?? [])) {
      const match = matchByChannel.get(channel)
      if (match && (match.rank <= rank || match.guideChannel.isFinal)) continue
      match?.guideChannel.channels.delete(channel)
      guideChannel.channels.add(channel)
      matchByChannel.set(channel, { guideChannel, rank })
    }
    return guideChannel
  }

  /** Returns the set of playlist channels that take the programs of the guide channel `id`. */
  function resolveChannels (id) {
    // <channel> elements are optional, so a program can be the first mention of an id.
    const guideChannel = guideChannelsByIdKey.get(toIdKey(id)) ?? addGuideChannel(id, [])
    guideChannel.isFinal = true
    return guideChannel.channels
  }

  return { addGuideChannel, resolveChannels }
}
