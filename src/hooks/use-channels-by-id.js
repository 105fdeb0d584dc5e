import { useMemo } from 'react'

import { listChannels } from '#app/store/channels.js'
import { useServerQuery } from './use-server-query.js'

/** Returns a Map from channel id to channel, which is empty until the channels have loaded. */
export function useChannelsById () {
  const { data: channels } = useServerQuery(listChannels)
  return useMemo(() => new Map(channels?.map((channel) => [channel.id, channel])), [channels])
}
