import { screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import * as labels from '#app/recordings/labels.js'
import { buildActiveRecording, buildRecording } from '#test/helpers/api-factories.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { respondAfter } from '#test/helpers/responses.js'
import { pressButton, pullToRefresh } from '#test/helpers/screen.js'

test('pull to refresh shows a new recording', async () => {
  const { client } = await renderApp({ client: { listRecordings: () => [buildRecording()] } })
  client.listRecordings.mockResolvedValue([buildRecording({ title: 'Night Tram' })])

  await pullToRefresh()

  expect(await screen.findByText('Night Tram')).toBeOnTheScreen()
})

test('a poll of the active recordings re-renders no group row', async () => {
  const formatGroupSummary = jest.spyOn(labels, 'formatGroupSummary')
  const { client } = await renderApp({
    client: {
      listRecordings: () => [buildRecording({ id: '1' }), buildRecording({ id: '2' })],
      listActiveRecordings: () => [buildActiveRecording()]
    }
  })
  await screen.findByText('North One · 2 unwatched')

  await advanceTime(31_000)

  expect(client.listActiveRecordings).toHaveBeenCalledTimes(2)
  expect(formatGroupSummary).toHaveBeenCalledTimes(1)
})

test('does not poll behind another tab', async () => {
  const { client, navigate } = await renderApp()
  await screen.findByText('No recordings yet')

  await navigate(paths.remote)
  await advanceTime(90_000)

  expect(client.listActiveRecordings).toHaveBeenCalledTimes(1)
})

test('refetches a stale list on return from another tab', async () => {
  const { client, navigate } = await renderApp()
  await navigate(paths.remote)
  client.listRecordings.mockResolvedValue([buildRecording({ title: 'Night Tram' })])
  await advanceTime(31_000)

  await navigate(paths.recordings)

  expect(await screen.findByText('Night Tram')).toBeOnTheScreen()
})

test('Back closes the filter instead of leaving the app', async () => {
  const app = await renderApp({ client: { listRecordings: () => [buildRecording()] } })
  await pressButton('Filter recordings')

  await app.pressBack()

  expect(screen.queryByLabelText('Filter by title')).toBeNull()
})

test('the only recording of a title shows its episode', async () => {
  const episode = { episodeTitle: 'The Long Fog', seasonNumber: 2, episodeNumber: 5 }

  await renderApp({ client: { listRecordings: () => [buildRecording(episode)] } })

  expect(await screen.findByText('S2 E5 · The Long Fog')).toBeOnTheScreen()
})

test('a deletion that completes after its dialog was dismissed closes the page', async () => {
  const app = await renderApp({
    path: paths.recording('1'),
    client: {
      getRecording: () => buildRecording({ id: '1' }),
      deleteRecording: respondAfter(5000)
    }
  })
  await pressButton('Delete')
  await app.user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1))
  await pressButton('Cancel')

  await advanceTime(5000)

  expect(app.getPathname()).toBe(paths.recordings)
})
