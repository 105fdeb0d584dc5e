import assert from 'node:assert/strict'
import { appendFile, readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { listFfmpegProcessIds } from '#test/helpers/processes.js'
import {
  finishProgram, startRecorderServer, startRecording, waitForGrowth
} from '#test/helpers/recorder.js'
import { startServerProcess } from '#test/helpers/server-process.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { createTestEnvironment } from '#test/helpers/test-server.js'
import { hasWholePackets, isAscending, probeFile } from '#test/helpers/transport-stream.js'
import { waitUntil } from '#test/helpers/wait-until.js'

/** Runs src/main.js. `server.start()` runs it again with the same data. */
async function startRestartableProcess (testContext) {
  const { variables, database, remove } = await createTestEnvironment()
  const server = { database, start }

  async function start () {
    Object.assign(server, await startServerProcess(variables))
  }

  await start()
  testContext.after(async () => {
    await server.stop()
    await remove()
  })
  return server
}

for (const signal of ['SIGKILL', 'SIGTERM']) {
  test(`after ${signal}, no ffmpeg is left and the next start resumes the file`, async (t) => {
    const source = await startStreamSource(t)
    const server = await startRestartableProcess(t)
    const { recording: { id, filePath } } = await startRecording(server, { source })
    await waitForGrowth(filePath)
    assert.equal((await listFfmpegProcessIds(source.origin)).length, 1)

    await server.stop(signal)
    await waitUntil(async () => (await listFfmpegProcessIds(source.origin)).length === 0)
    const earlierBytes = await readFile(filePath)
    await server.start()
    await waitForGrowth(filePath)
    await server.api.delete(`/active-recordings/${id}`).expect(204)

    const bytes = await readFile(filePath)
    assert.ok(bytes.subarray(0, earlierBytes.length).equals(earlierBytes))
    assert.ok(isAscending((await probeFile(filePath)).videoTimesSec))
    assert.equal((await server.api.get('/recordings')).body.length, 1)
  })
}

test('resuming removes the incomplete packet that a crash left', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const { program, recording: { filePath } } = await startRecording(server, { source })
  await server.services.recorder.stop()
  await appendFile(filePath, Buffer.alloc(100))

  await server.restart()
  await waitForGrowth(filePath)
  await finishProgram(server, program)

  assert.ok(hasWholePackets(await readFile(filePath)))
})
