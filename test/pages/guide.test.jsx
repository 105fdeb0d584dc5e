import { fireEvent, screen } from '@testing-library/react-native'

import * as timeline from '#app/guide/timeline.js'
import { paths } from '#app/navigation/paths.js'
import { buildChannel, buildProgram, buildUpcomingRecording } from '#test/helpers/api-factories.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { findButton, pullToRefresh } from '#test/helpers/screen.js'

const toTimestamp = (localTime) => new Date(`2027-01-08T${localTime}`).toISOString()

const NEWS = buildProgram({
  id: 'news',
  title: 'News',
  channelId: 'channel-0',
  start: toTimestamp('10:00'),
  stop: toTimestamp('10:26')
})
const FILM = buildProgram({
  id: 'film',
  title: 'Film',
  channelId: 'channel-1',
  start: toTimestamp('10:00'),
  stop: toTimestamp('12:00')
})

async function renderGuide ({ channelCount = 2, client } = {}) {
  jest.setSystemTime(new Date(toTimestamp('10:24')))
  const channels = Array.from({ length: channelCount }, (_, index) =>
    buildChannel({ id: `channel-${index}`, displayName: `Channel ${index}` })
  )
  const app = await renderApp({
    path: paths.guide,
    client: { listChannels: () => channels, listPrograms: () => [NEWS, FILM], ...client }
  })
  await screen.findByText('Film')
  return app
}

/** Only a rendering `GuideRow` passes cells to `getWidth`. */
function spyOnRowRenders () {
  const getWidth = jest.spyOn(timeline, 'getWidth').mockClear()
  return () => getWidth.mock.calls.flatMap(([cell]) => cell.program?.channelId ?? [])
}

test('a clock tick re-renders only the row whose program has ended', async () => {
  await renderGuide()
  const listRenderedChannelIds = spyOnRowRenders()

  await advanceTime(60_000)
  await advanceTime(120_000)

  expect(listRenderedChannelIds()).toEqual([NEWS.channelId])
})

test('a refetch re-renders only the row that has changed', async () => {
  const { client } = await renderGuide()
  client.listPrograms.mockResolvedValue([{ ...FILM, isScheduled: true }, { ...NEWS }])
  const listRenderedChannelIds = spyOnRowRenders()

  await pullToRefresh()
  await screen.findByLabelText('Scheduled')

  expect(listRenderedChannelIds()).toEqual([FILM.channelId])
})

test('requests one day of the first 25 of 300 channels', async () => {
  const { client } = await renderGuide({ channelCount: 300 })

  expect(client.listPrograms.mock.calls).toEqual([[{
    from: toTimestamp('00:00'),
    to: toTimestamp('24:00'),
    channelIds: Array.from({ length: 25 }, (_, index) => `channel-${index}`)
  }]])
})

test('selects the next day when the user scrolls past midnight', async () => {
  await renderGuide()

  fireEvent.scroll(screen.getByTestId('guide-time-axis'), {
    nativeEvent: { contentOffset: { x: 49 * timeline.SLOT_WIDTH } }
  })
  await advanceTime(100)

  expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeChecked()
})

test('returns to the present after hours on another tab', async () => {
  const lateShow = {
    ...NEWS, id: 'late', title: 'Late Show', start: toTimestamp('22:00'), stop: toTimestamp('23:00')
  }
  const { navigate } = await renderGuide({ client: { listPrograms: () => [NEWS, FILM, lateShow] } })
  await navigate(paths.remote)
  jest.setSystemTime(new Date(toTimestamp('22:10')))

  await navigate(paths.guide)

  expect(await screen.findByText('Late Show')).toBeOnTheScreen()
  expect(screen.queryByText('News')).not.toBeOnTheScreen()
})

test('marks a program that has no free tuner', async () => {
  const conflict = buildUpcomingRecording({ programId: FILM.id, status: 'conflict' })

  await renderGuide({ client: { listUpcomingRecordings: () => [conflict] } })

  expect(await findButton(/^Film.*Conflict$/)).toBeOnTheScreen()
})

test('labels a channel without guide data', async () => {
  await renderGuide({ channelCount: 3 })

  expect(screen.getByText('No guide data for Channel 2')).toBeOnTheScreen()
})
