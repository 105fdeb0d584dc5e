import { screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { respondAfter } from '#test/helpers/responses.js'
import { pressButton } from '#test/helpers/screen.js'
import { buildServerConfig } from '#test/helpers/settings.js'

test('keeps the input and reports a failed write to the storage', async () => {
  const { user, deviceAdapters } = await renderApp({ path: paths.server('home') })
  jest.spyOn(deviceAdapters.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'))

  await user.paste(screen.getByLabelText('Name'), 'Attic')
  await pressButton('Save')

  expect(await screen.findByText('Could not save on this phone: Disk full')).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Attic')
})

test('reports a saved password that cannot be read', async () => {
  const deviceAdapters = createStandInAdapters()
  jest.spyOn(deviceAdapters.secureStorage, 'getPassword').mockRejectedValue(new Error('No key'))

  await renderApp({ path: paths.server('home'), deviceAdapters })

  expect(screen.getByText(/The saved password cannot be read/)).toBeOnTheScreen()
})

test('offers no streaming option for a kind of server that cannot stream', async () => {
  const servers = [buildServerConfig({ kind: 'argus' })]

  await renderApp({ path: paths.server('home'), settings: { servers } })

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home server')
  expect(screen.queryByRole('switch', { name: 'Stream from the server' })).toBeNull()
})

test('a save that completes after the user has left does not close another page', async () => {
  const pingServer = respondAfter(5000, { name: 'Aircheck', version: '1.0.0' })
  const app = await renderApp({ path: paths.settings, client: { pingServer } })
  await app.navigate(paths.server('home'))
  await app.user.paste(screen.getByLabelText('Port'), '8000')
  await pressButton('Save')
  await app.pressBack()
  await pressButton('Discard')

  await advanceTime(5000)

  expect(app.getPathname()).toBe(paths.settings)
})
