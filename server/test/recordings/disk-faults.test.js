import assert from 'node:assert/strict'
import { open, readFile, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { addMinutes } from 'date-fns'

import { createCapture } from '#server/recordings/capture.js'
import { insertChannel } from '#test/helpers/guide-factories.js'
import {
  finishProgram, scheduleProgram, startRecorderServer, startRecording, waitForEnd
} from '#test/helpers/recorder.js'
import { buildRecording } from '#test/helpers/recording-factories.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { hasWholePackets } from '#test/helpers/transport-stream.js'
import { waitUntil } from '#test/helpers/wait-until.js'

const MEBIBYTE = 1024 * 1024

// A small file system would give a real ENOSPC, but mounting one requires root.
async function simulateFullDisk (testContext) {
  const fileHandle = await open(import.meta.filename)
  await fileHandle.close()
  const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })
  for (const method of ['write', 'writev']) {
    testContext.mock.method(Object.getPrototypeOf(fileHandle), method, () => Promise.reject(error))
  }
}

test('a full disk ends the recording, keeps its file and frees the tuner', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const { program } = await startRecording(server, { source })
  server.setClock(addMinutes(program.start, 10))

  await simulateFullDisk(t)
  const recording = await waitForEnd(server, program)

  assert.equal(recording.status, 'partial')
  assert.equal(recording.failureReason, 'The recordings disk is full (20 min missing).')
  assert.ok(hasWholePackets(await readFile(recording.filePath)))
  assert.deepEqual((await server.api.get('/status').expect(200)).body.tuners, [])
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

test('a file that is deleted from the share while recording fails the recording', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const { program, recording: { filePath } } = await startRecording(server, { source })

  await rm(filePath)
  const recording = await finishProgram(server, program)

  assert.equal(recording.status, 'failed')
  assert.equal(recording.failureReason, 'The file or its folder was removed while recording.')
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
  const capture = createCapture({ recording, tunerPool, onChange: () => {} })
  capture.tuneChannel({})
  const packets = Buffer.alloc(MEBIBYTE)

  for (let index = 0; index < 500; index++) sendPackets(packets)
  assert.ok(recording.fileSizeBytes < 100 * MEBIBYTE)

  capture.output.resume()
  await waitUntil(() => capture.output.writableLength === 0)
  sendPackets(packets)
  assert.equal(recording.gaps.at(-1).reason, 'The recordings disk was too slow')
})
