import { selectLiveSession, tuneChannel } from '#app/store/live-session.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { buildLiveStream } from '#test/helpers/api-factories.js'
import { mockRecordingClient } from '#test/helpers/mock-recording-client.js'
import { buildMediaCenter, buildServerConfig, seedSettings } from '#test/helpers/settings.js'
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
  await seedSettings(deviceAdapters, {
    servers: [
      buildServerConfig({ id: 'home', kind }),
      buildServerConfig({ id: 'attic', kind, isActive: false })
    ],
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

/** Creates a store of `createLiveStore` that has tuned the channel `terra`. */
export async function createTunedStore (options) {
  const liveStore = await createLiveStore(options)
  await liveStore.dispatch(tuneChannel('terra'))
  return liveStore
}
