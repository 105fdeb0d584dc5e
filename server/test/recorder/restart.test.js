import assert from 'node:assert/strict'
import { appendFile, readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { getJson } from '#test/helpers/api.js'
import { insertChannel, insertProgram } from '#test/helpers/guide-factories.js'
import { listFfmpegProcessIds } from '#test/helpers/processes.js'
import {
  finishProgram, setUpRecording, waitForGrowth, waitForVideo
} from '#test/helpers/recorder.js'
import { insertOnceSchedule } from '#test/helpers/schedule-factories.js'
import { startServerProcess } from '#test/helpers/server-process.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { createTestEnvironment } from '#test/helpers/test-server.js'
import { hasWholePackets, isAscending, probeFile } from '#test/helpers/transport-stream.js'
import { waitUntil } from '#test/helpers/wait-until.js'

/** Runs src/main.js until it records a program. `server.start()` runs it with the same data. */
async function startRecordingProcess (testContext) {
  const source = await startStreamSource(testContext)
  const { variables, database, remove } = await createTestEnvironment()
  const channel = await insertChannel(database, { streamUrl: source.streamUrl })
  const program = await insertProgram(database, { channelId: channel.id, start: new Date() })
  await insertOnceSchedule(database, program)
  const server = { database, start }

  async function start () {
    Object.assign(server, await startServerProcess(variables))
  }

  await start()
  testContext.after(async () => {
    await server.stop()
    await remove()
  })
  const recording = await waitForVideo(server, program)
  await waitForGrowth(recording.filePath)
  return { source, server, recording }
}

for (const signal of ['SIGKILL', 'SIGTERM']) {
  test(`no ffmpeg is left after ${signal}`, async (t) => {
    const { source, server } = await startRecordingProcess(t)
    assert.equal((await listFfmpegProcessIds(source.origin)).length, 1)

    await server.stop(signal)

    await waitUntil(async () => (await listFfmpegProcessIds(source.origin)).length === 0)
  })

  test(`the next start after ${signal} resumes the file`, async (t) => {
    const { server, recording: { id, filePath } } = await startRecordingProcess(t)
    await server.stop(signal)
    const earlierBytes = await readFile(filePath)

    await server.start()
    await waitForGrowth(filePath)
    await server.api.delete(`/active-recordings/${id}`).expect(204)

    const bytes = await readFile(filePath)
    assert.ok(bytes.subarray(0, earlierBytes.length).equals(earlierBytes))
    assert.ok(isAscending((await probeFile(filePath)).videoTimesSec))
    assert.equal((await getJson(server, '/recordings')).length, 1)
  })
}

test('resuming removes the incomplete packet that a crash left', async (t) => {
  const { server, program, recording: { filePath } } = await setUpRecording(t)
  await server.services.recorder.stop()
  await appendFile(filePath, Buffer.alloc(100))

  await server.restart()
  await waitForGrowth(filePath)
  await finishProgram(server, program)

  assert.ok(hasWholePackets(await readFile(filePath)))
})
