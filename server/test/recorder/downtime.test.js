import assert from 'node:assert/strict'
import { utimes } from 'node:fs/promises'
import { test } from 'node:test'

import { addHours, addMinutes, addSeconds } from 'date-fns'

import { getJson } from '#test/helpers/api.js'
import { insertChannel } from '#test/helpers/guide-factories.js'
import {
  finishProgram, scheduleProgram, setUpRecording, startRecorderServer, startRecording, waitForEnd,
  waitForGrowth, waitForVideo
} from '#test/helpers/recorder.js'
import { startStreamSource } from '#test/helpers/stream-source.js'

/** Stops the recorder at `time`. The file system does not follow the frozen clock by itself. */
async function suspendRecording (server, { filePath, time }) {
  server.setClock(time)
  await server.services.recorder.stop()
  await utimes(filePath, time, time)
}

test('the time for which the server was down is reported as missing', async (t) => {
  const { server, program, recording: { filePath } } = await setUpRecording(t)
  await suspendRecording(server, { filePath, time: addMinutes(program.start, 5) })

  server.setClock(addMinutes(program.start, 12))
  await server.restart()
  await waitForGrowth(filePath)
  const recording = await finishProgram(server, program)

  assert.equal(recording.status, 'partial')
  assert.equal(recording.failureReason, 'The server was not running (7 min missing).')
})

test('a recording whose program ended while the server was down ends without tuning', async (t) => {
  const { source, server, program, recording: { filePath } } = await setUpRecording(t)
  await suspendRecording(server, { filePath, time: addMinutes(program.start, 5) })

  server.setClock(addMinutes(program.stop, 60))
  await server.restart()
  const recording = await waitForEnd(server, program)

  assert.equal(recording.failureReason, 'The server was not running (25 min missing).')
  assert.deepEqual(new Date(recording.stop), addMinutes(program.start, 5))
  assert.equal(source.requests.length, 1)
})

test('a program that began while the server was down blames the downtime', async (t) => {
  const { streamUrl } = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const channel = await insertChannel(server.database, { streamUrl })
  const program = await scheduleProgram(server, { channel, start: addHours(new Date(), 1) })
  await server.services.recorder.stop()

  server.setClock(addMinutes(program.start, 4))
  await server.restart()
  await waitForVideo(server, program)

  const recording = await finishProgram(server, program)
  assert.equal(recording.failureReason, 'The server was not running (4 min missing).')
})

test('a program that aired while the server was down is listed once, as failed', async (t) => {
  const server = await startRecorderServer(t)
  const channel = await insertChannel(server.database)
  const program = await scheduleProgram(server, { channel, start: addHours(new Date(), 1) })
  await server.services.recorder.stop()

  server.setClock(addHours(program.stop, 8))
  await server.restart()
  await server.restart()

  const recordings = await getJson(server, '/recordings')
  assert.deepEqual(
    recordings.map(({ start, status, failureReason }) => [new Date(start), status, failureReason]),
    [[program.start, 'failed', 'The server was not running.']]
  )
})

test('the time for which the machine slept is reported as missing', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t, { timeouts: { clockJumpThresholdMs: 30_000 } })
  const { program, recording: { filePath } } =
    await startRecording(server, { source, stop: addSeconds(new Date(), 620) })

  server.setClock(addMinutes(program.start, 10))
  await waitForGrowth(filePath)

  const recording = await finishProgram(server, program)
  assert.equal(recording.failureReason, 'The server was not running (10 min missing).')
})
