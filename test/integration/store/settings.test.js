import { countUsage, selectUsageCounts, updatePreferences } from '#app/store/preferences.js'
import {
  activateServer, deleteServer, selectActiveServerId, selectServers
} from '#app/store/servers.js'
import { saveShareMapping, selectShareMappings } from '#app/store/share-mappings.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { addStubServer, createTestStore } from '#test/helpers/store.js'

let deviceAdapters
let store

beforeEach(async () => {
  deviceAdapters = createStandInAdapters()
  store = await createTestStore(deviceAdapters)
})

test('a saved server is active after a restart', async () => {
  const { serverId } = await addStubServer(store)

  const restartedStore = await createTestStore(deviceAdapters)

  expect(selectActiveServerId(restartedStore.getState())).toBe(serverId)
})

test('a password goes only to the secure storage', async () => {
  const { serverId } = await addStubServer(store, { password: 'secret-value' })

  expect(await deviceAdapters.secureStorage.getPassword(serverId)).toBe('secret-value')
  expect(await deviceAdapters.keyValueStorage.getItem('settings')).not.toContain('secret-value')
})

test('activating a server deactivates the other', async () => {
  await addStubServer(store)
  const { serverId } = await addStubServer(store)

  await store.dispatch(activateServer(serverId))

  expect(selectServers(store.getState()).map(({ isActive }) => isActive)).toEqual([false, true])
})

test('deleting the active server activates the remaining one', async () => {
  const firstServer = await addStubServer(store)
  const secondServer = await addStubServer(store)

  await store.dispatch(deleteServer(firstServer.serverId))

  expect(selectActiveServerId(store.getState())).toBe(secondServer.serverId)
})

test('the share mappings of an inactive server do not apply', async () => {
  await addStubServer(store)
  const { serverId } = await addStubServer(store)

  await store.dispatch(saveShareMapping({ serverId, uncPrefix: '//a', replaceWith: 'smb://b' }))

  expect(selectShareMappings(store.getState())).toEqual([])
})

test('a failed write rejects and leaves the settings unchanged', async () => {
  jest.spyOn(deviceAdapters.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'))

  await expect(addStubServer(store)).rejects.toThrow('disk full')

  expect(selectServers(store.getState())).toEqual([])
})

test('usage is not counted by default', async () => {
  await store.dispatch(countUsage('plays'))

  expect(selectUsageCounts(store.getState()).plays).toBe(0)
})

test('usage is counted after the opt-in', async () => {
  await store.dispatch(updatePreferences({ analyticsOptIn: true }))

  await store.dispatch(countUsage('plays'))

  expect(selectUsageCounts(store.getState()).plays).toBe(1)
})

test('opting out deletes the usage counts', async () => {
  await store.dispatch(updatePreferences({ analyticsOptIn: true }))
  await store.dispatch(countUsage('plays'))

  await store.dispatch(updatePreferences({ analyticsOptIn: false }))

  expect(selectUsageCounts(store.getState()).plays).toBe(0)
})
