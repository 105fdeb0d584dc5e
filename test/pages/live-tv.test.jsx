import { act, screen } from '@testing-library/react-native'
import { addMinutes } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { activateServer } from '#app/store/servers.js'
import { buildChannel, buildLiveStream, buildProgram } from '#test/helpers/api-factories.js'
import { setAppState } from '#test/helpers/app-state.js'
import { buildKodiStatus, mockKodiClient } from '#test/helpers/mock-kodi-client.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { pressButton, pullToRefresh } from '#test/helpers/screen.js'
import { buildMediaCenter, buildServerConfig } from '#test/helpers/settings.js'

const LIVE_STREAM = buildLiveStream({ httpUrl: 'http://127.0.0.1/live.ts' })
const TUNING_LOCATION = { pathname: paths.liveTv, state: { channelId: 'channel-1' } }

function renderLiveTv ({ path = paths.liveTv, client, settings } = {}) {
  return renderApp({
    path,
    settings,
    client: {
      listChannels: () => [buildChannel()],
      tuneChannel: () => LIVE_STREAM,
      getLiveStream: () => LIVE_STREAM,
      releaseLiveStream: () => null,
      ...client
    }
  })
}

/** Returns the current programs: `title`, which ends in one minute, and then `nextTitle`. */
function buildCurrentPrograms (title, nextTitle) {
  const [start, stop, nextStop] = [-29, 1, 31].map((min) => addMinutes(new Date(), min).toJSON())
  return [{
    channelId: 'channel-1',
    current: buildProgram({ title, start, stop }),
    next: buildProgram({ title: nextTitle, start: stop, stop: nextStop })
  }]
}

test('pull to refresh shows the new programs', async () => {
  const { client } = await renderLiveTv()
  await screen.findByText('No guide data')
  client.listCurrentPrograms.mockResolvedValue(buildCurrentPrograms('News', 'Film'))

  await pullToRefresh()

  expect(await screen.findByText('News')).toBeOnTheScreen()
})

test('refetches the programs when one ends, and not before', async () => {
  const programs = buildCurrentPrograms('News', 'Film')
  const { client } = await renderLiveTv({ client: { listCurrentPrograms: () => programs } })
  await screen.findByText('News')

  await advanceTime(61_000)
  expect(client.listCurrentPrograms).toHaveBeenCalledTimes(1)

  client.listCurrentPrograms.mockResolvedValue(buildCurrentPrograms('Film', 'Quiz'))
  await advanceTime(11_000)
  expect(await screen.findByText(/Quiz/)).toBeOnTheScreen()
})

test('Cancel releases a channel that is still tuning', async () => {
  const getTuningStream = () => ({ ...LIVE_STREAM, state: 'tuning' })
  const { client } = await renderLiveTv({
    path: TUNING_LOCATION,
    client: { tuneChannel: getTuningStream, getLiveStream: getTuningStream }
  })

  await pressButton('Cancel')

  expect(client.releaseLiveStream).toHaveBeenCalledWith({ liveStreamId: LIVE_STREAM.id })
})

test('a requested channel is not tuned again when the page remounts', async () => {
  const servers = [buildServerConfig(), buildServerConfig({ id: 'attic', isActive: false })]
  const { client, store } = await renderLiveTv({ path: TUNING_LOCATION, settings: { servers } })
  await screen.findByText('Live · North One')

  await act(() => store.dispatch(activateServer('attic')))
  await advanceTime(1000)

  expect(client.tuneChannel.mock.calls).toEqual([[{ channelId: 'channel-1' }]])
})

test('hardware back asks before it leaves a tuned channel', async () => {
  const { pressBack, getPathname } = await renderLiveTv({ path: TUNING_LOCATION })
  await screen.findByText('Live · North One')

  await pressBack()

  expect(screen.getByText('Stop live TV?')).toBeOnTheScreen()
  expect(getPathname()).toBe(paths.liveTv)
})

test.each([
  { endReason: 'preempted', message: /A recording needed the tuner/ },
  { endReason: 'idle', message: /Nothing played the stream/ },
  { endReason: 'source_failed', message: /The tuner gets no picture/ }
])('says why a stream ended as $endReason', async ({ endReason, message }) => {
  const getLiveStream = () => buildLiveStream({ state: 'ended', endReason })
  await renderLiveTv({ path: TUNING_LOCATION, client: { getLiveStream } })

  await advanceTime(10_000)

  expect(screen.getByRole('alert')).toHaveTextContent(message)
})

test('says why a stream ended behind another tab', async () => {
  const { client, pressBack } = await renderLiveTv({ path: TUNING_LOCATION })
  await pressButton('Watch on phone')
  await pressBack()
  await pressButton('Keep playing')

  client.getLiveStream.mockResolvedValue({ ...LIVE_STREAM, state: 'ended', endReason: 'preempted' })
  await advanceTime(10_000)

  expect(screen.getByText('North One: A recording needed the tuner.')).toBeOnTheScreen()
})

describe('a cast with the app in the background', () => {
  const PLAYING_STATUS = buildKodiStatus({ player: { file: LIVE_STREAM.httpUrl } })

  async function castAndLeaveApp ({ kind }) {
    const kodi = mockKodiClient(PLAYING_STATUS)
    kodi.castMedia.mockResolvedValue(PLAYING_STATUS)
    const settings = { servers: [buildServerConfig({ kind })], mediaCenters: [buildMediaCenter()] }
    const { client } = await renderLiveTv({ path: TUNING_LOCATION, settings })
    await pressButton('Send to media center')
    await setAppState('background')
    kodi.getStatus.mockClear()
    return { client, kodi }
  }

  test('frees the tuner of a keep-alive server when Kodi stops', async () => {
    const { client, kodi } = await castAndLeaveApp({ kind: 'argus' })

    kodi.getStatus.mockResolvedValue({ ...PLAYING_STATUS, player: null })
    await advanceTime(60_000)

    expect(client.releaseLiveStream).toHaveBeenCalledTimes(1)
  })

  test('does not poll Kodi when the server frees its own tuners', async () => {
    const { kodi } = await castAndLeaveApp({ kind: 'aircheck' })

    await advanceTime(60_000)

    expect(kodi.getStatus).not.toHaveBeenCalled()
  })
})
