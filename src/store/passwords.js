/** Resolves with the password of the server or media center with `id`, or '' without one. */
export function readPassword (id) {
  return async (dispatch, getState, { deviceAdapters }) =>
    (await deviceAdapters.secureStorage.getPassword(id)) ?? ''
}

/** Stores the password of the server or media center with `id`. An empty one is deleted. */
export function writePassword (id, password) {
  return (dispatch, getState, { deviceAdapters: { secureStorage } }) =>
    password ? secureStorage.setPassword(id, password) : secureStorage.deletePassword(id)
}
