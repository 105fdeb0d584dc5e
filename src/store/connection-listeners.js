import { isAnyOf } from '@reduxjs/toolkit'
import { differenceInSeconds } from 'date-fns'

import {
  connectionReset, requestFailed, requestSucceeded, selectConnectionStatus
} from './connection.js'
import { countUsage } from './preferences.js'
import { refetchServerData, serverApi } from './server-api.js'
import {
  hasActiveServerChanged, markServerReached, selectActiveServer, selectActiveServerId, serverSaved
} from './servers.js'

const LAST_OK_PRECISION_SEC = 60

/** Keeps the cached server data consistent with the active server and its connection. */
export function listenForConnectionChanges (startListening) {
  // The reset also discards the responses of requests that are still in flight.
  startListening({
    predicate: hasActiveServerChanged,
    effect: (action, { dispatch }) => {
      dispatch(serverApi.util.resetApiState())
      dispatch(connectionReset())
    }
  })

  startListening({
    actionCreator: serverSaved,
    effect: ({ payload: serverId }, { dispatch, getState }) => {
      if (serverId !== selectActiveServerId(getState())) return
      dispatch(connectionReset())
      dispatch(refetchServerData())
    }
  })

  startListening({
    matcher: isAnyOf(requestSucceeded, requestFailed),
    effect: (action, { dispatch, getState, getOriginalState }) => {
      const isOnline = (state) => selectConnectionStatus(state) === 'online'
      if (isOnline(getState()) && !isOnline(getOriginalState())) dispatch(refetchServerData())
    }
  })

  startListening({
    actionCreator: requestSucceeded,
    effect: async (action, { dispatch, getState }) => {
      const { id, lastOkAt } = selectActiveServer(getState())
      if (!lastOkAt || differenceInSeconds(new Date(), lastOkAt) >= LAST_OK_PRECISION_SEC) {
        await dispatch(markServerReached(id))
      }
    }
  })

  startListening({
    actionCreator: requestFailed,
    effect: (action, { dispatch }) => dispatch(countUsage('failedRequests'))
  })
}
