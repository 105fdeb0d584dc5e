import assert from 'node:assert/strict'
import childProcess from 'node:child_process'
import { EventEmitter } from 'node:events'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'

import { receiveChannel } from '#server/tuners/receive-channel.js'
import { SOURCE_FAILURES } from '#server/tuners/source-failures.js'
import { getJson } from '#test/helpers/api.js'
import { insertChannel } from '#test/helpers/guide-factories.js'
import { startHlsSource } from '#test/helpers/hls-source.js'
import { buildPlaylist } from '#test/helpers/imports.js'
import { tuneChannel, waitForStreamState } from '#test/helpers/live-streams.js'
import { getClip } from '#test/helpers/media-clips.js'
import { createSystemError, mockBuiltinFunction } from '#test/helpers/mock-builtin.js'
import {
  finishProgram, scheduleProgram, startRecorderServer, waitForActiveState, waitForVideo
} from '#test/helpers/recorder.js'
import { startSourceServer } from '#test/helpers/source-server.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { waitUntil } from '#test/helpers/wait-until.js'

async function importChannel (server, streamUrl) {
  await writeFile(server.config.playlistUrl, buildPlaylist([{ name: 'One', url: streamUrl }]))
  await server.services.importer.runImport()
  const [channel] = await getJson(server, '/channels')
  return channel
}

async function receiveUntilFailure (channel) {
  let byteCount = 0
  const { reason } = await receiveChannel({
    channel: { requestHeaders: {}, ...channel },
    tunedAt: new Date(),
    timeoutMs: 60_000,
    signal: new AbortController().signal,
    onPackets: (packets) => { byteCount += packets.length }
  })
  return { reason, byteCount }
}

test('sends the header suffix of a playlist URL as a request header', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const channel = await importChannel(server, `${source.origin}/a.ts|User-Agent=Test/1`)

  await tuneChannel(server, channel)

  const request = await waitUntil(() => source.requests[0])
  assert.equal(request.url, '/a.ts')
  assert.equal(request.headers['user-agent'], 'Test/1')
})

test('sends the request headers with every HLS playlist and segment', async (t) => {
  const source = await startHlsSource(t, { clip: await getClip() })
  const server = await startRecorderServer(t)
  const channel = await insertChannel(server.database, {
    streamUrl: source.masterPlaylistUrl,
    requestHeaders: { 'User-Agent': 'Test/1', Referer: 'http://tv.example/' }
  })

  await waitForStreamState(server, await tuneChannel(server, channel), 'live')

  const values = source.requests.map(({ headers }) => `${headers['user-agent']} ${headers.referer}`)
  assert.deepEqual(new Set(values), new Set(['Test/1 http://tv.example/']))
})

test('omits a request header that contains a line break', async (t) => {
  const source = await startSourceServer(t, (request, response) => response.end())

  await receiveUntilFailure({
    streamUrl: source.streamUrl,
    requestHeaders: { Referer: 'a\r\nX-Injected: 1', 'User-Agent': 'Test/1' }
  })

  const [{ headers }] = source.requests
  assert.equal(headers['user-agent'], 'Test/1')
  assert.equal(headers['x-injected'], undefined)
})

test('a running recording reconnects to the URL of a newer playlist', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const channel = await importChannel(server, 'http://127.0.0.1:1/expired.ts')
  const program = await scheduleProgram(server, { channel })
  await waitForActiveState(server, 'failed')

  await importChannel(server, `${source.origin}/renewed.ts`)

  await waitForVideo(server, program)
  assert.equal(source.requests[0].url, '/renewed.ts')
})

test('does not read a local file that an HLS playlist names', async (t) => {
  const server = await startRecorderServer(t)
  const filePath = path.join(server.config.recordingsDirectory, 'local.ts')
  await writeFile(filePath, await getClip())
  const source = await startSourceServer(t, (request, response) => {
    response.end(`#EXTM3U\n#EXT-X-TARGETDURATION:9\n#EXTINF:9,\nfile:${filePath}\n#EXT-X-ENDLIST\n`)
  })

  const result = await receiveUntilFailure({ streamUrl: `${source.origin}/index.m3u8` })

  assert.deepEqual(result, { reason: SOURCE_FAILURES.unreadable, byteCount: 0 })
})

test('keeps the provider URL out of the log and the failure reason', async (t) => {
  const source = await startSourceServer(t, (request, response) => response.writeHead(403).end())
  const server = await startRecorderServer(t)
  const streamUrl = `${source.origin}/live/hunter2/1.m3u8?token=hunter2`
  const channel = await insertChannel(server.database, { streamUrl })
  const program = await scheduleProgram(server, { channel })
  await waitForActiveState(server, 'failed')

  const recording = await finishProgram(server, program)

  assert.equal(recording.failureReason, 'The tuner or provider refused access to the channel.')
  assert.match(server.logLines.join(''), /Source failed/)
  assert.doesNotMatch(server.logLines.join(''), /hunter2/)
})

test('keeps the host name of the provider out of the log', async (t) => {
  const server = await startRecorderServer(t)
  // A label of more than 63 characters fails to resolve without a DNS query.
  const streamUrl = `rtmp://${'hunter2'.repeat(10)}.invalid/live/1`
  const channel = await insertChannel(server.database, { streamUrl })

  await waitForStreamState(server, await tuneChannel(server, channel), 'failed')

  assert.match(server.logLines.join(''), /could not be reached/)
  assert.doesNotMatch(server.logLines.join(''), /hunter2/)
})

for (const [status, body, failure] of [
  [401, '', 'denied'],
  [404, '', 'notFound'],
  [503, '', 'unavailable'],
  [200, '<html>Subscription expired</html>', 'unreadable']
]) {
  test(`reports a response with status ${status} and body "${body}" as ${failure}`, async (t) => {
    const source = await startSourceServer(t, (request, response) => {
      response.writeHead(status).end(body)
    })

    const { reason } = await receiveUntilFailure({ streamUrl: source.streamUrl })

    assert.equal(reason, SOURCE_FAILURES[failure])
  })
}

for (const protocol of ['http', 'rtsp', 'rtmp']) {
  test(`reports a closed ${protocol} port as unreachable`, async () => {
    const { reason } = await receiveUntilFailure({ streamUrl: `${protocol}://127.0.0.1:1/live/1` })

    assert.equal(reason, SOURCE_FAILURES.unreachable)
  })
}

test('reports that ffmpeg is not installed', async (t) => {
  const { PATH } = process.env
  t.after(() => Object.assign(process.env, { PATH }))
  process.env.PATH = import.meta.dirname

  const { reason } = await receiveUntilFailure({ streamUrl: 'http://127.0.0.1:1/' })

  assert.equal(reason, SOURCE_FAILURES.ffmpegUnavailable)
})

test('reports that ffmpeg cannot be spawned when no file descriptor is free', async (t) => {
  // After EMFILE, the child process has neither a pid nor a stdout.
  mockBuiltinFunction(t, childProcess, 'spawn').mockImplementation(() => {
    const ffmpeg = new EventEmitter()
    process.nextTick(() => ffmpeg.emit('error', createSystemError('EMFILE')))
    return ffmpeg
  })

  const { reason } = await receiveUntilFailure({ streamUrl: 'http://127.0.0.1:1/' })

  assert.equal(reason, SOURCE_FAILURES.ffmpegUnavailable)
})
