import { act, screen } from '@testing-library/react-native'

import { ApiError } from '#app/api/api-error.js'
import * as touchableModule from '#app/components/common/touchable.jsx'
import { paths } from '#app/navigation/paths.js'
import { saveMediaCenter } from '#app/store/media-centers.js'
import { buildRecording } from '#test/helpers/api-factories.js'
import { setAppState } from '#test/helpers/app-state.js'
import { buildKodiStatus, mockKodiClient } from '#test/helpers/mock-kodi-client.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { UNREACHABLE_ERROR } from '#test/helpers/responses.js'
import { buildMediaCenter } from '#test/helpers/settings.js'

const LOGIN_ERROR = new ApiError({ code: 'unauthorized', message: 'Wrong username or password' })
const settings = { mediaCenters: [buildMediaCenter()] }

let kodi

beforeEach(() => {
  kodi = mockKodiClient(buildKodiStatus({ isFullscreen: true }))
})

test('polls at once and then every 2 s', async () => {
  await renderApp({ path: paths.remote, settings })

  await advanceTime(6000)

  expect(kodi.getStatus).toHaveBeenCalledTimes(4)
})

test('does not poll in the background', async () => {
  await renderApp({ path: paths.remote, settings })

  await setAppState('background')
  await advanceTime(10_000)

  expect(kodi.getStatus).toHaveBeenCalledTimes(1)
})

test('polls as soon as the app returns to the foreground', async () => {
  await renderApp({ path: paths.remote, settings })
  await setAppState('background')

  await setAppState('active')

  expect(kodi.getStatus).toHaveBeenCalledTimes(2)
})

test('retries a lost connection every 5 s', async () => {
  kodi.getStatus.mockRejectedValue(UNREACHABLE_ERROR)
  await renderApp({ path: paths.remote, settings })

  await advanceTime(10_000)

  expect(kodi.getStatus).toHaveBeenCalledTimes(3)
})

test('counts down to the next retry', async () => {
  kodi.getStatus.mockRejectedValue(UNREACHABLE_ERROR)
  await renderApp({ path: paths.remote, settings })

  await advanceTime(2000)

  expect(screen.getByText('Trying again in 3 s')).toBeOnTheScreen()
})

test('does not retry a refused login', async () => {
  kodi.getStatus.mockRejectedValue(LOGIN_ERROR)
  await renderApp({ path: paths.remote, settings })

  await advanceTime(20_000)

  expect(screen.getByText('Wrong username or password')).toBeOnTheScreen()
  expect(kodi.getStatus).toHaveBeenCalledTimes(1)
})

test('connects after a refused login has been corrected', async () => {
  kodi.getStatus.mockRejectedValueOnce(LOGIN_ERROR)
  const { store } = await renderApp({ path: paths.remote, settings })

  await act(() => store.dispatch(saveMediaCenter(buildMediaCenter({ password: 'correct' }))))

  expect(await screen.findByText('Now playing')).toBeOnTheScreen()
})

test('the position advances between two polls', async () => {
  await renderApp({ path: paths.remote, settings })

  await advanceTime(1000)

  expect(screen.getByText('10:01')).toBeOnTheScreen()
})

test.each([paths.remote, paths.recordings])('a poll renders no control on %s', async (path) => {
  const renderTouchable = jest.spyOn(touchableModule, 'Touchable')
  const client = { listRecordings: () => [buildRecording({ lastPositionSec: 600 })] }
  await renderApp({ path, settings, client })
  await advanceTime(1000)
  const renderCount = renderTouchable.mock.calls.length

  const player = { positionSec: 605 }
  kodi.getStatus.mockResolvedValue(buildKodiStatus({ isFullscreen: true, player }))
  await advanceTime(1000)

  expect(screen.getByText(/10:05/)).toBeOnTheScreen()
  expect(renderCount).toBeGreaterThan(0)
  expect(renderTouchable).toHaveBeenCalledTimes(renderCount)
})
