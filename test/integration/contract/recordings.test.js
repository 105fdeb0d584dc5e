import { randomUUID } from 'node:crypto'

import { waitUntil } from '#test/helpers/wait-until.js'
import { describeEachServer, waitForActiveRecording } from './servers.js'

describeEachServer((server) => {
  async function findRecording (predicate) {
    return (await server.client.listRecordings()).find(predicate)
  }

  const findRecordingById = (recordingId) => findRecording(({ id }) => id === recordingId)
  const findUnwatchedRecording = () =>
    findRecording(({ status, isWatched }) => status === 'complete' && !isWatched)

  test('lists recordings newest first', async () => {
    const starts = (await server.client.listRecordings()).map(({ start }) => start)

    expect(starts.length).toBeGreaterThan(1)
    expect(starts).toEqual([...starts].sort().reverse())
  })

  test('lists only the recordings that ended after endedAfter', async () => {
    const recordings = await server.client.listRecordings()
    const endedAfter = recordings[2].stop

    const recentRecordings = await server.client.listRecordings({ endedAfter })

    expect(recentRecordings.map(({ id }) => id))
      .toEqual(recordings.filter(({ stop }) => stop > endedAfter).map(({ id }) => id))
  })

  test('adds the description to a listed recording', async () => {
    const listed = await findUnwatchedRecording()

    const { description, ...fields } = await server.client.getRecording({ recordingId: listed.id })

    expect(fields).toEqual(listed)
    expect(description).toEqual(expect.any(String))
  })

  test('rejects an unknown recordingId with not_found', async () => {
    await expect(server.client.getRecording({ recordingId: randomUUID() }))
      .rejects.toMatchObject({ code: 'not_found' })
  })

  test.each([
    { lastPositionSec: 15 },
    { isWatched: true, lastPositionSec: 0 }
  ])('stores the changes %j', async (changes) => {
    const { id: recordingId } = await findUnwatchedRecording()

    const updated = await server.client.updateRecording({ recordingId, changes })

    expect(updated).toMatchObject(changes)
    expect(await server.client.getRecording({ recordingId })).toEqual(updated)
  })

  test('marks a recording unwatched', async () => {
    const { id: recordingId } = await findRecording(({ isWatched }) => isWatched)

    await server.client.updateRecording({ recordingId, changes: { isWatched: false } })

    expect(await findRecordingById(recordingId)).toMatchObject({ isWatched: false })
  })

  test('deletes a recording', async () => {
    const { id: recordingId } = await findUnwatchedRecording()

    await server.client.deleteRecording({ recordingId, alsoDeleteFile: true })

    expect(await findRecordingById(recordingId)).toBeUndefined()
  })

  test('treats the delete of an unknown recording as done', async () => {
    expect(await server.client.deleteRecording({ recordingId: randomUUID() })).toBeNull()
  })

  test('omits an active recording from the ended ones', async () => {
    const { recordingId } = await waitForActiveRecording(server.client)

    expect(await findRecordingById(recordingId)).toBeUndefined()
  })

  test('gives an active recording its planned stop', async () => {
    const { recordingId, stop } = await waitForActiveRecording(server.client)

    expect(await server.client.getRecording({ recordingId }))
      .toMatchObject({ status: 'recording', stop })
  })

  test('refuses to delete an active recording', async () => {
    const { recordingId } = await waitForActiveRecording(server.client)

    await expect(server.client.deleteRecording({ recordingId, alsoDeleteFile: true }))
      .rejects.toMatchObject({ code: 'recording_active' })
  })

  test('keeps a stopped recording as partial', async () => {
    const { recordingId } = await waitForActiveRecording(server.client)

    await server.client.stopRecording({ recordingId })

    expect(await waitUntil(() => findRecordingById(recordingId)))
      .toMatchObject({ status: 'partial', failureReason: expect.any(String) })
  })

  test('treats the stop of an unknown recording as done', async () => {
    expect(await server.client.stopRecording({ recordingId: randomUUID() })).toBeNull()
  })
})
