import assert from 'node:assert/strict'
import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { addMinutes } from 'date-fns'

import { startDatabaseProxy } from '#test/helpers/database-proxy.js'
import { insertChannel } from '#test/helpers/guide-factories.js'
import {
  finishProgram, scheduleProgram, startRecorderServer, startRecording, waitForEnd, waitForGrowth
} from '#test/helpers/recorder.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { countContinuityErrors, hasWholePackets } from '#test/helpers/transport-stream.js'
import { waitUntil } from '#test/helpers/wait-until.js'

async function startProxiedServer (testContext) {
  const server = await startRecorderServer(testContext)
  const proxy = await startDatabaseProxy(server.config.databaseUrl)
  testContext.after(proxy.stop)
  await server.restart({ databaseUrl: proxy.databaseUrl })
  return { server, proxy }
}

async function findVideoFile (directory) {
  const relativePaths = await readdir(directory, { recursive: true })
  const relativePath = relativePaths.find((candidate) => candidate.endsWith('.ts'))
  return relativePath && path.join(directory, relativePath)
}

test('a recording continues while PostgreSQL is unreachable and the API gives 503', async (t) => {
  const source = await startStreamSource(t)
  const { server, proxy } = await startProxiedServer(t)
  const { program, recording: { filePath } } = await startRecording(server, { source })

  proxy.beginOutage()
  await server.api.get('/active-recordings').expect(503)
  await waitForGrowth(filePath)
  proxy.endOutage()

  await server.api.get('/active-recordings').expect(200)
  assert.equal((await finishProgram(server, program)).status, 'complete')
  assert.equal(countContinuityErrors(await readFile(filePath)), 0)
})

test('a program that starts and ends during an outage is recorded and then listed', async (t) => {
  const source = await startStreamSource(t)
  const { server, proxy } = await startProxiedServer(t)
  const channel = await insertChannel(server.database, { streamUrl: source.streamUrl })
  const program = await scheduleProgram(server, { channel, start: addMinutes(new Date(), 10) })
  // Unlike a replan, a start waits until the recorder has loaded the planned channels.
  await server.restart()

  proxy.beginOutage()
  server.setClock(program.start)
  await waitForGrowth(await waitUntil(() => findVideoFile(server.config.recordingsDirectory)))
  server.setClock(program.stop)
  await waitUntil(() => source.countConnections() === 0)
  proxy.endOutage()

  const recording = await waitForEnd(server, program)
  assert.equal(recording.status, 'complete')
  assert.ok(hasWholePackets(await readFile(recording.filePath)))
})

test('a replan does not cancel a running recording whose row is not stored yet', async (t) => {
  const { streamUrl } = await startStreamSource(t)
  const server = await startRecorderServer(t, { config: { tunerCount: 1 } })
  const { database } = server
  const channel = await insertChannel(database, { streamUrl })
  await database.query('ALTER TABLE recordings ADD CONSTRAINT reject_rows CHECK (false)')
  const program = await scheduleProgram(server, { channel })
  const filePath = await waitUntil(() => findVideoFile(server.config.recordingsDirectory))
  await waitForGrowth(filePath)
  server.setClock(addMinutes(program.start, 10))

  const otherChannel = await insertChannel(database)
  await scheduleProgram(server, { channel: otherChannel, start: addMinutes(program.start, 20) })
  await waitForGrowth(filePath)
  await database.query('ALTER TABLE recordings DROP CONSTRAINT reject_rows')

  assert.equal((await finishProgram(server, program)).status, 'complete')
})

test('a shutdown during an outage finishes and leaves the recording resumable', async (t) => {
  const source = await startStreamSource(t)
  const { server, proxy } = await startProxiedServer(t)
  const { program, recording } = await startRecording(server, { source })

  proxy.beginOutage()
  await server.services.recorder.stop()
  proxy.endOutage()
  await server.restart()

  await waitForGrowth(recording.filePath)
  assert.equal((await finishProgram(server, program)).id, recording.id)
})
