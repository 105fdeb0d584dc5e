import { NativeModules } from 'react-native'

import { readSavedResponse, writeSavedResponse } from '#app/storage/saved-responses.js'
import { deleteServerData } from '#app/storage/server-data.js'

jest.unmock('@react-native-async-storage/async-storage')

const valuesByKey = new Map()

NativeModules.RNAsyncStorage = {
  getKeys: async () => [...valuesByKey.keys()],
  getValues: async (databaseName, keys) =>
    keys.map((key) => ({ key, value: valuesByKey.get(key) ?? null })),
  setValues: async (databaseName, entries) =>
    entries.forEach(({ key, value }) => valuesByKey.set(key, value)),
  removeValues: async (databaseName, keys) => keys.forEach((key) => valuesByKey.delete(key))
}

// The library looks up its native module when it loads.
const { keyValueStorage } = require('#app/native/key-value-storage.js')

const RESPONSE_ID = { serverId: 'server-1', cacheKey: 'listChannels' }

beforeEach(() => valuesByKey.clear())

test('resolves with null for an absent key', async () => {
  expect(await keyValueStorage.getItem('settings')).toBeNull()
})

test('reads back a response that spans several keys', async () => {
  await writeSavedResponse(keyValueStorage, { ...RESPONSE_ID, data: [{ id: 'channel-1' }] })

  expect(await readSavedResponse(keyValueStorage, RESPONSE_ID)).toEqual([{ id: 'channel-1' }])
})

test('deletes the keys of a server', async () => {
  await keyValueStorage.setItem('settings', '{}')
  await writeSavedResponse(keyValueStorage, { ...RESPONSE_ID, data: [{ id: 'channel-1' }] })

  await deleteServerData(keyValueStorage, 'server-1')

  expect([...valuesByKey.keys()]).toEqual(['settings'])
})
