import { screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { selectMediaCenters } from '#app/store/media-centers.js'
import { mockKodiClient } from '#test/helpers/mock-kodi-client.js'
import { renderApp } from '#test/helpers/render-app.jsx'
import { UNREACHABLE_ERROR } from '#test/helpers/responses.js'
import { pressButton } from '#test/helpers/screen.js'
import { buildMediaCenter } from '#test/helpers/settings.js'

const BEDROOM = buildMediaCenter({ id: 'bedroom', name: 'Bedroom', isDefault: false })

async function renderEditor (path, mediaCenters = []) {
  const kodi = mockKodiClient()
  const { user, store } = await renderApp({ path, settings: { mediaCenters } })
  return { kodi, user, listMediaCenters: () => selectMediaCenters(store.getState()) }
}

test('saves a media center that is switched off, on port 8080', async () => {
  const { kodi, user, listMediaCenters } = await renderEditor(paths.newMediaCenter)
  kodi.getStatus.mockRejectedValue(UNREACHABLE_ERROR)

  await user.paste(screen.getByLabelText('Host'), 'tv.home')
  await pressButton('Save')

  expect(listMediaCenters()).toMatchObject([{ name: 'tv.home', host: 'tv.home', port: 8080 }])
})

test('saves nothing without a host', async () => {
  const { listMediaCenters } = await renderEditor(paths.newMediaCenter)

  await pressButton('Save')

  expect(screen.getByText('Enter a host name or IP address')).toBeOnTheScreen()
  expect(listMediaCenters()).toEqual([])
})

test('shows why a test failed', async () => {
  const { kodi, user } = await renderEditor(paths.newMediaCenter)
  kodi.getStatus.mockRejectedValue(UNREACHABLE_ERROR)

  await user.paste(screen.getByLabelText('Host'), 'tv.home')
  await pressButton('Test')

  expect(screen.getByText('Not reachable')).toBeOnTheScreen()
})

test('makes another media center the default', async () => {
  const { user, listMediaCenters } =
    await renderEditor(paths.mediaCenter(BEDROOM.id), [buildMediaCenter(), BEDROOM])

  await user.press(screen.getByRole('switch', { name: 'Make default' }))
  await pressButton('Save')

  expect(listMediaCenters())
    .toMatchObject([{ isDefault: false }, { id: BEDROOM.id, isDefault: true }])
})

test('deletes a media center after a confirmation', async () => {
  const mediaCenter = buildMediaCenter()
  const { listMediaCenters } = await renderEditor(paths.mediaCenter(mediaCenter.id), [mediaCenter])

  await pressButton('Delete media center')
  await pressButton('Delete')

  expect(listMediaCenters()).toEqual([])
})
