import assert from 'node:assert/strict'
import { test } from 'node:test'

import { insertChannel } from '#test/helpers/guide-factories.js'
import { startHlsSource } from '#test/helpers/hls-source.js'
import { tuneChannel, waitForStreamState } from '#test/helpers/live-streams.js'
import { CLIP_DURATION_SEC, encodeClip, getClip } from '#test/helpers/media-clips.js'
import { listFfmpegProcessIds } from '#test/helpers/processes.js'
import {
  finishProgram, startRecorderServer, startRecording, waitForGrowth
} from '#test/helpers/recorder.js'
import { startSourceServer } from '#test/helpers/source-server.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { probeFile, readPacketId, splitPackets } from '#test/helpers/transport-stream.js'
import { waitUntil } from '#test/helpers/wait-until.js'

const GERMAN_AUDIO_PACKET_ID = 0x102

async function recordSource (testContext, source) {
  const server = await startRecorderServer(testContext)
  const { program, recording } = await startRecording(server, { source })
  await waitForGrowth(recording.filePath)
  return finishProgram(server, program)
}

for (const [transport, startSource] of [['raw TS', startStreamSource], ['HLS', startHlsSource]]) {
  for (const videoCodec of ['mpeg2video', 'h264']) {
    test(`records ${videoCodec} over ${transport} with all audio and subtitles`, async (t) => {
      const source = await startSource(t, { clip: await getClip(videoCodec) })

      const recording = await recordSource(t, source)

      const { formatName, codecNames } = await probeFile(recording.filePath)
      assert.equal(formatName, 'mpegts')
      assert.deepEqual(codecNames, [videoCodec, 'mp2', 'ac3', 'dvb_subtitle'])
    })
  }
}

test('keeps the track languages of a raw TS source', async (t) => {
  const recording = await recordSource(t, await startStreamSource(t))

  const { languages } = await probeFile(recording.filePath)
  assert.deepEqual(languages, ['eng', 'ger', 'fre'])
})

test('ends an endless HLS source on time and leaves nothing that requests it', async (t) => {
  const source = await startHlsSource(t, { clip: await getClip('h264') })

  const recording = await recordSource(t, source)

  assert.equal(recording.status, 'complete')
  await waitUntil(async () => (await listFfmpegProcessIds(source.origin)).length === 0)
})

test('records only the variant with the highest bandwidth of an HLS master playlist', async (t) => {
  const source = await startHlsSource(t, { clip: await getClip('h264') })
  const server = await startRecorderServer(t)
  const { recording } =
    await startRecording(server, { source: { streamUrl: source.masterPlaylistUrl } })

  await waitUntil(() => source.requests.slice(-6).every(({ url }) => url.startsWith('/high/')))

  const { codecNames } = await probeFile(recording.filePath)
  assert.equal(codecNames.length, 4)
})

test('records a channel that declares an audio track and sends nothing on it', async (t) => {
  const packets = splitPackets(await getClip())
    .filter((packet) => readPacketId(packet) !== GERMAN_AUDIO_PACKET_ID)
  const source = await startStreamSource(t, { clip: Buffer.concat(packets) })

  const recording = await recordSource(t, source)

  const { codecNames } = await probeFile(recording.filePath)
  assert.deepEqual(codecNames, ['mpeg2video', 'mp2', 'dvb_subtitle'])
})

test('tunes H.264 from 2 s of video that contain no key frame', async (t) => {
  const packets = splitPackets(
    await encodeClip(['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '250'])
  )
  const packetsPerSec = Math.floor(packets.length / CLIP_DURATION_SEC)
  const source = await startSourceServer(t, (request, response) => {
    response.write(Buffer.concat(packets.slice(3 * packetsPerSec, 5 * packetsPerSec)))
  })
  const server = await startRecorderServer(t)
  const channel = await insertChannel(server.database, { streamUrl: source.streamUrl })

  const stream = await tuneChannel(server, channel)

  await waitForStreamState(server, stream, 'live')
})
