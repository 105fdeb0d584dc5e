import { ApiError } from '#app/api/api-error.js'
import { readPassword } from './passwords.js'

/**
 * Resolves with the client of a saved server or media center. The client is cached, because it
 * can hold state and because each password read goes to the Android Keystore.
 * @param {{ id: string }} config A `ServerConfig` or a `MediaCenterHost`.
 * @param {Function} createClient Receives `config` with its password.
 */
export function getClient (config, createClient) {
  return async (dispatch, getState, { clientsById }) => {
    if (!clientsById.has(config.id)) {
      const password = await dispatch(readPassword(config.id)).catch(throwUnreadablePassword)
      // A concurrent call may have created the client during the read.
      const client = clientsById.get(config.id) ?? createClient({ ...config, password })
      clientsById.set(config.id, client)
    }
    return clientsById.get(config.id)
  }
}

/** Drops the cached client of the server or media center with `id`. */
export function evictClient (id) {
  return (dispatch, getState, { clientsById }) => clientsById.delete(id)
}

function throwUnreadablePassword () {
  const message = 'The saved password cannot be read. Enter it again in Settings.'
  throw new ApiError({ code: 'unauthorized', message })
}
