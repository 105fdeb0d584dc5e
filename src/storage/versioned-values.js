const FORMAT_VERSION = 1

/** Serializes `value` together with the storage format version. */
export function serializeValue (value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value })
}

/** Parses the output of `serializeValue`. Throws on invalid JSON or another format version. */
export function parseValue (text) {
  const { formatVersion, value } = JSON.parse(text)
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Unsupported formatVersion ${formatVersion}: expected ${FORMAT_VERSION}`)
  }
  return value
}

/** Resolves with the value stored under `key`, or null when the key is absent. */
export async function readValue (keyValueStorage, key) {
  const text = await keyValueStorage.getItem(key)
  return text === null ? null : parseValue(text)
}

export function writeValue (keyValueStorage, key, value) {
  return keyValueStorage.setItem(key, serializeValue(value))
}

/** Resolves with the stored keys that start with `prefix`. */
export async function listKeys (keyValueStorage, prefix) {
  const keys = await keyValueStorage.getAllKeys()
  return keys.filter((key) => key.startsWith(prefix))
}
