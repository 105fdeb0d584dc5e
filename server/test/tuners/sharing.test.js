import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { addMinutes } from 'date-fns'

import { getJson } from '#test/helpers/api.js'
import { insertChannel } from '#test/helpers/guide-factories.js'
import { tuneChannel, waitForStreamState } from '#test/helpers/live-streams.js'
import { getClip } from '#test/helpers/media-clips.js'
import {
  finishProgram, scheduleProgram, startRecorderServer, startRecording, waitForEnd, waitForVideo
} from '#test/helpers/recorder.js'
import { startSourceServer } from '#test/helpers/source-server.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { countContinuityErrors, hasWholePackets } from '#test/helpers/transport-stream.js'

const PADDING = { preMin: 2, postMin: 5 }

function summarizeRecording ({ status, start, stop }) {
  return { status, start: new Date(start), stop: new Date(stop) }
}

test('one connection gives consecutive programs of one channel their full padding', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t, { config: { tunerCount: 1 } })
  const now = new Date()
  const { channel, program: firstProgram } =
    await startRecording(server, { source, start: addMinutes(now, 2), schedule: PADDING })
  const secondProgram = await scheduleProgram(server, {
    channel, title: 'Late Film', start: firstProgram.stop, schedule: PADDING
  })

  server.setClock(addMinutes(now, 30))
  await waitForVideo(server, secondProgram)
  server.setClock(addMinutes(now, 37))
  const firstRecording = await waitForEnd(server, firstProgram)
  server.setClock(addMinutes(now, 67))
  const secondRecording = await waitForEnd(server, secondProgram)

  assert.deepEqual([firstRecording, secondRecording].map(summarizeRecording), [
    { status: 'complete', start: now, stop: addMinutes(now, 37) },
    { status: 'complete', start: addMinutes(now, 30), stop: addMinutes(now, 67) }
  ])
  assert.equal(source.requests.length, 1)
})

test('one tuner drops the padding between consecutive programs of two channels', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t, { config: { tunerCount: 1 } })
  const now = new Date()
  const { program: firstProgram } =
    await startRecording(server, { source, start: addMinutes(now, 2), schedule: PADDING })
  const channel = await insertChannel(server.database, { streamUrl: source.streamUrl })
  const secondProgram = await scheduleProgram(server, {
    channel, title: 'Late Film', start: firstProgram.stop, schedule: PADDING
  })

  const firstRecording = await finishProgram(server, firstProgram)
  await waitForVideo(server, secondProgram)
  server.setClock(addMinutes(now, 67))
  const secondRecording = await waitForEnd(server, secondProgram)

  assert.deepEqual([firstRecording, secondRecording].map(summarizeRecording), [
    { status: 'complete', start: now, stop: addMinutes(now, 32) },
    { status: 'complete', start: addMinutes(now, 32), stop: addMinutes(now, 67) }
  ])
})

test('two recordings that start in the same second give two complete files', async (t) => {
  const { streamUrl } = await startStreamSource(t)
  const server = await startRecorderServer(t, { config: { tunerCount: 2 } })
  const start = addMinutes(new Date(), 10)
  const programs = []
  for (const displayName of ['One', 'Two']) {
    const channel = await insertChannel(server.database, { displayName, streamUrl })
    programs.push(await scheduleProgram(server, { channel, start }))
  }

  server.setClock(start)
  await Promise.all(programs.map((program) => waitForVideo(server, program)))
  const recordings = await Promise.all(programs.map((program) => finishProgram(server, program)))

  assert.notEqual(recordings[0].filePath, recordings[1].filePath)
  for (const { status, filePath, fileSizeBytes } of recordings) {
    const bytes = await readFile(filePath)
    assert.equal(status, 'complete')
    assert.equal(bytes.length, fileSizeBytes)
    assert.ok(hasWholePackets(bytes))
    assert.equal(countContinuityErrors(bytes), 0)
  }
})

test('a released connection closes before its replacement opens', async (t) => {
  const clip = await getClip()
  // The source stalls after its first bytes, so SIGTERM alone does not end ffmpeg.
  const source = await startSourceServer(t, (request, response) => {
    if (source.countConnections() > 1) response.writeHead(503).end()
    else response.write(clip.subarray(0, clip.length / 10))
  })
  const server = await startRecorderServer(t, { config: { tunerCount: 1 } })
  const firstChannel = await insertChannel(server.database, { streamUrl: source.streamUrl })
  const secondChannel = await insertChannel(server.database, { streamUrl: source.streamUrl })
  const firstStream = await tuneChannel(server, firstChannel)
  await waitForStreamState(server, firstStream, 'live')

  await server.api.delete(`/live-streams/${firstStream.id}`).expect(204)
  await waitForStreamState(server, await tuneChannel(server, secondChannel), 'live')

  assert.deepEqual(source.requests.map(({ response }) => response.statusCode), [200, 200])
})

test('the status names what holds each tuner', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const { channel } = await startRecording(server, { source, title: 'Late Film' })
  await tuneChannel(server, channel)

  const status = await getJson(server, '/status')

  assert.deepEqual(status.tuners, [{
    channelId: channel.id,
    channelName: channel.displayName,
    recordingTitles: ['Late Film'],
    liveStreamCount: 1
  }])
})
