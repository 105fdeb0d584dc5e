import { ApiError } from '#app/api/api-error.js'
import { stopLiveSession, tuneChannel } from '#app/store/live-session.js'
import { buildLiveStream } from '#test/helpers/api-factories.js'
import { UNREACHABLE_ERROR } from '#test/helpers/responses.js'
import { createLiveStore, createTunedStore, STREAM_URL } from './live-store.js'

test('a session is tuning until the server reports a picture', async () => {
  const { client, dispatch, getSession } = await createLiveStore()
  client.tuneChannel.mockResolvedValue(buildLiveStream({ state: 'tuning', rtspUrl: STREAM_URL }))

  await dispatch(tuneChannel('terra'))
  expect(getSession()).toEqual({ channelId: 'terra', phase: 'tuning' })

  await jest.advanceTimersByTimeAsync(500)
  expect(getSession()).toEqual({ channelId: 'terra', phase: 'live', url: STREAM_URL })
})

test('tuning the tuned channel sends no second request', async () => {
  const { client, dispatch } = await createLiveStore()

  await dispatch(tuneChannel('terra'))
  await dispatch(tuneChannel('terra'))

  expect(client.tuneChannel).toHaveBeenCalledTimes(1)
})

test('a stream without a URL plays from its mapped share path', async () => {
  const mapping = { serverId: 'home', uncPrefix: String.raw`\\tv\live`, replaceWith: 'smb://nas' }
  const { dispatch, getSession } = await createLiveStore({
    client: { tuneChannel: () => buildLiveStream({ tsPath: String.raw`\\tv\live\1.ts` }) },
    settings: { shareMappings: [mapping] }
  })

  await dispatch(tuneChannel('terra'))

  expect(getSession().url).toBe('smb://nas/1.ts')
})

test('a stream that no player can open is released', async () => {
  const { client, dispatch, getSession } = await createLiveStore({
    client: { tuneChannel: () => buildLiveStream({ tsPath: String.raw`C:\live\1.ts` }) }
  })

  await dispatch(tuneChannel('terra'))

  expect(getSession().endReason).toBe('no_url')
  expect(client.releaseLiveStream).toHaveBeenCalledTimes(1)
})

test('a tune that fails after a cancel shows no error', async () => {
  const { client, dispatch, getSession } = await createLiveStore()
  client.tuneChannel.mockReturnValue(
    new Promise((resolve, reject) => setTimeout(reject, 10_000, UNREACHABLE_ERROR))
  )
  await dispatch(tuneChannel('terra'))

  await dispatch(stopLiveSession())
  await jest.advanceTimersByTimeAsync(10_000)

  expect(getSession()).toBeNull()
})

test('a stream that the server has forgotten ends at the next poll', async () => {
  const { client, getSession } = await createTunedStore()

  client.getLiveStream.mockRejectedValue(new ApiError({ code: 'not_found', message: 'Ended' }))
  await jest.advanceTimersByTimeAsync(10_000)

  expect(getSession()).toMatchObject({ phase: 'ended', endReason: 'unknown' })
})

test('a session survives 50 s of failed polls', async () => {
  const { client, getSession } = await createTunedStore()

  client.getLiveStream.mockRejectedValue(UNREACHABLE_ERROR)
  await jest.advanceTimersByTimeAsync(50_000)

  expect(getSession().phase).toBe('live')
})

test('a minute of failed polls ends the session without a release', async () => {
  const { client, getSession } = await createTunedStore()

  client.getLiveStream.mockRejectedValue(UNREACHABLE_ERROR)
  await jest.advanceTimersByTimeAsync(60_000)

  expect(getSession().endReason).toBe('connection_lost')
  expect(client.releaseLiveStream).not.toHaveBeenCalled()
})
