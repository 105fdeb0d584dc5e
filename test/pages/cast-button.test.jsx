import { act, screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { buildRecording } from '#test/helpers/api-factories.js'
import { buildKodiStatus, mockKodiClient } from '#test/helpers/mock-kodi-client.js'
import { renderApp } from '#test/helpers/render-app.jsx'
import { pressButton } from '#test/helpers/screen.js'
import { buildMediaCenter } from '#test/helpers/settings.js'

/** Starts a cast from Recording Detail. It stays pending until the test settles `cast`. */
async function startCast () {
  const kodi = mockKodiClient()
  const cast = {}
  kodi.castMedia.mockReturnValue(
    new Promise((resolve, reject) => Object.assign(cast, { resolve, reject }))
  )
  const recording = buildRecording({ lastPositionSec: 600 })
  const app = await renderApp({
    path: paths.recording(recording.id),
    client: { getRecording: () => recording },
    settings: { mediaCenters: [buildMediaCenter()] }
  })
  await pressButton('Play on media center')
  return { ...app, kodi, cast }
}

test('a second press during a cast sends nothing', async () => {
  const { kodi } = await startCast()

  await pressButton('Starting on Living room')

  expect(kodi.castMedia).toHaveBeenCalledTimes(1)
})

test('a cast that starts after its page was left does not open the remote', async () => {
  const { cast, navigate, getPathname } = await startCast()
  await navigate(paths.settings)

  await act(async () => cast.resolve(buildKodiStatus()))

  expect(getPathname()).toBe(paths.settings)
})

test('a cast that fails after its page was left still shows its error', async () => {
  const { cast, navigate } = await startCast()
  await navigate(paths.recordings)

  await act(async () => cast.reject(new Error('Could not play')))

  expect(screen.getByText('Could not play')).toBeOnTheScreen()
})

test('says so when the stream cannot resume', async () => {
  const { cast } = await startCast()

  await act(async () => cast.resolve(buildKodiStatus({ player: { canSeek: false } })))

  expect(screen.getByText('This stream plays only from its start')).toBeOnTheScreen()
})
