import { splitIntoChunks } from '#app/utils/collections.js'
import { listKeys } from './versioned-values.js'

// SQLite before Android 12 accepts at most 999 parameters in a statement.
const KEYS_PER_DELETION = 500

/** Returns the storage key of a value that belongs to one recording server. */
export function getServerKey (serverId, name) {
  return `servers/${serverId}/${name}`
}

/** Deletes every value whose key comes from `getServerKey` with `serverId`. */
export async function deleteServerData (keyValueStorage, serverId) {
  const keys = await listKeys(keyValueStorage, getServerKey(serverId, ''))
  for (const chunk of splitIntoChunks(keys, KEYS_PER_DELETION)) {
    await keyValueStorage.removeMany(chunk)
  }
}
