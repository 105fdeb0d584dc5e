import fc from 'fast-check'

import { stopLiveSession, tuneChannel } from '#app/store/live-session.js'
import { activateServer, deleteServer } from '#app/store/servers.js'
import { buildLiveStream } from '#test/helpers/api-factories.js'
import { mockRecordingClient } from '#test/helpers/mock-recording-client.js'
import { neverRespond, respondAfter } from '#test/helpers/responses.js'
import { createLiveStore, createTunedStore, STREAM_URL } from './live-store.js'

test('a stream that arrives after a cancel is released', async () => {
  const { client, dispatch, getSession } = await createLiveStore({
    client: { tuneChannel: respondAfter(3000, buildLiveStream({ id: 'late' })) }
  })
  await dispatch(tuneChannel('terra'))

  await dispatch(stopLiveSession())
  await jest.advanceTimersByTimeAsync(3000)

  expect(client.releaseLiveStream.mock.calls).toEqual([[{ liveStreamId: 'late' }]])
  expect(getSession()).toBeNull()
})

test('a channel change tunes only after the previous stream is released', async () => {
  const { client, dispatch } = await createTunedStore({
    client: { releaseLiveStream: respondAfter(3000) }
  })

  await dispatch(tuneChannel('arena'))
  expect(client.releaseLiveStream).toHaveBeenCalledWith({ liveStreamId: 'terra' })
  expect(client.tuneChannel).toHaveBeenLastCalledWith({ channelId: 'terra' })

  await jest.advanceTimersByTimeAsync(3000)
  expect(client.tuneChannel).toHaveBeenLastCalledWith({ channelId: 'arena' })
})

test('a release that succeeds on its retry shows no message', async () => {
  const { client, dispatch, getToastMessage } = await createLiveStore()
  client.releaseLiveStream.mockRejectedValueOnce(new Error('Connection reset'))
  await dispatch(tuneChannel('terra'))

  await dispatch(stopLiveSession())

  expect(client.releaseLiveStream).toHaveBeenCalledTimes(2)
  expect(getToastMessage()).toBeUndefined()
})

test('a release is retried only once, and its failure is reported', async () => {
  const { client, dispatch, getToastMessage } = await createLiveStore()
  client.releaseLiveStream.mockRejectedValue(new Error('Connection reset'))
  await dispatch(tuneChannel('terra'))

  await dispatch(stopLiveSession())
  await jest.advanceTimersByTimeAsync(120_000)

  expect(client.releaseLiveStream).toHaveBeenCalledTimes(2)
  expect(getToastMessage()).toContain('The server did not confirm the stop')
})

test('a release without a response is dropped after 30 s', async () => {
  const { dispatch, getSession } = await createTunedStore({
    client: { releaseLiveStream: neverRespond }
  })
  await dispatch(tuneChannel('arena'))

  await jest.advanceTimersByTimeAsync(29_999)
  expect(getSession().phase).toBe('tuning')

  await jest.advanceTimersByTimeAsync(1)
  expect(getSession().phase).toBe('live')
})

test.each([
  { change: 'activating another server', action: activateServer('attic') },
  { change: 'deleting the server', action: deleteServer('home') }
])('$change releases the stream on the server that tuned it', async ({ action }) => {
  const { client, dispatch, getSession } = await createTunedStore()
  const atticClient = mockRecordingClient({ releaseLiveStream: () => null })

  await dispatch(action)

  expect(client.releaseLiveStream).toHaveBeenCalledWith({ liveStreamId: 'terra' })
  expect(atticClient.releaseLiveStream).not.toHaveBeenCalled()
  expect(getSession()).toBeNull()
})

test('in any sequence of tunes and stops, each tune is released before the next', async () => {
  const steps = fc.array(fc.record({
    action: fc.constantFrom(tuneChannel('terra'), tuneChannel('arena'), stopLiveSession()),
    delayMs: fc.integer({ min: 0, max: 3000 })
  }))

  await fc.assert(fc.asyncProperty(steps, async (sequence) => {
    const events = []
    const { client, dispatch } = await createLiveStore()
    client.tuneChannel.mockImplementation(() => {
      events.push('tune;')
      return respondAfter(1000, buildLiveStream({ rtspUrl: STREAM_URL }))()
    })
    client.releaseLiveStream.mockImplementation(async () => {
      await respondAfter(1000)()
      events.push('released;')
    })

    for (const { action, delayMs } of [...sequence, { action: stopLiveSession(), delayMs: 3000 }]) {
      await dispatch(action)
      await jest.advanceTimersByTimeAsync(delayMs)
    }

    expect(events.join('')).toMatch(/^(tune;released;)*$/)
  }), { seed: 1, numRuns: 30 })
})
