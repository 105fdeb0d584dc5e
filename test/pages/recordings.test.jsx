import { act, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { paths } from '#app/navigation/paths.js'
import * as labels from '#app/recordings/labels.js'
import { buildActiveRecording, buildRecording } from '#test/helpers/api-factories.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'

test('pull to refresh shows a new recording', async () => {
  const { client } = await renderApp({ client: { listRecordings: () => [buildRecording()] } })
  client.listRecordings.mockResolvedValue([buildRecording({ title: 'Night Tram' })])

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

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
