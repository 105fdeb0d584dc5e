/** Creates an in-memory store with the interface of AsyncStorage. */
export function createMemoryStorage () {
  const valuesByKey = new Map()
  const getValue = (key) => valuesByKey.get(key) ?? null

  return {
    getItem: async (key) => getValue(key),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, getValue(key)])),
    getAllKeys: async () => [...valuesByKey.keys()],
    async setItem (key, value) {
      valuesByKey.set(key, value)
    },
    async setMany (entries) {
      for (const [key, value] of Object.entries(entries)) valuesByKey.set(key, value)
    },
    async removeItem (key) {
      valuesByKey.delete(key)
    },
    async removeMany (keys) {
      for (const key of keys) valuesByKey.delete(key)
    }
  }
}
