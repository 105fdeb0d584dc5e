import { randomBytes } from 'node:crypto'

function findRepeatedTvgIds (channels) {
  const seenIds = new Set()
  const repeatedIds = []
  for (const { tvgId } of channels) {
    if (seenIds.has(tvgId)) repeatedIds.push(tvgId)
    seenIds.add(tvgId)
  }
  return repeatedIds
}

/**
 * Returns `channels` with an `id` each: that of the stored channel with the same URL, else with
 * the same unique tvg-id, else with the same name, else a new one.
 * @param {object[]} channels The channels of the new playlist.
 * @param {object[]} storedChannels Of several equal candidates, the first is used.
 */
export function assignChannelIds (channels, storedChannels) {
  const repeatedTvgIds = new Set([channels, storedChannels].flatMap(findRepeatedTvgIds))
  const unmatchedStoredChannels = new Set(storedChannels)
  const idByChannel = new Map()

  function matchByKey (getKey) {
    const candidatesByKey = new Map()
    for (const storedChannel of unmatchedStoredChannels) {
      const key = getKey(storedChannel)
      if (!candidatesByKey.has(key)) candidatesByKey.set(key, [])
      candidatesByKey.get(key).push(storedChannel)
    }
    candidatesByKey.delete(null)

    for (const channel of channels.filter((item) => !idByChannel.has(item))) {
      const storedChannel = candidatesByKey.get(getKey(channel))?.shift()
      if (!storedChannel) continue
      idByChannel.set(channel, storedChannel.id)
      unmatchedStoredChannels.delete(storedChannel)
    }
  }

  // The combined keys separate channels that share a URL or a name.
  matchByKey(({ streamUrl, displayName }) => `${streamUrl}\n${displayName}`)
  matchByKey(({ streamUrl }) => streamUrl)
  matchByKey(({ tvgId }) => repeatedTvgIds.has(tvgId) ? null : tvgId)
  matchByKey(({ tvgId, displayName }) => `${tvgId}\n${displayName}`)
  matchByKey(({ displayName }) => displayName.toLowerCase())

  return channels.map((channel) => ({
    ...channel,
    id: idByChannel.get(channel) ?? randomBytes(8).toString('hex')
  }))
}
