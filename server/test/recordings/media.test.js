import assert from 'node:assert/strict'
import { readFile, rm } from 'node:fs/promises'
import { test } from 'node:test'

import { insertChannel } from '#test/helpers/guide-factories.js'
import { openPlayer, tuneChannel } from '#test/helpers/live-streams.js'
import { encodeClip } from '#test/helpers/media-clips.js'
import {
  finishProgram, setUpRecording, startRecorderServer, startRecording, waitForGrowth,
  waitForRecording
} from '#test/helpers/recorder.js'
import { insertRecording } from '#test/helpers/recording-factories.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { probeFile } from '#test/helpers/transport-stream.js'

test('serves a recording without a login, whatever its file name contains', async (t) => {
  const server = await startRecorderServer(t)
  const { httpUrl } =
    await insertRecording(server, { relativePath: 'Ünï 日本/100% #1.ts', content: 'video' })

  const response = await fetch(server.origin + httpUrl)

  assert.equal(response.headers.get('Content-Type'), 'video/mp2t')
  assert.equal(await response.text(), 'video')
})

test('answers HEAD with the length of a seekable file', async (t) => {
  const server = await startRecorderServer(t)
  const { httpUrl } = await insertRecording(server, { content: '0123456789' })

  const { headers } = await fetch(server.origin + httpUrl, { method: 'HEAD' })

  assert.equal(headers.get('Content-Length'), '10')
  assert.equal(headers.get('Accept-Ranges'), 'bytes')
})

for (const [range, status, contentRange, body] of [
  ['bytes=2-4', 206, 'bytes 2-4/10', '234'],
  ['bytes=10-', 416, 'bytes */10', '']
]) {
  test(`answers Range: ${range} with ${status}`, async (t) => {
    const server = await startRecorderServer(t)
    const { httpUrl } = await insertRecording(server, { content: '0123456789' })

    const response = await fetch(server.origin + httpUrl, { headers: { Range: range } })

    assert.equal(response.status, status)
    assert.equal(response.headers.get('Content-Range'), contentRange)
    assert.equal(await response.text(), body)
  })
}

test('a file that was removed from the share gives 404', async (t) => {
  const server = await startRecorderServer(t)
  const { httpUrl, filePath } = await insertRecording(server)
  await rm(filePath)

  const response = await fetch(server.origin + httpUrl)

  assert.equal(response.status, 404)
  assert.equal((await response.json()).detail, 'The file is no longer in the recordings folder.')
})

test('a video token opens only its own recording', async (t) => {
  const server = await startRecorderServer(t)
  const firstRecording = await insertRecording(server, { content: 'first' })
  const secondRecording = await insertRecording(server, { content: 'second' })
  await server.api.delete(`/recordings/${firstRecording.id}`).expect(204)

  assert.equal((await fetch(server.origin + firstRecording.httpUrl)).status, 404)
  assert.equal(await (await fetch(server.origin + secondRecording.httpUrl)).text(), 'second')
})

test('a media URL accepts neither the token of another kind of resource nor an id', async (t) => {
  const { streamUrl } = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const recording = await insertRecording(server)
  const stream = await tuneChannel(server, await insertChannel(server.database, { streamUrl }))
  const mediaUrls = [recording.httpUrl, recording.thumbnailUrl, stream.httpUrl]
  const tokens = mediaUrls.map((mediaUrl) => mediaUrl.split('/').at(-2))

  for (const [index, mediaUrl] of mediaUrls.entries()) {
    for (const candidate of [...tokens, recording.id, stream.id]) {
      const url = server.origin + mediaUrl.replace(tokens[index], candidate)
      const { status, body } = await fetch(url)
      await body.cancel()
      assert.equal(status, candidate === tokens[index] ? 200 : 404, url)
    }
  }
})

test('an active recording plays from its start and follows the file to its end', async (t) => {
  const { server, program, recording: { httpUrl, filePath } } = await setUpRecording(t)

  const player = await openPlayer(server, httpUrl)
  await waitForGrowth(filePath)
  await finishProgram(server, program)
  await player.waitForClose()

  assert.equal(player.response.headers['transfer-encoding'], 'chunked')
  assert.ok(player.getBytes().equals(await readFile(filePath)))
})

test('answers HEAD for an active recording without a length', async (t) => {
  const { server, recording } = await setUpRecording(t)

  const { status, headers } = await fetch(server.origin + recording.httpUrl, { method: 'HEAD' })

  assert.equal(status, 200)
  assert.equal(headers.get('Content-Length'), null)
})

test('an ended recording gets a thumbnail in its display aspect ratio', async (t) => {
  const source = await startStreamSource(t, { clip: await encodeClip(['-aspect', '4:3']) })
  const server = await startRecorderServer(t)
  const { program } = await startRecording(server, { source, title: '100%d -i' })

  await finishProgram(server, program)

  const recording = await waitForRecording(server, program, ({ thumbnailUrl }) => thumbnailUrl)
  const { videoSize } = await probeFile(server.origin + recording.thumbnailUrl)
  assert.equal(videoSize, '640x480')
})
