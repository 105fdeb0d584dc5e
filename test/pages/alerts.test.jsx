import { act, screen } from '@testing-library/react-native'
import { minutesToMilliseconds } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { setAppState } from '#test/helpers/app-state.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { pressButton } from '#test/helpers/screen.js'
import { buildServerConfig } from '#test/helpers/settings.js'

const ENABLED_PREFERENCES = { alertStart: true, hasRequestedNotifications: true, pollMinutes: 5 }

async function renderSettings ({ preferences, ...permission } = {}) {
  const deviceAdapters = createStandInAdapters()
  Object.assign(deviceAdapters.notifications, permission)
  const app = await renderApp({ path: paths.settings, settings: { preferences }, deviceAdapters })
  // In Settings, only the alert poll lists the schedules.
  const getPollCount = () => app.client.listSchedules.mock.calls.length
  return { ...app, ...deviceAdapters, getPollCount }
}

const getStartSwitch = () => screen.getByRole('switch', { name: 'Recording starts' })

test('does not warn about a permission that was never requested', async () => {
  await renderSettings({ isPermissionGranted: false })

  expect(getStartSwitch()).not.toBeChecked()
  expect(screen.queryByText('Notifications are off')).toBeNull()
})

test('turning an alert on requests the permission and starts polling', async () => {
  const { user, backgroundPolling, getPollCount } =
    await renderSettings({ isPermissionGranted: false, grantsOnRequest: true })

  await user.press(getStartSwitch())

  expect(backgroundPolling.activeOptions).toEqual({ intervalMinutes: 5 })
  expect(getPollCount()).toBe(1)
})

test('a refused permission shows a link to the system settings', async () => {
  const { user, notifications } = await renderSettings({ isPermissionGranted: false })
  await user.press(getStartSwitch())

  await pressButton('Turn on')

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen()
  expect(notifications.settingsOpenCount).toBe(1)
})

test('polling stops when the permission is revoked', async () => {
  const { notifications, backgroundPolling, getPollCount } =
    await renderSettings({ preferences: ENABLED_PREFERENCES })

  await setAppState('background')
  notifications.isPermissionGranted = false
  await setAppState('active')
  await advanceTime(minutesToMilliseconds(5))

  expect(backgroundPolling.activeOptions).toBeNull()
  expect(getPollCount()).toBe(1)
})

test('polling resumes on return from the system settings', async () => {
  const { notifications, backgroundPolling } =
    await renderSettings({ preferences: ENABLED_PREFERENCES, isPermissionGranted: false })

  await setAppState('background')
  notifications.isPermissionGranted = true
  await setAppState('active')

  expect(backgroundPolling.activeOptions).toEqual({ intervalMinutes: 5 })
  expect(screen.queryByText('Notifications are off')).toBeNull()
})

test('polling stops when the last alert is turned off', async () => {
  const { user, backgroundPolling } = await renderSettings({ preferences: ENABLED_PREFERENCES })

  await user.press(getStartSwitch())

  expect(backgroundPolling.activeOptions).toBeNull()
})

test('polls at the chosen interval', async () => {
  const { user, getPollCount } = await renderSettings({ preferences: ENABLED_PREFERENCES })
  await pressButton('Check every: 5 min')
  await user.press(screen.getByRole('menuitem', { name: '2 min' }))
  const initialPollCount = getPollCount()

  await advanceTime(minutesToMilliseconds(6))

  expect(getPollCount() - initialPollCount).toBe(3)
})

describe('a press on an alert', () => {
  const servers = [
    buildServerConfig({ id: 'home' }),
    buildServerConfig({ id: 'attic', name: 'Attic', isActive: false })
  ]

  async function pressAlert (alert) {
    const app = await renderApp({ path: paths.recordings, settings: { servers } })
    await act(async () => app.deviceAdapters.notifications.pressNotification(alert))
    return app
  }

  test('opens its page', async () => {
    const { getPathname } = await pressAlert({ path: paths.schedule('7'), serverId: 'home' })

    expect(getPathname()).toBe(paths.schedule('7'))
  })

  test('does not stack its page a second time', async () => {
    const alert = { path: paths.schedule('7'), serverId: 'home' }
    const { deviceAdapters, pressBack, getPathname } = await pressAlert(alert)
    await act(async () => deviceAdapters.notifications.pressNotification(alert))

    await pressBack()

    expect(getPathname()).toBe(paths.recordings)
  })

  test.each([
    { state: 'inactive', serverId: 'attic', expected: /That alert is from Attic/ },
    { state: 'deleted', serverId: 'cellar', expected: /no longer saved/ }
  ])('shows a message instead when its server is $state', async ({ serverId, expected }) => {
    const { getPathname } = await pressAlert({ path: paths.schedule('7'), serverId })

    expect(screen.getByText(expected)).toBeOnTheScreen()
    expect(getPathname()).toBe(paths.recordings)
  })
})

test('a toggle that cannot be saved stays off and says so', async () => {
  const { user, keyValueStorage } = await renderSettings()
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'))

  await user.press(getStartSwitch())

  expect(getStartSwitch()).not.toBeChecked()
  expect(screen.getByText('The setting was not saved. Try again.')).toBeOnTheScreen()
})
