import { render, screen, userEvent } from '@testing-library/react-native'

import { App } from '#app/app.jsx'
import { paths } from '#app/navigation/paths.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { buildChannel, buildLiveStream } from '#test/helpers/api-factories.js'
import { mockRecordingClient } from '#test/helpers/mock-recording-client.js'
import { seedSettings } from '#test/helpers/settings.js'

jest.useFakeTimers()

test('the tuned channel is still shown after Android has recreated the activity', async () => {
  mockRecordingClient({
    listChannels: () => [buildChannel({ displayName: 'Terra' })],
    tuneChannel: () => buildLiveStream({ httpUrl: 'http://127.0.0.1/live.ts' })
  })
  const deviceAdapters = createStandInAdapters()
  await seedSettings(deviceAdapters)
  const app = <App deviceAdapters={deviceAdapters} initialPath={paths.liveTv} />
  const { unmount } = render(app)
  await userEvent.press(await screen.findByText(/Terra/))

  unmount()
  render(app)

  expect(await screen.findByText('Live · Terra')).toBeOnTheScreen()
})
