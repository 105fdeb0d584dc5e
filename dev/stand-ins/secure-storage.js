/** Stands in for the Android Keystore. `storage` holds the passwords unencrypted. */
export function createSecureStorage (storage) {
  const getKey = (id) => `passwords/${id}`

  return {
    getPassword: (id) => storage.getItem(getKey(id)),
    setPassword: (id, password) => storage.setItem(getKey(id), password),
    deletePassword: (id) => storage.removeItem(getKey(id))
  }
}
