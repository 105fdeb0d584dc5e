import { randomBytes } from 'node:crypto'

function groupByKey (channels, getKey) {
  const channelsByKey = new Map()
  for (const channel of channels) {
    const key = getKey(channel)
    if (key === null) continue
    if (!channelsByKey.has(key)) channelsByKey.set(key, [])
    channelsByKey.get(key).push(channel)
  }
  return channelsByKey
}

// In order of precedence. Two equal fields outweigh one, which separates channels that share or
// swap a URL.
function listKeyGetters (channels, storedChannels) {
  const groupings = [channels, storedChannels].map((list) => groupByKey(list, ({ tvgId }) => tvgId))
  const isRepeated = (tvgId) => groupings.some((grouping) => grouping.get(tvgId)?.length > 1)

  return [
    ({ streamUrl, displayName }) => `${streamUrl}\n${displayName}`,
    ({ tvgId, displayName }) => tvgId && `${tvgId}\n${displayName}`,
    ({ streamUrl }) => streamUrl,
    ({ tvgId }) => isRepeated(tvgId) ? null : tvgId,
    ({ displayName }) => displayName.toLowerCase()
  ]
}

/**
 * Returns `channels` with an `id` each: that of the stored channel with the same URL, else with
 * the same unique tvg-id, else with the same name, else a new one. A hidden channel is considered
 * only when no visible one matches.
 * @param {object[]} channels The channels of the new playlist.
 * @param {object[]} storedChannels Of several equal candidates, the first is used.
 */
export function assignChannelIds (channels, storedChannels) {
  const idByChannel = new Map()

  function matchCandidates (candidates) {
    const unmatchedCandidates = new Set(candidates)
    for (const getKey of listKeyGetters(channels, candidates)) {
      const candidatesByKey = groupByKey(unmatchedCandidates, getKey)
      for (const channel of channels.filter((item) => !idByChannel.has(item))) {
        const candidate = candidatesByKey.get(getKey(channel))?.shift()
        if (!candidate) continue
        idByChannel.set(channel, candidate.id)
        unmatchedCandidates.delete(candidate)
      }
    }
  }

  matchCandidates(storedChannels.filter(({ isHidden }) => !isHidden))
  matchCandidates(storedChannels.filter(({ isHidden }) => isHidden))

  return channels.map((channel) => ({
    ...channel,
    id: idByChannel.get(channel) ?? randomBytes(8).toString('hex')
  }))
}
