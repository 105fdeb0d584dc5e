import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { mkdir, readdir, rm, symlink } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { addMinutes } from 'date-fns'

import { getJson } from '#test/helpers/api.js'
import { startRecorderServer } from '#test/helpers/recorder.js'
import { insertRecording } from '#test/helpers/recording-factories.js'

async function listRecordingIds (server, query) {
  const recordings = await getJson(server, '/recordings', query)
  return recordings.map(({ id }) => id)
}

test('lists the ended recordings, newest first', async (t) => {
  const server = await startRecorderServer(t)
  const older = await insertRecording(server, { start: new Date('2027-01-01T20:00Z') })
  const newer = await insertRecording(server, { start: new Date('2027-01-02T20:00Z') })
  await insertRecording(server, { status: 'recording' })

  assert.deepEqual(await listRecordingIds(server), [newer.id, older.id])
})

test('endedAfter selects by the time at which the outcome was stored', async (t) => {
  const server = await startRecorderServer(t)
  const endedAfter = addMinutes(new Date(), 1)
  await insertRecording(server)
  server.setClock(addMinutes(endedAfter, 1))
  const lateRecording = await insertRecording(server, { start: new Date('2020-01-01T20:00Z') })

  const recordingIds = await listRecordingIds(server, { endedAfter: endedAfter.toISOString() })

  assert.deepEqual(recordingIds, [lateRecording.id])
})

test('filePath is a UNC path when the share path is configured', async (t) => {
  const config = { recordingsUncPath: String.raw`\\nas\tv` }
  const server = await startRecorderServer(t, { config })

  const recording = await insertRecording(server, { relativePath: 'News/News #1.ts' })

  assert.equal(recording.filePath, String.raw`\\nas\tv\News\News #1.ts`)
})

test('an update changes only the fields that it names', async (t) => {
  const server = await startRecorderServer(t)
  const { id } = await insertRecording(server)
  await server.api.patch(`/recordings/${id}`).send({ lastPositionSec: 90 }).expect(200)

  const { body } = await server.api.patch(`/recordings/${id}`).send({ isWatched: true }).expect(200)

  assert.equal(body.lastPositionSec, 90)
  assert.equal(body.isWatched, true)
})

test('an unknown recording gives 404', async (t) => {
  const { api } = await startRecorderServer(t)

  await api.get('/recordings/unknown').expect(404)
  await api.patch('/recordings/unknown').send({ isWatched: true }).expect(404)
  await api.delete('/recordings/unknown').expect(404)
})

test('an ended recording can be neither stopped nor extended', async (t) => {
  const server = await startRecorderServer(t)
  const { id } = await insertRecording(server)

  await server.api.delete(`/active-recordings/${id}`).expect(404)
  await server.api.patch(`/active-recordings/${id}`).send({ stop: new Date() }).expect(404)
})

for (const query of ['', '?alsoDeleteFile=false']) {
  test(`deleting with the query "${query}" keeps the file`, async (t) => {
    const server = await startRecorderServer(t)
    const { id, filePath } = await insertRecording(server)

    await server.api.delete(`/recordings/${id}${query}`).expect(204)

    assert.deepEqual(await listRecordingIds(server), [])
    assert.ok(existsSync(filePath))
  })
}

test('alsoDeleteFile removes the video, the thumbnail and the empty directory', async (t) => {
  const server = await startRecorderServer(t)
  const { id } = await insertRecording(server)

  await server.api.delete(`/recordings/${id}?alsoDeleteFile=true`).expect(204)

  assert.deepEqual(await listRecordingIds(server), [])
  assert.deepEqual(await readdir(server.config.recordingsDirectory), [])
})

test('alsoDeleteFile keeps the other recordings of the title', async (t) => {
  const server = await startRecorderServer(t)
  const { id } = await insertRecording(server, { relativePath: 'News/1.ts' })
  const { filePath } = await insertRecording(server, { relativePath: 'News/2.ts' })

  await server.api.delete(`/recordings/${id}?alsoDeleteFile=true`).expect(204)

  assert.deepEqual(await readdir(path.dirname(filePath)), ['2-thumb.jpg', '2.ts'])
})

test('alsoDeleteFile keeps a later recording that has taken the same path', async (t) => {
  const server = await startRecorderServer(t)
  const relativePath = 'News/1.ts'
  const { id, start } = await insertRecording(server, { relativePath })
  const { filePath } = await insertRecording(server, { relativePath, start: addMinutes(start, 5) })

  await server.api.delete(`/recordings/${id}?alsoDeleteFile=true`).expect(204)

  assert.ok(existsSync(filePath))
})

test('deletes a recording whose directory is already gone', async (t) => {
  const server = await startRecorderServer(t)
  const { id, filePath } = await insertRecording(server)
  await rm(path.dirname(filePath), { recursive: true })

  await server.api.delete(`/recordings/${id}?alsoDeleteFile=true`).expect(204)

  assert.deepEqual(await listRecordingIds(server), [])
})

for (const relativePath of ['../recordings-other/a.ts', 'link/a.ts']) {
  test(`refuses to delete ${relativePath}, which is outside the directory`, async (t) => {
    const server = await startRecorderServer(t)
    const { recordingsDirectory } = server.config
    await mkdir(`${recordingsDirectory}-other`)
    await symlink(`${recordingsDirectory}-other`, path.join(recordingsDirectory, 'link'))
    const { id } = await insertRecording(server, { relativePath })

    await server.api.delete(`/recordings/${id}?alsoDeleteFile=true`).expect(500)

    assert.ok(existsSync(`${recordingsDirectory}-other/a.ts`))
    assert.deepEqual(await listRecordingIds(server), [id])
  })
}
