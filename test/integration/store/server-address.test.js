import { ApiError } from '#app/api/api-error.js'
import { selectConnectionStatus } from '#app/store/connection.js'
import { readPassword } from '#app/store/passwords.js'
import { listRecordings } from '#app/store/recordings.js'
import { callActiveServer } from '#app/store/server-api.js'
import { saveServer, selectServers } from '#app/store/servers.js'
import { saveShareMapping, selectShareMappings } from '#app/store/share-mappings.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { buildRecording } from '#test/helpers/api-factories.js'
import { mockRecordingClient } from '#test/helpers/mock-recording-client.js'
import { createTestStore, runQuery } from '#test/helpers/store.js'

const SERVER = { name: 'Home', kind: 'aircheck', host: '127.0.0.1', port: 49943, password: 'abc' }

let client
let deviceAdapters
let store
let serverId

beforeEach(async () => {
  client = mockRecordingClient({ listRecordings: () => [buildRecording()] })
  deviceAdapters = createStandInAdapters()
  store = await createTestStore(deviceAdapters)
  serverId = await store.dispatch(saveServer(SERVER))
  await runQuery(store, listRecordings)
})

const editServer = (changes) => store.dispatch(saveServer({ ...SERVER, id: serverId, ...changes }))

test('a changed name keeps the loaded data', async () => {
  await editServer({ name: 'Attic' })

  expect(listRecordings.select()(store.getState()).data).toHaveLength(1)
})

describe('a changed address', () => {
  test('leaves one active server', async () => {
    await editServer({ port: 8000 })

    expect(selectServers(store.getState())).toMatchObject([{ port: 8000, isActive: true }])
  })

  test('drops the loaded data of the previous address', async () => {
    await editServer({ port: 8000 })

    expect(listRecordings.select()(store.getState()).data).toBeUndefined()
  })

  test('deletes the saved data of the previous address', async () => {
    await editServer({ port: 8000 })

    expect(await deviceAdapters.keyValueStorage.getAllKeys()).toEqual(['settings'])
  })

  test('ignores a late timeout of the previous address', async () => {
    let rejectPing
    client.pingServer.mockReturnValue(new Promise((resolve, reject) => { rejectPing = reject }))
    const ping = store.dispatch(callActiveServer(() => client.pingServer()))
    await editServer({ port: 8000 })

    rejectPing(new ApiError({ code: 'unreachable', message: 'Server not reachable' }))
    await Promise.allSettled([ping])

    expect(selectConnectionStatus(store.getState())).toBe('online')
  })

  test('keeps the share mappings', async () => {
    const mapping = { uncPrefix: String.raw`\\nas\tv`, replaceWith: 'smb://nas/tv' }
    await store.dispatch(saveShareMapping({ serverId, ...mapping }))

    await editServer({ port: 8000 })

    expect(selectShareMappings(store.getState())).toMatchObject([mapping])
  })

  test('keeps the password', async () => {
    const newServerId = await editServer({ port: 8000 })

    expect(await store.dispatch(readPassword(newServerId))).toBe('abc')
  })
})
