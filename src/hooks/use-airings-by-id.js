import { useMemo } from 'react'

import { indexAirings } from '#app/schedules/airings.js'
import { listUpcomingRecordings } from '#app/store/schedules.js'
import { useServerQuery } from './use-server-query.js'

/** Returns a Map from program id to upcoming airing, which is empty until the list has loaded. */
export function useAiringsById () {
  const { data: airings } = useServerQuery(listUpcomingRecordings)
  return useMemo(() => indexAirings(airings), [airings])
}
