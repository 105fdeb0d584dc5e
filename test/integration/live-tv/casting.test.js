import { connectMediaCenter, pollFailed, storeKodiStatus } from '#app/store/kodi.js'
import { watchOnMediaCenter, watchOnPhone } from '#app/store/live-playback.js'
import { buildKodiStatus, mockKodiClient } from '#test/helpers/mock-kodi-client.js'
import { neverRespond } from '#test/helpers/responses.js'
import { buildMediaCenter } from '#test/helpers/settings.js'
import { createTunedStore, STREAM_URL } from './live-store.js'

const MEDIA = { url: STREAM_URL, title: 'Terra' }

const castStream = () => watchOnMediaCenter(buildMediaCenter(), MEDIA)
const reportIdleKodi = () => storeKodiStatus({ ...buildKodiStatus(), player: null })

async function tuneOnArgus () {
  const kodi = mockKodiClient()
  kodi.castMedia.mockResolvedValue(buildKodiStatus({ player: { file: STREAM_URL } }))
  return { ...await createTunedStore({ kind: 'argus' }), kodi }
}

test('the foreground service starts before Kodi confirms the cast', async () => {
  const { dispatch, foregroundService, kodi } = await tuneOnArgus()
  kodi.castMedia.mockImplementation(neverRespond)

  await dispatch(castStream())

  expect(foregroundService.activeOptions).toMatchObject({ title: 'Terra is live' })
})

test('a failed cast stops the foreground service', async () => {
  const { store, foregroundService, kodi } = await tuneOnArgus()
  kodi.castMedia.mockRejectedValue(new Error('Not reachable'))

  await expect(store.dispatch(castStream())).rejects.toThrow('Not reachable')

  expect(foregroundService.calls.map(({ method }) => method)).toEqual(['start', 'stop'])
})

test('a failed cast keeps the foreground service while the phone plays the stream', async () => {
  const { store, foregroundService, kodi } = await tuneOnArgus()
  kodi.castMedia.mockRejectedValue(new Error('Not reachable'))
  await store.dispatch(watchOnPhone(MEDIA))

  await expect(store.dispatch(castStream())).rejects.toThrow('Not reachable')

  expect(foregroundService.activeOptions).not.toBeNull()
})

test('the stream is released 45 s after Kodi has stopped playing it', async () => {
  const { client, dispatch } = await tuneOnArgus()
  await dispatch(castStream())

  await dispatch(reportIdleKodi())
  await jest.advanceTimersByTimeAsync(45_000)

  expect(client.releaseLiveStream).toHaveBeenCalledTimes(1)
})

test.each([
  { condition: 'Kodi plays it', actions: [] },
  { condition: 'Kodi is unreachable', actions: [pollFailed({ error: { code: 'unreachable' } })] },
  { condition: 'it has moved to the phone', actions: [reportIdleKodi(), watchOnPhone(MEDIA)] },
  {
    condition: 'the remote controls another, idle Kodi',
    actions: [connectMediaCenter('bedroom'), reportIdleKodi()]
  }
])('the stream is kept while $condition', async ({ actions }) => {
  const { dispatch, getSession } = await tuneOnArgus()
  await dispatch(castStream())

  for (const action of actions) await dispatch(action)
  await jest.advanceTimersByTimeAsync(120_000)

  expect(getSession().phase).toBe('live')
})
