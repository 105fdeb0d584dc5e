import { createApi } from '@reduxjs/toolkit/query/react'

import { serializeError } from '#app/api/api-error.js'
import { createRecordingClient } from '#app/api/recording-client.js'
import { getClient } from './clients.js'
import { requestFailed, requestSucceeded, selectIsOffline } from './connection.js'
import { selectActiveServer, selectActiveServerId } from './servers.js'

const STALE_AFTER_SEC = 30

const OFFLINE_ERROR = serializeError({
  code: 'unreachable',
  message: 'Changes are off until the server can be reached'
})

const TAG_TYPES = [
  'ActiveRecordings', 'Channels', 'Programs', 'Recordings', 'Schedules', 'Status', 'Upcoming'
]

/**
 * Calls the client of the active server and records whether the server answered.
 * @param {(client: object) => Promise<unknown>} callClient
 */
export function callActiveServer (callClient) {
  return async (dispatch, getState) => {
    const server = selectActiveServer(getState())
    const isStillActive = () => selectActiveServerId(getState()) === server.id
    try {
      const client = await dispatch(getClient(server, createRecordingClient))
      const result = await callClient(client)
      if (isStillActive()) dispatch(requestSucceeded())
      return result
    } catch (error) {
      if (isStillActive()) dispatch(requestFailed(error.code))
      throw error
    }
  }
}

async function runQuery (callClient, { dispatch, getState, type }) {
  if (type === 'mutation' && selectIsOffline(getState())) return { error: OFFLINE_ERROR }
  try {
    return { data: (await dispatch(callActiveServer(callClient))) ?? null }
  } catch (error) {
    return { error: serializeError(error) }
  }
}

/**
 * The data of the active server. Each resource injects its endpoints from its own file; an
 * endpoint's `query` returns a function that receives the recording client.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: runQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: STALE_AFTER_SEC,
  endpoints: () => ({})
})

/** Refetches the queries in use and drops the others. */
export function refetchServerData () {
  return serverApi.util.invalidateTags(TAG_TYPES)
}
