import { readSavedResponse } from '#app/storage/saved-responses.js'
import { getRecording, listRecordings } from '#app/store/recordings.js'
import { activateServer, deleteServer } from '#app/store/servers.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { buildRecording } from '#test/helpers/api-factories.js'
import { addStubServer, createTestStore, runQuery } from '#test/helpers/store.js'

let deviceAdapters
let store
let server

beforeEach(async () => {
  deviceAdapters = createStandInAdapters()
  store = await createTestStore(deviceAdapters)
  server = await addStubServer(store)
})

function readSavedRecordings (serverId) {
  const responseId = { serverId, cacheKey: 'listRecordings(undefined)' }
  return readSavedResponse(deviceAdapters.keyValueStorage, responseId)
}

describe('with a loaded list of recordings', () => {
  const recording = buildRecording({ id: '1' })
  let serverRecordings

  beforeEach(async () => {
    serverRecordings = [recording]
    server.router.get('/recordings', (request, response) => response.json(serverRecordings))
    await runQuery(store, listRecordings)
  })

  test('saves the list under its server', async () => {
    expect(await readSavedRecordings(server.serverId)).toEqual([recording])
  })

  test('one refresh removes a recording that was deleted on the server', async () => {
    serverRecordings = []

    await runQuery(store, listRecordings)

    expect(await readSavedRecordings(server.serverId)).toEqual([])
  })

  test('a 404 for one recording removes it from the saved list', async () => {
    server.router.get('/recordings/1', (request, response) => {
      response.status(404).type('application/problem+json').json({ code: 'not_found' })
    })

    await runQuery(store, getRecording, { recordingId: '1' })

    expect(await readSavedRecordings(server.serverId)).toEqual([])
  })

  test('deleting the server deletes the saved list', async () => {
    await store.dispatch(deleteServer(server.serverId))

    expect(await readSavedRecordings(server.serverId)).toBeNull()
  })
})

describe('when the active server changes while a request is in flight', () => {
  let otherServer

  beforeEach(async () => {
    otherServer = await addStubServer(store)
    server.router.get('/recordings', async (request, response) => {
      await store.dispatch(activateServer(otherServer.serverId))
      response.json([buildRecording()])
    })
    await runQuery(store, listRecordings)
  })

  test('the response is not shown', () => {
    expect(listRecordings.select()(store.getState()).data).toBeUndefined()
  })

  test('the response is not saved under the other server', async () => {
    expect(await readSavedRecordings(otherServer.serverId)).toBeNull()
  })
})
