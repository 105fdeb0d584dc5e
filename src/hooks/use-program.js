import { useLocation } from 'react-router-native'

import { getProgram } from '#app/store/programs.js'
import { listUpcomingRecordings } from '#app/store/schedules.js'
import { usePollingInterval } from './use-polling-interval.js'
import { useServerQuery } from './use-server-query.js'

const PLAN_POLL_INTERVAL_MS = 30_000

/**
 * Queries one program and `airing`, its entry in the plan. The list entry given to
 * `useOpenProgram`, or else the airing, shows at once and offline; both lack the description.
 */
export function useProgram (programId) {
  const { state } = useLocation()
  const query = useServerQuery(getProgram, { programId })
  const { data: airings } = useServerQuery(listUpcomingRecordings, undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: usePollingInterval(PLAN_POLL_INTERVAL_MS)
  })

  const airing = airings?.find((candidate) => candidate.programId === programId)
  const listedProgram = query.error?.code === 'not_found' ? undefined : state?.program
  const plannedProgram = airing && { ...airing, id: programId }
  return { query: { ...query, data: query.data ?? listedProgram ?? plannedProgram }, airing }
}
