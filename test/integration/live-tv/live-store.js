import { DEFAULT_SETTINGS, writeSettings } from '#app/storage/settings.js'
import { selectLiveSession } from '#app/store/live-session.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { buildLiveStream } from '#test/helpers/api-factories.js'
import { buildMediaCenter } from '#test/helpers/mock-kodi-client.js'
import { mockRecordingClient } from '#test/helpers/mock-recording-client.js'
import { createTestStore } from '#test/helpers/store.js'

export const STREAM_URL = 'rtsp://127.0.0.1:554/stream1'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

/** Creates a store with two servers and a mock client whose stream ids equal their channel ids. */
export async function createLiveStore ({ kind = 'aircheck', client: overrides, settings } = {}) {
  const client = mockRecordingClient({
    tuneChannel: ({ channelId }) => buildLiveStream({ id: channelId, rtspUrl: STREAM_URL }),
    getLiveStream: ({ liveStreamId }) => buildLiveStream({ id: liveStreamId, rtspUrl: STREAM_URL }),
    releaseLiveStream: () => null,
    ...overrides
  })
  const deviceAdapters = createStandInAdapters()
  await writeSettings(deviceAdapters.keyValueStorage, {
    ...DEFAULT_SETTINGS,
    servers: [{ id: 'home', kind, isActive: true }, { id: 'attic', kind, isActive: false }],
    mediaCenters: [buildMediaCenter(), buildMediaCenter({ id: 'bedroom', isDefault: false })],
    ...settings
  })
  const store = await createTestStore(deviceAdapters)

  return {
    ...deviceAdapters,
    client,
    store,
    getSession: () => selectLiveSession(store.getState()),
    getToastMessage: () => store.getState().toast?.message,
    /** Dispatches `action` and runs the promises that do not wait for a timer. */
    async dispatch (action) {
      store.dispatch(action)
      await jest.advanceTimersByTimeAsync(0)
    }
  }
}

/** Returns an implementation of a client function that takes `durationMs` to answer. */
export function respondAfter (durationMs, response) {
  return () => new Promise((resolve) => setTimeout(resolve, durationMs, response))
}
