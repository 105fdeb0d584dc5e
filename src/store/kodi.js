import { createSlice } from '@reduxjs/toolkit'
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react'

import { mediaCentersEdited, selectMediaCenters } from './media-centers.js'

const DISCONNECTED_STATE = { status: null, error: null, retryAtMs: null }

/**
 * The media center that the remote controls. `connectionId` increases with each new connection,
 * which restarts the poll and makes the responses of the previous connection obsolete.
 */
export const kodiSlice = createSlice({
  name: 'kodi',
  initialState: { ...DISCONNECTED_STATE, selectedId: null, connectionId: 0 },
  reducers: {
    connectMediaCenter: (state, { payload: selectedId }) =>
      ({ ...restartConnection(state), selectedId }),
    statusReceived: (state, { payload: status }) => {
      Object.assign(state, DISCONNECTED_STATE, { status })
    },
    pollFailed: (state, { payload: { error, retryAtMs } }) => {
      Object.assign(state, DISCONNECTED_STATE, { error, retryAtMs })
    }
  },
  extraReducers: (builder) => builder.addCase(mediaCentersEdited, restartConnection),
  selectors: {
    selectKodiConnectionId: (state) => state.connectionId,
    selectKodiStatus: (state) => state.status,
    selectIsKodiConnected: (state) => state.status !== null,
    selectKodiPlayer: (state) => state.status?.player ?? null,
    selectHasKodiPlayer: (state) => Boolean(state.status?.player),
    selectKodiError: (state) => state.error,
    selectKodiRetryAtMs: (state) => state.retryAtMs
  }
})

export const { connectMediaCenter, pollFailed } = kodiSlice.actions
export const {
  selectKodiConnectionId,
  selectKodiStatus,
  selectIsKodiConnected,
  selectKodiPlayer,
  selectHasKodiPlayer,
  selectKodiError,
  selectKodiRetryAtMs
} = kodiSlice.selectors

/** Selects the media center that was picked or cast to since launch, or else the default one. */
export function selectCurrentMediaCenter (state) {
  const mediaCenters = selectMediaCenters(state)
  return mediaCenters.find(({ id }) => id === state.kodi.selectedId) ??
    mediaCenters.find(({ isDefault }) => isDefault)
}

/** Stores `status`. Its unchanged parts keep their identity; an equal status dispatches nothing. */
export function storeKodiStatus (status) {
  return (dispatch, getState) => {
    const previousStatus = selectKodiStatus(getState())
    const nextStatus = copyWithStructuralSharing(previousStatus, status)
    if (nextStatus !== previousStatus) dispatch(kodiSlice.actions.statusReceived(nextStatus))
  }
}

function restartConnection (state) {
  return { ...state, ...DISCONNECTED_STATE, connectionId: state.connectionId + 1 }
}
