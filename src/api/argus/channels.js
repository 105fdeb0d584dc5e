import { EARLIEST_URL_DATE } from './dates.js'
import { formatUrl, getJson, mapConcurrently } from './request.js'

const TELEVISION_CHANNEL_TYPE = 0
const LOGO_SIZE_PX = 144

export async function listChannelGroups (connection) {
  const groups = await getJson(connection, 'Scheduler/ChannelGroups/Television')
  return groups.map((group) => ({ id: group.ChannelGroupId, name: group.GroupName }))
}

/** @returns {Promise<import('#app/api/generated-types').components['schemas']['Channel'][]>} */
export async function listChannels (connection) {
  const [channels, groups] = await Promise.all([
    fetchChannels(connection),
    fetchGroupMembers(connection)
  ])

  return channels
    .filter((channel) => channel.VisibleInGuide)
    .map((channel) => ({
      id: channel.ChannelId,
      displayName: channel.DisplayName,
      number: channel.LogicalChannelNumber?.toString() ?? null,
      logoUrl: formatLogoUrl(connection, channel.ChannelId),
      groupIds: groups
        .filter(({ channelIds }) => channelIds.has(channel.ChannelId))
        .map(({ id }) => id)
    }))
}

/** Fetches the server's `Channel` objects, hidden ones included. */
export function fetchChannels (connection) {
  return getJson(connection, 'Scheduler/Channels/Television', { visibleOnly: 'False' })
}

export function findChannel (channels, channelId) {
  return channels.find((channel) => channel.ChannelId === channelId)
}

export function isTelevisionChannel (channel) {
  return channel.ChannelType === TELEVISION_CHANNEL_TYPE
}

async function fetchGroupMembers (connection) {
  return mapConcurrently(await listChannelGroups(connection), async ({ id }) => {
    const channels = await getJson(connection, `Scheduler/ChannelsInGroup/${id}`)
    return { id, channelIds: new Set(channels.map((channel) => channel.ChannelId)) }
  })
}

function formatLogoUrl (connection, channelId) {
  const query = `width=${LOGO_SIZE_PX}&height=${LOGO_SIZE_PX}`
  return formatUrl(connection, `Scheduler/ChannelLogo/${channelId}/${EARLIEST_URL_DATE}?${query}`)
}
