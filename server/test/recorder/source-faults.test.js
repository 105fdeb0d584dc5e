import assert from 'node:assert/strict'
import { readdir, readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { addMinutes, addSeconds } from 'date-fns'

import { insertChannel } from '#test/helpers/guide-factories.js'
import { getClip } from '#test/helpers/media-clips.js'
import {
  finishProgram, recordTenMinutes, scheduleProgram, startRecorderServer, startRecording,
  waitForActiveState, waitForGrowth
} from '#test/helpers/recorder.js'
import { startSourceServer } from '#test/helpers/source-server.js'
import { hasWholePackets, isAscending, probeFile } from '#test/helpers/transport-stream.js'
import { waitUntil } from '#test/helpers/wait-until.js'

/** Records a program whose source is unavailable from second 600 to second 620. */
async function recordWithInterruption (testContext) {
  const { source, server, program, filePath } = await recordTenMinutes(testContext)
  source.status = 503
  source.closeConnections()
  await waitForActiveState(server, 'failed')
  server.setClock(addSeconds(program.start, 620))
  // An ffmpeg that was spawned before the clock changed must fail too.
  const requestCount = source.requests.length
  await waitUntil(() => source.requests.length > requestCount)
  source.status = 200
  await waitForActiveState(server, 'recording')
  await waitForGrowth(filePath)
  return { recording: await finishProgram(server, program), filePath }
}

test('the 20 s for which a source was closed are reported as missing', async (t) => {
  const { recording } = await recordWithInterruption(t)

  assert.equal(recording.status, 'partial')
  assert.equal(recording.failureReason, 'The channel’s stream was interrupted (20 s missing).')
})

test('a source that closes and returns continues the same seekable file', async (t) => {
  const { recording, filePath } = await recordWithInterruption(t)

  assert.equal(recording.filePath, filePath)
  assert.ok(hasWholePackets(await readFile(filePath)))
  const { durationSec, videoTimesSec } = await probeFile(filePath)
  assert.ok(durationSec > 620 && durationSec < 680, `durationSec is ${durationSec}`)
  assert.ok(isAscending(videoTimesSec))
})

test('a source that answers 200 and sends nothing is retried, then fails', async (t) => {
  const source = await startSourceServer(t, (request, response) => response.flushHeaders())
  const server = await startRecorderServer(t, { timeouts: { sourceTimeoutMs: 2000 } })
  const channel = await insertChannel(server.database, { streamUrl: source.streamUrl })
  const program = await scheduleProgram(server, { channel })
  await waitUntil(() => source.requests.length >= 2)

  const recording = await finishProgram(server, program)

  assert.equal(recording.status, 'failed')
  assert.equal(recording.failureReason, 'The channel sent no video.')
  assert.deepEqual(server.services.tunerPool.listTuners(), [])
  await server.api.delete(`/recordings/${recording.id}?alsoDeleteFile=true`).expect(204)
})

test('a source that stalls without closing is reconnected', async (t) => {
  const clip = await getClip()
  const source = await startSourceServer(t, (request, response) => {
    response.write(clip.subarray(0, clip.length / 10))
  })
  const server = await startRecorderServer(t, { timeouts: { sourceTimeoutMs: 2000 } })
  await startRecording(server, { source })
  const stalledRequest = source.requests.at(-1)

  await waitUntil(() => source.requests.at(-1) !== stalledRequest)

  assert.ok(stalledRequest.response.destroyed)
})

test('a source that never returns leaves a partial recording with its real length', async (t) => {
  const { source, server, program } = await recordTenMinutes(t)

  source.status = 503
  source.closeConnections()
  await waitForActiveState(server, 'failed')
  const recording = await finishProgram(server, program)

  assert.equal(recording.failureReason, 'The channel’s stream was interrupted (20 min missing).')
  assert.deepEqual(new Date(recording.stop), addMinutes(program.start, 10))
})

test('a recording without video leaves no file and offers nothing to play', async (t) => {
  const server = await startRecorderServer(t)
  const channel = await insertChannel(server.database, { streamUrl: 'http://127.0.0.1:1/' })
  const program = await scheduleProgram(server, { channel })
  await waitForActiveState(server, 'failed')

  const { filePath, httpUrl } = await finishProgram(server, program)

  assert.deepEqual({ filePath, httpUrl }, { filePath: '', httpUrl: null })
  assert.deepEqual(await readdir(server.config.recordingsDirectory), [])
})
