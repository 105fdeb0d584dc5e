import { listChannels } from '#app/store/channels.js'
import { selectConnectionStatus } from '#app/store/connection.js'
import { listRecordings, updateRecording } from '#app/store/recordings.js'
import { buildRecording } from '#test/helpers/api-factories.js'
import { addStubServer, createTestStore, runQuery } from '#test/helpers/store.js'
import { waitUntil } from '#test/helpers/wait-until.js'

let store
let router
let isReachable

beforeEach(async () => {
  store = await createTestStore()
  router = (await addStubServer(store)).router
  isReachable = true
  router.use((request, response, next) => (isReachable ? next() : request.socket.destroy()))
})

async function dropConnection () {
  isReachable = false
  await runQuery(store, listRecordings)
}

test('is offline after a network failure', async () => {
  await dropConnection()

  expect(selectConnectionStatus(store.getState())).toBe('offline')
})

test.each([
  [401, 'unauthorized'],
  [500, 'online']
])('after HTTP %i the connection status is %s', async (httpStatus, expected) => {
  router.get('/recordings', (request, response) => response.sendStatus(httpStatus))

  await runQuery(store, listRecordings)

  expect(selectConnectionStatus(store.getState())).toBe(expected)
})

test('refuses a write while offline', async () => {
  router.patch('/recordings/1', (request, response) => response.json(buildRecording()))
  await dropConnection()
  isReachable = true

  const args = { recordingId: '1', changes: { isWatched: true } }
  const { error } = await store.dispatch(updateRecording.initiate(args))

  expect(error.message).toBe('Changes are off until the server can be reached')
})

test.each([200, 503])('refetches a failed query once another gets HTTP %i', async (httpStatus) => {
  router.get('/channels', (request, response) => response.status(httpStatus).json([]))
  router.get('/recordings', (request, response) => response.json([buildRecording()]))
  await dropConnection()
  isReachable = true

  await runQuery(store, listChannels)

  expect(await waitUntil(() => listRecordings.select()(store.getState()).data)).toHaveLength(1)
})
