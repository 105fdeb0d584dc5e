import { listChannelSources } from '#server/tuners/queries.js'

/** Holds the sources of the planned channels, so that a recording can start without a database. */
export function createChannelCache ({ database, planStore, tunerPool }) {
  let channelsById = new Map()

  async function refresh () {
    const channelIds = new Set(planStore.getPlan().map((entry) => entry.channelId))
    const channels = await listChannelSources(database, [...channelIds])
    channelsById = new Map(channels.map((channel) => [channel.id, channel]))
    for (const channel of channels) tunerPool.updateChannel(channel)
  }

  return { refresh, findChannel: (channelId) => channelsById.get(channelId) }
}
