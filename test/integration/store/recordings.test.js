import { listRecordings, updateRecording } from '#app/store/recordings.js'
import { serverApi } from '#app/store/server-api.js'
import { buildRecording } from '#test/helpers/api-factories.js'
import { mockRecordingClient } from '#test/helpers/mock-recording-client.js'
import { addStubServer, createTestStore, runQuery } from '#test/helpers/store.js'

const recording = buildRecording({ id: '1', lastPositionSec: 0 })
const changes = { lastPositionSec: 600 }
const changedRecording = { ...recording, ...changes }

let client
let store

beforeEach(async () => {
  client = mockRecordingClient({
    listRecordings: () => [recording],
    updateRecording: () => changedRecording
  })
  store = await createTestStore()
  await addStubServer(store)
  await runQuery(store, listRecordings)
})

const savePosition = () => store.dispatch(updateRecording.initiate({ recordingId: '1', changes }))
const waitForQueries = () => Promise.all(store.dispatch(serverApi.util.getRunningQueriesThunk()))

test('a saved position reaches the list without a refetch', async () => {
  await savePosition()
  await waitForQueries()

  expect(listRecordings.select()(store.getState()).data).toEqual([changedRecording])
})

test('a list response that predates a saved position does not undo it', async () => {
  let resolveList
  client.listRecordings
    .mockReturnValueOnce(new Promise((resolve) => { resolveList = resolve }))
    .mockResolvedValue([changedRecording])
  const earlierRequest = runQuery(store, listRecordings)
  await savePosition()

  resolveList([recording])
  await earlierRequest
  await waitForQueries()

  expect(listRecordings.select()(store.getState()).data).toEqual([changedRecording])
})
