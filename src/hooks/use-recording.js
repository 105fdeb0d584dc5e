import { useMemo } from 'react'

import { getRecording, listRecordings } from '#app/store/recordings.js'
import { usePollingInterval } from './use-polling-interval.js'
import { useServerQuery } from './use-server-query.js'

const POLL_INTERVAL_MS = 30_000

/** Queries one recording. Its list entry shows at once, and offline; it lacks the description. */
export function useRecording (recordingId) {
  const query = useServerQuery(getRecording, { recordingId }, {
    refetchOnMountOrArgChange: true,
    pollingInterval: usePollingInterval(POLL_INTERVAL_MS)
  })
  const { data: recordings } = useServerQuery(listRecordings, undefined, {
    refetchOnMountOrArgChange: false
  })

  const data = useMemo(() => {
    const listedRecording = recordings?.find(({ id }) => id === recordingId)
    return listedRecording ? { ...query.data, ...listedRecording } : query.data
  }, [query.data, recordings, recordingId])

  return { ...query, data }
}
