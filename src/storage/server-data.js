import { listKeys } from './versioned-values.js'

/** Returns the storage key of a value that belongs to one recording server. */
export function getServerKey (serverId, name) {
  return `servers/${serverId}/${name}`
}

/** Deletes every value whose key comes from `getServerKey` with `serverId`. */
export async function deleteServerData (keyValueStorage, serverId) {
  const keys = await listKeys(keyValueStorage, getServerKey(serverId, ''))
  await keyValueStorage.removeMany(keys)
}
