import { useMemo } from 'react'

import { listPrograms } from '#app/store/programs.js'
import { useServerQuery } from './use-server-query.js'

/**
 * Queries the programs of one `day` of the timeline on one page of `channels`.
 * @returns {{ query: object, page: import('#app/guide/cells.js').GuidePage }}
 */
export function useGuidePage ({ channels, day }) {
  const channelIds = useMemo(() => channels.map(({ id }) => id), [channels])
  const query = useServerQuery(listPrograms, {
    from: new Date(day.startMs).toISOString(),
    to: new Date(day.stopMs).toISOString(),
    channelIds
  })

  const { data: programs, isLoading } = query
  const page = useMemo(() => ({ day, programs, isLoading }), [day, programs, isLoading])
  return { query, page }
}
