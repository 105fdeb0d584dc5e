import { createSlice } from '@reduxjs/toolkit'

/** What the latest request revealed about the active server. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { status: 'online' },
  reducers: {
    connectionReset: (state) => {
      state.status = 'online'
    },
    requestSucceeded: (state) => {
      state.status = 'online'
    },
    requestFailed: (state, { payload: errorCode }) => {
      state.status = getStatusAfterError(errorCode)
    }
  },
  selectors: {
    /** @returns {'online' | 'offline' | 'unauthorized'} */
    selectConnectionStatus: (state) => state.status,
    selectIsOffline: (state) => state.status === 'offline'
  }
})

export const { connectionReset, requestSucceeded, requestFailed } = connectionSlice.actions
export const { selectConnectionStatus, selectIsOffline } = connectionSlice.selectors

/** Returns true for an error that the connection banner reports. */
export function isConnectionError (error) {
  return getStatusAfterError(error.code) !== 'online'
}

function getStatusAfterError (errorCode) {
  if (errorCode === 'unreachable') return 'offline'
  if (errorCode === 'unauthorized' || errorCode === 'too_many_requests') return 'unauthorized'
  return 'online'
}
