import { watchOnPhone } from '#app/store/live-playback.js'
import { buildLiveStream } from '#test/helpers/api-factories.js'
import { respondAfter } from '#test/helpers/responses.js'
import { createTunedStore, STREAM_URL } from './live-store.js'

const openPlayer = () => watchOnPhone({ url: STREAM_URL, title: 'Terra' })

test('sends a keep-alive every 10 s', async () => {
  const { client } = await createTunedStore({ kind: 'argus' })

  await jest.advanceTimersByTimeAsync(60_000)

  expect(client.getLiveStream).toHaveBeenCalledTimes(6)
})

test('the player opens only after the foreground service has started', async () => {
  const { dispatch, foregroundService, videoPlayer } = await createTunedStore({ kind: 'argus' })
  foregroundService.start = respondAfter(200)

  await dispatch(openPlayer())
  expect(videoPlayer.intents).toEqual([])

  await jest.advanceTimersByTimeAsync(200)
  expect(videoPlayer.intents).toMatchObject([{ url: STREAM_URL }])
})

test('a refused foreground service gives a warning, and the player still opens', async () => {
  const { dispatch, foregroundService, videoPlayer, getToastMessage } =
    await createTunedStore({ kind: 'argus' })
  foregroundService.start = () => Promise.reject(new Error('Start not allowed'))

  await dispatch(openPlayer())

  expect(getToastMessage()).toContain('Live TV may stop')
  expect(videoPlayer.intents).toHaveLength(1)
})

test('the foreground service stops when no player is installed', async () => {
  const { store, foregroundService, videoPlayer } = await createTunedStore({ kind: 'argus' })
  videoPlayer.isInstalled = false

  await expect(store.dispatch(openPlayer())).rejects.toMatchObject({ code: 'no_player' })

  expect(foregroundService.calls.map(({ method }) => method)).toEqual(['start', 'stop'])
})

test('a server that needs no keep-alive gets no foreground service', async () => {
  const { dispatch, foregroundService } = await createTunedStore({ kind: 'aircheck' })

  await dispatch(openPlayer())

  expect(foregroundService.calls).toEqual([])
})

test('the result of a player releases nothing', async () => {
  const { client, dispatch, foregroundService, videoPlayer } =
    await createTunedStore({ kind: 'argus' })
  videoPlayer.result = { positionSec: 60, durationSec: 60, isCompleted: true }

  await dispatch(openPlayer())
  await jest.advanceTimersByTimeAsync(120_000)

  expect(client.releaseLiveStream).not.toHaveBeenCalled()
  expect(foregroundService.activeOptions).toMatchObject({ title: 'Terra is live' })
})

test('the Stop action of the service settles only after the release', async () => {
  const { client, dispatch, foregroundService } = await createTunedStore({ kind: 'argus' })
  client.releaseLiveStream.mockImplementation(respondAfter(3000))
  const onSettled = jest.fn()
  await dispatch(openPlayer())

  foregroundService.activeOptions.onStopPress().then(onSettled)
  await jest.advanceTimersByTimeAsync(2999)
  expect(onSettled).not.toHaveBeenCalled()

  await jest.advanceTimersByTimeAsync(1)
  expect(onSettled).toHaveBeenCalled()
})

test('the keep-alive and its service end with the stream', async () => {
  const { client, dispatch, foregroundService } = await createTunedStore({ kind: 'argus' })
  await dispatch(openPlayer())

  client.getLiveStream.mockResolvedValue(buildLiveStream({ state: 'ended', endReason: 'unknown' }))
  await jest.advanceTimersByTimeAsync(60_000)

  expect(client.getLiveStream).toHaveBeenCalledTimes(1)
  expect(foregroundService.calls.map(({ method }) => method)).toEqual(['start', 'stop'])
})
