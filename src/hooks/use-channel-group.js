import { useMemo, useState } from 'react'

import { listChannelGroups, listChannels } from '#app/store/channels.js'
import { useServerQuery } from './use-server-query.js'

/**
 * Holds the selected channel group of one page. `groupId` is null for all channels, and
 * `channelsQuery` is a `useServerQuery` result whose `data` is the channels of that group.
 */
export function useChannelGroup () {
  const { data: groups = [] } = useServerQuery(listChannelGroups)
  const allChannelsQuery = useServerQuery(listChannels)
  const [selectedGroupId, selectGroup] = useState(null)

  // A playlist import can remove the selected group.
  const groupId = groups.some(({ id }) => id === selectedGroupId) ? selectedGroupId : null

  const channels = useMemo(() => {
    if (groupId === null) return allChannelsQuery.data
    return allChannelsQuery.data?.filter(({ groupIds }) => groupIds.includes(groupId))
  }, [allChannelsQuery.data, groupId])

  return { groups, groupId, selectGroup, channelsQuery: { ...allChannelsQuery, data: channels } }
}
