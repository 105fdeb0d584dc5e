import { act, fireEvent, screen } from '@testing-library/react-native'
import { Dimensions, Image } from 'react-native'

import { ApiError } from '#app/api/api-error.js'
import { refetchServerData } from '#app/store/server-api.js'
import { buildRecording } from '#test/helpers/api-factories.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { neverRespond, UNREACHABLE_ERROR } from '#test/helpers/responses.js'
import { pressButton } from '#test/helpers/screen.js'

const DATABASE_ERROR = new ApiError({ code: 'database_unavailable', message: 'No database' })
const THUMBNAIL_URL = 'http://127.0.0.1/night-tram.jpg'

// React Native's Jest mock has a font scale of 2, at which the list has no thumbnails.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }))

async function renderLoadedList () {
  const recording = buildRecording({ title: 'Night Tram', thumbnailUrl: THUMBNAIL_URL })
  const app = await renderApp({ client: { listRecordings: () => [recording] } })
  await screen.findByText('Night Tram')
  return app
}

async function failOneRefresh ({ client, store }, error) {
  for (const request of [client.listRecordings, client.listActiveRecordings, client.getStatus]) {
    request.mockRejectedValueOnce(error)
  }
  await act(async () => store.dispatch(refetchServerData()))
}

test('a launch shows the saved list before any response', async () => {
  const { deviceAdapters } = await renderLoadedList()
  screen.unmount()

  await renderApp({ deviceAdapters, client: { listRecordings: neverRespond } })

  expect(await screen.findByText('Night Tram')).toBeOnTheScreen()
})

test('a server error during a refresh is reported above the previous list', async () => {
  const app = await renderLoadedList()

  await failOneRefresh(app, DATABASE_ERROR)

  expect(await screen.findByRole('status')).toHaveTextContent('Could not refreshNo database')
  expect(screen.getByText('Night Tram')).toBeOnTheScreen()
})

test('a successful retry removes the report of a server error', async () => {
  const app = await renderLoadedList()
  await failOneRefresh(app, DATABASE_ERROR)

  await pressButton('Retry')
  await advanceTime(1000)

  expect(screen.queryByText('Could not refresh')).toBeNull()
})

test('a thumbnail that failed while offline loads again after the reconnect', async () => {
  const app = await renderLoadedList()
  app.client.pingServer.mockRejectedValueOnce(UNREACHABLE_ERROR)
  await failOneRefresh(app, UNREACHABLE_ERROR)
  await screen.findByText('Showing saved data')
  fireEvent(screen.UNSAFE_getByType(Image), 'error')

  await advanceTime(6000)

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: THUMBNAIL_URL })
})

test('an error without saved data stays on screen during the retry', async () => {
  const app = await renderApp({ client: { listRecordings: () => Promise.reject(DATABASE_ERROR) } })
  app.client.listRecordings.mockImplementation(neverRespond)

  await pressButton('Try again')

  expect(await screen.findByRole('button', { name: 'Try again', busy: true })).toBeOnTheScreen()
})
