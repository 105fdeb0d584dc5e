import assert from 'node:assert/strict'
import { once } from 'node:events'
import { PassThrough } from 'node:stream'
import { test } from 'node:test'

import { startLiveStream } from '#server/live-streams/live-stream.js'
import { setUpChannel, tuneChannel, waitForStreamState } from '#test/helpers/live-streams.js'
import { waitUntil } from '#test/helpers/wait-until.js'

const IDLE_TIMEOUT_MS = 100

/** Starts a live stream with one viewer. Its timers advance only by `mock.timers.tick`. */
function startWatchedStream (testContext) {
  testContext.mock.timers.enable({ apis: ['setTimeout'] })
  const stream = startLiveStream({
    id: 'stream',
    channel: { id: 'one' },
    tunerPool: { acquireTuner: () => ({ release: () => {} }) },
    timeouts: { liveIdleTimeoutMs: IDLE_TIMEOUT_MS },
    onEnd: () => {}
  })
  const viewer = Object.assign(new PassThrough(), { setTimeout: () => {} })
  stream.addViewer(viewer)
  return { stream, viewer }
}

test('a stream that no viewer opens releases its tuner', async (t) => {
  const timeouts = { liveIdleTimeoutMs: IDLE_TIMEOUT_MS }
  const { source, server, channel } = await setUpChannel(t, { timeouts })

  const stream = await tuneChannel(server, channel)

  assert.equal((await waitForStreamState(server, stream, 'ended')).endReason, 'idle')
  assert.deepEqual(server.services.tunerPool.listTuners(), [])
  await waitUntil(() => source.countConnections() === 0)
})

test('a stream with a viewer does not time out', (t) => {
  const { stream } = startWatchedStream(t)

  t.mock.timers.tick(IDLE_TIMEOUT_MS)

  assert.equal(stream.endReason, null)
})

test('a stream times out after its last viewer has left', async (t) => {
  const { stream, viewer } = startWatchedStream(t)
  await once(viewer.destroy(), 'close')

  t.mock.timers.tick(IDLE_TIMEOUT_MS)

  assert.equal(stream.endReason, 'idle')
})
