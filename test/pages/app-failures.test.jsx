import { render, screen } from '@testing-library/react-native'

import { App } from '#app/app.jsx'
import { paths } from '#app/navigation/paths.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { renderApp } from '#test/helpers/render-app.jsx'
import { pressButton } from '#test/helpers/screen.js'

describe('unreadable settings', () => {
  test('the app starts when a second read succeeds', async () => {
    const deviceAdapters = createStandInAdapters()
    jest.spyOn(deviceAdapters.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'))
    render(<App deviceAdapters={deviceAdapters} />)

    await pressButton('Try again')

    expect(await screen.findByText('You need')).toBeOnTheScreen()
  })

  test('the stored value is kept until the user confirms a reset', async () => {
    const deviceAdapters = createStandInAdapters()
    await deviceAdapters.keyValueStorage.setItem('settings', '{"truncated')
    render(<App deviceAdapters={deviceAdapters} />)

    await pressButton('Reset settings')

    expect(await deviceAdapters.keyValueStorage.getItem('settings')).toBe('{"truncated')
  })

  test('a confirmed reset leads to Onboarding', async () => {
    const deviceAdapters = createStandInAdapters()
    await deviceAdapters.keyValueStorage.setItem('settings', '{"truncated')
    render(<App deviceAdapters={deviceAdapters} />)

    await pressButton('Reset settings')
    await pressButton('Reset')

    expect(await screen.findByText('You need')).toBeOnTheScreen()
  })
})

test('the app recovers from a page that throws while rendering', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const statusWithoutTuners = {}
  await renderApp({
    path: paths.serverStatus,
    client: { getStatus: () => statusWithoutTuners }
  })

  await pressButton('Start again')

  expect(screen.getByRole('tab', { name: 'Recordings' })).toBeSelected()
  consoleError.mockRestore()
})
