import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { activateServer } from '#app/store/servers.js'
import { renderApp } from '#test/helpers/render-app.jsx'
import { getButton } from '#test/helpers/screen.js'
import { buildServerConfig } from '#test/helpers/settings.js'

describe('hardware back', () => {
  test('closes the top page', async () => {
    const { navigate, pressBack, getPathname } = await renderApp({ path: paths.settings })
    await navigate(paths.serverStatus)

    await pressBack()

    expect(getPathname()).toBe(paths.settings)
  })

  test('selects the first tab from another tab', async () => {
    const { user, pressBack } = await renderApp()
    await user.press(screen.getByRole('tab', { name: 'Schedules' }))
    await user.press(screen.getByRole('tab', { name: 'Remote' }))

    await pressBack()

    expect(screen.getByRole('tab', { name: 'Recordings' })).toBeSelected()
  })

  test('is left to Android on the first tab', async () => {
    const { pressBack } = await renderApp()

    expect(await pressBack()).toBe(false)
  })

  test('is left to Android on Onboarding', async () => {
    const { pressBack } = await renderApp({ settings: { servers: [] } })

    expect(await pressBack()).toBe(false)
  })

  test('asks before it drops typed text', async () => {
    const { user, pressBack, getPathname } = await renderApp({ path: paths.newServer })
    await user.paste(screen.getByLabelText('Name'), 'Attic')

    await pressBack()

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen()
    expect(getPathname()).toBe(paths.newServer)
  })
})

describe('tabs', () => {
  test('a tab sends no request before its first visit', async () => {
    const { client } = await renderApp({ path: paths.remote })

    expect(client.listRecordings).not.toHaveBeenCalled()
  })

  test('a tab stays mounted behind another tab', async () => {
    const { navigate } = await renderApp()
    const mountedButton = getButton('Settings')

    await navigate(paths.remote)
    await navigate(paths.recordings)

    expect(mountedButton).toBeOnTheScreen()
  })

  test('a covered tab is hidden from accessibility services', async () => {
    const { navigate } = await renderApp()
    const heading = screen.getByRole('heading', { name: 'Recordings' })

    await navigate(paths.settings)

    expect(isHiddenFromAccessibility(heading)).toBe(true)
  })

  test('a covered tab ignores touches', async () => {
    const { user, navigate, getPathname } = await renderApp()
    const coveredButton = getButton('Settings')
    await navigate(paths.remote)

    await user.press(coveredButton)

    expect(getPathname()).toBe(paths.remote)
  })

  test('tabs remount when another server becomes active', async () => {
    const servers = [buildServerConfig(), buildServerConfig({ id: 'attic', isActive: false })]
    const { store } = await renderApp({ settings: { servers } })
    const mountedButton = getButton('Settings')

    await act(() => store.dispatch(activateServer('attic')))

    expect(mountedButton).not.toBeOnTheScreen()
  })
})

test('opens Onboarding when no server is saved', async () => {
  const { getPathname } = await renderApp({ path: paths.settings, settings: { servers: [] } })

  expect(getPathname()).toBe(paths.onboarding)
})

test('opens the first tab for an unknown path', async () => {
  const { getPathname } = await renderApp({ path: '/unknown' })

  expect(getPathname()).toBe(paths.recordings)
})
