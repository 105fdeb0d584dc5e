import assert from 'node:assert/strict'
import fs, { open, readFile, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { createCapture } from '#server/recorder/capture.js'
import { getJson } from '#test/helpers/api.js'
import { insertChannel } from '#test/helpers/guide-factories.js'
import { createSystemError, mockBuiltinFunction } from '#test/helpers/mock-builtin.js'
import {
  finishProgram, recordTenMinutes, scheduleProgram, setUpRecording, startRecorderServer, waitForEnd,
  waitForGrowth, waitForRecording
} from '#test/helpers/recorder.js'
import { buildRecording } from '#test/helpers/recording-factories.js'
import { countContinuityErrors, hasWholePackets } from '#test/helpers/transport-stream.js'
import { waitUntil } from '#test/helpers/wait-until.js'

const MEBIBYTE = 1024 * 1024

// A small or disconnected file system would give real errors, but mounting one requires root.
async function mockWriteError (testContext, code) {
  const fileHandle = await open(import.meta.filename)
  await fileHandle.close()
  const rejectWrite = () => Promise.reject(createSystemError(code))
  return testContext.mock.method(Object.getPrototypeOf(fileHandle), 'appendFile', rejectWrite).mock
}

/** Makes the next call of a function of `node:fs/promises` reject with `code`. */
function mockNextFileError (testContext, { functionName, code }) {
  mockBuiltinFunction(testContext, fs, functionName)
    .mockImplementationOnce(() => Promise.reject(createSystemError(code)))
}

/** Waits until the server has received a few more seconds of the test clip. */
async function waitForPackets (server, program) {
  const { fileSizeBytes: initialSize } = await waitForRecording(server, program)
  await waitForRecording(server, program, ({ fileSizeBytes }) =>
    fileSizeBytes > initialSize + 200_000
  )
}

test('a full disk ends the recording, keeps its file and frees the tuner', async (t) => {
  const { server, program } = await recordTenMinutes(t)

  await mockWriteError(t, 'ENOSPC')
  const recording = await waitForEnd(server, program)

  assert.equal(recording.status, 'partial')
  assert.equal(recording.failureReason, 'The recordings disk is full (20 min missing).')
  assert.equal(recording.isTruncated, true)
  assert.ok(hasWholePackets(await readFile(recording.filePath)))
  assert.deepEqual((await getJson(server, '/status')).tuners, [])
})

test('a disk that fails for a few seconds loses no packet', async (t) => {
  const { server, program, filePath } = await recordTenMinutes(t)

  const writeMock = await mockWriteError(t, 'EIO')
  await waitForPackets(server, program)
  writeMock.restore()
  await waitForGrowth(filePath)

  assert.equal((await finishProgram(server, program)).status, 'complete')
  assert.equal(countContinuityErrors(await readFile(filePath)), 0)
})

test('buffered video that never reaches the disk is reported as missing', async (t) => {
  const { server, program } = await recordTenMinutes(t)

  await mockWriteError(t, 'EIO')
  await waitForPackets(server, program)
  const { failureReason } = await finishProgram(server, program)

  assert.equal(failureReason, 'The server could not write to the recordings disk (20 min missing).')
})

test('a file whose size cannot be read at its end is not deleted as empty', async (t) => {
  const { server, program, filePath } = await recordTenMinutes(t)

  mockNextFileError(t, { functionName: 'stat', code: 'EIO' })
  const { status } = await finishProgram(server, program)

  assert.equal(status, 'complete')
  assert.ok(hasWholePackets(await readFile(filePath)))
})

test('a recording whose disk is unmounted at its end keeps the path of its file', async (t) => {
  const { server, program } = await recordTenMinutes(t)
  const { recordingsDirectory } = server.config

  await rename(recordingsDirectory, `${recordingsDirectory}-unmounted`)
  const { httpUrl } = await finishProgram(server, program)
  await rename(`${recordingsDirectory}-unmounted`, recordingsDirectory)

  assert.equal((await fetch(server.origin + httpUrl, { method: 'HEAD' })).status, 200)
})

test('a file that is deleted during a restart is reported as missing', async (t) => {
  const { server, program, filePath } = await recordTenMinutes(t)
  await server.services.recorder.stop()

  await rm(filePath)
  await server.restart()
  await waitForPackets(server, program)

  const { failureReason } = await finishProgram(server, program)
  assert.match(failureReason, /^The file or its folder was removed.*\(10 min missing\)\.$/)
})

test('a file that cannot be created fails the recording at once', async (t) => {
  const server = await startRecorderServer(t)
  await writeFile(path.join(server.config.recordingsDirectory, 'Late Film'), 'not a directory')
  const channel = await insertChannel(server.database)

  const program = await scheduleProgram(server, { channel, title: 'Late Film' })
  const recording = await waitForEnd(server, program)

  assert.equal(recording.status, 'failed')
  assert.equal(recording.failureReason, 'The server could not write to the recordings disk.')
})

test('a read-only disk is reported as a missing permission', async (t) => {
  const server = await startRecorderServer(t)
  const channel = await insertChannel(server.database)
  mockNextFileError(t, { functionName: 'mkdir', code: 'EROFS' })

  const { failureReason } = await waitForEnd(server, await scheduleProgram(server, { channel }))

  assert.equal(failureReason, 'The server is not allowed to write to the recordings folder.')
})

test('a file that is deleted from the share while recording fails the recording', async (t) => {
  const { server, program, recording: { filePath } } = await setUpRecording(t)

  await rm(filePath)
  const recording = await finishProgram(server, program)

  assert.equal(recording.status, 'failed')
  assert.match(recording.failureReason, /^The file or its folder was removed/)
})

test('a stalled disk causes a gap instead of unbounded buffering', async () => {
  const recording = buildRecording({ fileSizeBytes: 0 })
  let sendPackets
  const tunerPool = {
    acquireTuner ({ consumer }) {
      sendPackets = consumer.onPackets
      return { tunedAt: new Date() }
    }
  }
  const capture = createCapture({ recording, tunerPool, timeouts: {}, onChange: () => {} })
  capture.tuneChannel({})
  const packets = Buffer.alloc(MEBIBYTE)

  for (let index = 0; index < 500; index++) sendPackets(packets)
  assert.ok(recording.fileSizeBytes < 100 * MEBIBYTE)

  capture.output.resume()
  await waitUntil(() => capture.output.writableLength === 0)
  sendPackets(packets)
  assert.equal(recording.gaps.at(-1).reason, 'The recordings disk was too slow or not reachable')
})
