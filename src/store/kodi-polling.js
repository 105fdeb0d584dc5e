import { createAction } from '@reduxjs/toolkit'

import { serializeError } from '#app/api/api-error.js'
import { formatVersion } from '#app/api/kodi/version.js'
import { callKodi } from './kodi-commands.js'
import {
  pollFailed, selectCurrentMediaCenter, selectKodiConnectionId, storeKodiStatus
} from './kodi.js'
import { saveMediaCenterDetails } from './media-centers.js'

const POLL_INTERVAL_MS = 2000
const RETRY_INTERVAL_MS = 5000
const REFUSAL_CODES = ['unauthorized', 'unsupported_version']

export const pollingStopped = createAction('kodi/pollingStopped')

/**
 * Polls the current media center until it refuses, the connection is replaced or the returned
 * function is called.
 */
export function startKodiPolling () {
  return (dispatch, getState) => {
    const connectionId = selectKodiConnectionId(getState())
    let isStopped = false
    let timeoutId

    async function pollStatus () {
      const { status, error } = await dispatch(requestStatus())
      if (isStopped || selectKodiConnectionId(getState()) !== connectionId) return

      if (status) {
        dispatch(storeKodiStatus(status))
        dispatch(saveChangedVersion(formatVersion(status.version)))
        timeoutId = setTimeout(pollStatus, POLL_INTERVAL_MS)
      } else if (REFUSAL_CODES.includes(error.code)) {
        dispatch(pollFailed({ error, retryAtMs: null }))
      } else {
        dispatch(pollFailed({ error, retryAtMs: Date.now() + RETRY_INTERVAL_MS }))
        timeoutId = setTimeout(pollStatus, RETRY_INTERVAL_MS)
      }
    }

    pollStatus()
    return function stopPolling () {
      isStopped = true
      clearTimeout(timeoutId)
      dispatch(pollingStopped())
    }
  }
}

function requestStatus () {
  return async (dispatch) => {
    try {
      return { status: await dispatch(callKodi((client) => client.getStatus())) }
    } catch (error) {
      return { error: serializeError(error) }
    }
  }
}

function saveChangedVersion (apiVersion) {
  return async (dispatch, getState) => {
    const mediaCenter = selectCurrentMediaCenter(getState())
    if (mediaCenter.apiVersion !== apiVersion) {
      await dispatch(saveMediaCenterDetails(mediaCenter.id, { apiVersion }))
    }
  }
}
