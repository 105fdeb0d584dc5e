import { useMemo } from 'react'

import { advancePrograms, isOutdated } from '#app/live-tv/current-programs.js'
import { listCurrentPrograms } from '#app/store/programs.js'
import { useIsOffline } from './use-is-offline.js'
import { usePollingInterval } from './use-polling-interval.js'
import { useServerQuery } from './use-server-query.js'

const OUTDATED_POLL_INTERVAL_MS = 10_000

/** Returns each channel's `{ current, next }` as of `now`, and the query behind them. */
export function useCurrentPrograms (now) {
  const programsQuery = useServerQuery(listCurrentPrograms)
  const entries = programsQuery.data
  const isOffline = useIsOffline()

  // One refetch is not enough: a server whose clock is behind returns the ended program again.
  const needsRefresh = !isOffline && entries?.some((entry) => isOutdated(entry, now))
  const pollingInterval = usePollingInterval(needsRefresh ? OUTDATED_POLL_INTERVAL_MS : 0)
  listCurrentPrograms.useQuerySubscription(undefined, { pollingInterval })

  const programsByChannelId = useMemo(
    () => new Map(entries?.map((entry) => [entry.channelId, advancePrograms(entry, now)])),
    [entries, now]
  )
  return { programsByChannelId, programsQuery }
}
