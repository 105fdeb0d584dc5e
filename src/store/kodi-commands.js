import { createKodiClient } from '#app/api/kodi/client.js'
import { getClient } from './clients.js'
import { selectCurrentMediaCenter, selectKodiConnectionId, storeKodiStatus } from './kodi.js'
import { showToast } from './toast.js'

/**
 * Calls the client of the current media center.
 * @param {(client: object) => Promise<unknown>} callClient
 */
export function callKodi (callClient) {
  return async (dispatch, getState) => {
    const mediaCenter = selectCurrentMediaCenter(getState())
    return callClient(await dispatch(getClient(mediaCenter, createKodiClient)))
  }
}

/**
 * Runs a command of the remote and stores the status that it resolves with, if any. A failure is
 * shown as a toast. Resolves with true on success.
 * @param {(client: object) => Promise<object | undefined>} callClient
 */
export function sendKodiCommand (callClient) {
  return async (dispatch, getState) => {
    const connectionId = selectKodiConnectionId(getState())
    try {
      const status = await dispatch(callKodi(callClient))
      const isSameConnection = selectKodiConnectionId(getState()) === connectionId
      if (status && isSameConnection) dispatch(storeKodiStatus(status))
      return true
    } catch (error) {
      dispatch(showToast(error.message))
      return false
    }
  }
}
