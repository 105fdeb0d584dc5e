import { act, render, userEvent } from '@testing-library/react-native'

import { AppFrame } from '#app/components/layout/app-frame.jsx'
import { AppRouter } from '#app/components/layout/app-router.jsx'
import { createRouter } from '#app/routes.jsx'
import { createStore } from '#app/store/create-store.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { mockRecordingClient } from './mock-recording-client.js'
import { seedSettings } from './settings.js'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

/**
 * Renders the whole app with fake timers, stand-ins and a mock of the recording client.
 * @param {object} [options]
 * @param {string | { pathname: string, state: object }} [options.path] The first location.
 * @param {object} [options.client] Overrides for `mockRecordingClient`.
 * @param {object} [options.settings] Overrides for the saved settings, which hold one server.
 */
export async function renderApp ({
  path, client: clientOverrides, settings, deviceAdapters = createStandInAdapters()
} = {}) {
  const client = mockRecordingClient(clientOverrides)
  await seedSettings(deviceAdapters, settings)
  const store = await createStore(deviceAdapters)
  const router = createRouter(path)

  render(
    <AppFrame>
      <AppRouter router={router} store={store} deviceAdapters={deviceAdapters} />
    </AppFrame>
  )
  await advanceTime(0)

  return {
    client,
    deviceAdapters,
    store,
    user: userEvent.setup(),
    getPathname: () => router.state.location.pathname,
    navigate: (...args) => act(() => router.navigate(...args)),
    pressBack: () => act(async () => deviceAdapters.backButton.pressBack())
  }
}

/** Advances the fake timers and renders the resulting updates. */
export function advanceTime (durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}
