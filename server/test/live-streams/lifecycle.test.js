import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { insertChannel } from '#test/helpers/guide-factories.js'
import {
  openPlayer, setUpChannel, tuneChannel, waitForStreamState
} from '#test/helpers/live-streams.js'
import { startRecorderServer, startRecording } from '#test/helpers/recorder.js'
import { waitUntil } from '#test/helpers/wait-until.js'

test('a repeated request with the same id creates one stream', async (t) => {
  const { server, channel } = await setUpChannel(t)
  const body = { id: randomUUID(), channelId: channel.id }

  const [firstResponse, secondResponse] = await Promise.all([
    server.api.post('/live-streams').send(body).expect(201),
    server.api.post('/live-streams').send(body).expect(201)
  ])

  assert.equal(firstResponse.body.httpUrl, secondResponse.body.httpUrl)
  assert.equal(server.services.tunerPool.listTuners()[0].liveStreamCount, 1)
})

test('refuses a channel that has left the playlist', async (t) => {
  const server = await startRecorderServer(t)
  const channel = await insertChannel(server.database, { isHidden: true })

  await server.api.post('/live-streams').send({ channelId: channel.id }).expect(404)
})

test('with all tuners in use, another channel is refused', async (t) => {
  const { server, channel } = await setUpChannel(t, { config: { tunerCount: 1 } })
  const otherChannel = await insertChannel(server.database)
  await tuneChannel(server, channel)

  const { body: problem } =
    await server.api.post('/live-streams').send({ channelId: otherChannel.id }).expect(409)

  assert.equal(problem.code, 'no_tuner_available')
})

test('with all tuners in use, a channel that is already tuned can be watched', async (t) => {
  const { server, channel } = await setUpChannel(t, { config: { tunerCount: 1 } })
  await tuneChannel(server, channel)

  await server.api.post('/live-streams').send({ channelId: channel.id }).expect(201)
})

test('releasing a stream disconnects its source and invalidates its URL', async (t) => {
  const { source, server, channel } = await setUpChannel(t)
  const stream = await tuneChannel(server, channel)
  await waitForStreamState(server, stream, 'live')

  await server.api.delete(`/live-streams/${stream.id}`).expect(204)

  assert.equal((await waitForStreamState(server, stream, 'ended')).endReason, 'released')
  assert.equal((await fetch(server.origin + stream.httpUrl)).status, 404)
  await waitUntil(() => source.countConnections() === 0)
})

test('a due recording takes the tuner of a live stream, which reports why it ended', async (t) => {
  const { source, server, channel } = await setUpChannel(t, { config: { tunerCount: 1 } })
  const stream = await tuneChannel(server, channel)
  const player = await openPlayer(server, stream.httpUrl)
  await player.waitForBytes(1)

  await startRecording(server, { source })

  assert.equal((await waitForStreamState(server, stream, 'ended')).endReason, 'preempted')
  await player.waitForClose()
})

test('a recording preempts the tuner with the fewest live streams', async (t) => {
  const { source, server, channel } = await setUpChannel(t, { config: { tunerCount: 2 } })
  const otherChannel = await insertChannel(server.database, { streamUrl: source.streamUrl })
  for (const tunedChannel of [channel, channel, otherChannel]) {
    await tuneChannel(server, tunedChannel)
  }

  const { channel: recordedChannel } = await startRecording(server, { source })

  const channelIds = server.services.tunerPool.listTuners().map(({ channelId }) => channelId)
  assert.deepEqual(channelIds, [channel.id, recordedChannel.id])
})

test('a source that refuses the first connection fails the stream without a retry', async (t) => {
  const { source, server, channel } = await setUpChannel(t)
  source.status = 503

  const stream = await waitForStreamState(server, await tuneChannel(server, channel), 'failed')

  assert.equal(stream.endReason, 'source_failed')
  assert.equal(source.requests.length, 1)
  assert.deepEqual(server.services.tunerPool.listTuners(), [])
})

test('a source that does not return fails the stream', async (t) => {
  const timeouts = { liveRecoveryTimeoutMs: 200 }
  const { source, server, channel } = await setUpChannel(t, { timeouts })
  const stream = await waitForStreamState(server, await tuneChannel(server, channel), 'live')

  source.status = 503
  source.closeConnections()

  assert.equal((await waitForStreamState(server, stream, 'failed')).endReason, 'source_failed')
})
