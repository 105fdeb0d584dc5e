import { isAnyOf, isFulfilled } from '@reduxjs/toolkit'

import { readSavedResponse, writeSavedResponse } from '#app/storage/saved-responses.js'
import { serverApi } from './server-api.js'
import { selectActiveServerId } from './servers.js'

const UNSAVED_ENDPOINTS = ['getSavedResponse', 'pingServer', 'previewSchedule', 'searchPrograms']

const savedResponsesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getSavedResponse: build.query({
      async queryFn (cacheKey, { getState, extra: { deviceAdapters } }) {
        const responseId = { serverId: selectActiveServerId(getState()), cacheKey }
        return { data: await readSavedResponse(deviceAdapters.keyValueStorage, responseId) }
      },
      keepUnusedDataFor: 0
    })
  })
})

export const { useGetSavedResponseQuery } = savedResponsesApi

/** Writes the data of a query to the storage whenever a response or a patch changes it. */
export function listenForChangedResponses (startListening) {
  startListening({
    matcher: isAnyOf(isFulfilled, serverApi.internalActions.queryResultPatched),
    effect: async (action, { getState, getOriginalState, extra: { deviceAdapters } }) => {
      const cacheKey = action.meta?.arg?.queryCacheKey ?? action.payload?.queryCacheKey
      const query = getState().serverApi.queries[cacheKey]
      const previousQuery = getOriginalState().serverApi.queries[cacheKey]
      if (query?.data === previousQuery?.data) return
      if (UNSAVED_ENDPOINTS.includes(query.endpointName)) return

      await writeSavedResponse(deviceAdapters.keyValueStorage, {
        serverId: selectActiveServerId(getState()),
        cacheKey,
        data: query.data,
        // Queries with arguments (guide pages, details) would otherwise accumulate without limit.
        canExpire: query.originalArgs !== undefined
      })
    }
  })
}
