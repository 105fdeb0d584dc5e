import { deleteServerData, getServerKey } from '#app/storage/server-data.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'

test('deletes all keys of one server, also more than one statement can hold', async () => {
  const { keyValueStorage } = createStandInAdapters()
  const otherKey = getServerKey('other', 'value')
  const keys = Array.from({ length: 1200 }, (_, index) => getServerKey('home', index))
  for (const key of [...keys, otherKey]) await keyValueStorage.setItem(key, '{}')

  await deleteServerData(keyValueStorage, 'home')

  expect(await keyValueStorage.getAllKeys()).toEqual([otherKey])
})
