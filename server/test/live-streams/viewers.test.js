import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { openPlayer, setUpChannel, tuneChannel } from '#test/helpers/live-streams.js'
import { getClip } from '#test/helpers/media-clips.js'
import {
  finishProgram, setUpRecording, startRecorderServer, startRecording, waitForGrowth,
  waitForRecording
} from '#test/helpers/recorder.js'
import { startSourceServer } from '#test/helpers/source-server.js'
import { countContinuityErrors, hasWholePackets } from '#test/helpers/transport-stream.js'
import { waitUntil } from '#test/helpers/wait-until.js'

test('a viewer who joins a recorded channel and releases twice leaves it recording', async (t) => {
  const { source, server, channel, program, recording } = await setUpRecording(t)
  const stream = await tuneChannel(server, channel)
  const player = await openPlayer(server, stream.httpUrl)
  await player.waitForBytes(10_000)

  await server.api.delete(`/live-streams/${stream.id}`).expect(204)
  await server.api.delete(`/live-streams/${stream.id}`).expect(204)

  await player.waitForClose()
  await waitForGrowth(recording.filePath)
  assert.ok(hasWholePackets(player.getBytes()))
  assert.equal((await finishProgram(server, program)).status, 'complete')
  assert.equal(source.requests.length, 1)
})

test('a viewer who stops reading is disconnected, and the recording loses nothing', async (t) => {
  const clip = await getClip()
  // More than the backlog limit of 64 MiB plus the socket buffers.
  const burst = Buffer.alloc(90_000_000, clip)
  const source = await startSourceServer(t, (request, response) => response.write(clip))
  const server = await startRecorderServer(t, { timeouts: { liveIdleTimeoutMs: 600_000 } })
  const { channel, program } = await startRecording(server, { source })
  const player = await openPlayer(server, (await tuneChannel(server, channel)).httpUrl)

  player.response.pause()
  source.requests[0].response.write(burst)
  await waitForRecording(server, program, ({ fileSizeBytes }) => fileSizeBytes > burst.length)
  player.response.resume()

  await player.waitForClose()
  assert.ok(player.getBytes().length < burst.length / 2)
  const recording = await finishProgram(server, program)
  assert.equal(countContinuityErrors(await readFile(recording.filePath)), 0)
})

test('a viewer stays connected while the source reconnects', async (t) => {
  const { source, server, channel } = await setUpChannel(t)
  const player = await openPlayer(server, (await tuneChannel(server, channel)).httpUrl)
  await player.waitForBytes(1)

  source.closeConnections()
  await waitUntil(() => source.requests.length === 2)

  await player.waitForBytes(player.getBytes().length + 50_000)
  assert.equal(player.response.closed, false)
  player.response.destroy()
})

test('answers HEAD with the headers of an unseekable video', async (t) => {
  const { server, channel } = await setUpChannel(t)
  const { httpUrl } = await tuneChannel(server, channel)

  const { status, headers } = await fetch(server.origin + httpUrl, { method: 'HEAD' })

  assert.equal(status, 200)
  assert.equal(headers.get('Content-Type'), 'video/mp2t')
  assert.equal(headers.get('Accept-Ranges'), 'none')
  assert.equal(headers.get('Content-Length'), null)
})
