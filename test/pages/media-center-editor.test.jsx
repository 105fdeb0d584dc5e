import { screen } from '@testing-library/react-native'

import { ApiError } from '#app/api/api-error.js'
import { paths } from '#app/navigation/paths.js'
import { selectMediaCenters } from '#app/store/media-centers.js'
import { buildMediaCenter, mockKodiClient } from '#test/helpers/mock-kodi-client.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'

const BEDROOM = buildMediaCenter({ id: 'bedroom', name: 'Bedroom', isDefault: false })
const UNREACHABLE_ERROR = new ApiError({ code: 'unreachable', message: 'Not reachable' })

async function renderEditor (path, mediaCenters = []) {
  const kodi = mockKodiClient()
  const { user, store } = await renderApp({ path, settings: { mediaCenters } })

  async function pressButton (name) {
    await user.press(screen.getByRole('button', { name }))
    await advanceTime(0)
  }

  return { kodi, user, pressButton, listSaved: () => selectMediaCenters(store.getState()) }
}

test('saves a media center that is switched off, on port 8080', async () => {
  const { kodi, user, pressButton, listSaved } = await renderEditor(paths.newMediaCenter)
  kodi.getStatus.mockRejectedValue(UNREACHABLE_ERROR)

  await user.paste(screen.getByLabelText('Host'), 'tv.home')
  await pressButton('Save')

  expect(listSaved()).toMatchObject([{ name: 'tv.home', host: 'tv.home', port: 8080 }])
})

test('saves nothing without a host', async () => {
  const { pressButton, listSaved } = await renderEditor(paths.newMediaCenter)

  await pressButton('Save')

  expect(screen.getByText('Enter a host name or IP address')).toBeOnTheScreen()
  expect(listSaved()).toEqual([])
})

test('shows why a test failed', async () => {
  const { kodi, user, pressButton } = await renderEditor(paths.newMediaCenter)
  kodi.getStatus.mockRejectedValue(UNREACHABLE_ERROR)

  await user.paste(screen.getByLabelText('Host'), 'tv.home')
  await pressButton('Test')

  expect(screen.getByText('Not reachable')).toBeOnTheScreen()
})

test('makes another media center the default', async () => {
  const { user, pressButton, listSaved } =
    await renderEditor(paths.mediaCenter(BEDROOM.id), [buildMediaCenter(), BEDROOM])

  await user.press(screen.getByRole('switch', { name: 'Make default' }))
  await pressButton('Save')

  expect(listSaved()).toMatchObject([{ isDefault: false }, { id: BEDROOM.id, isDefault: true }])
})

test('deletes a media center after a confirmation', async () => {
  const mediaCenter = buildMediaCenter()
  const { pressButton, listSaved } =
    await renderEditor(paths.mediaCenter(mediaCenter.id), [mediaCenter])

  await pressButton('Delete media center')
  await pressButton('Delete')

  expect(listSaved()).toEqual([])
})
