import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import pLimit from 'p-limit'

import { deleteExpiredResponses } from '#app/storage/saved-responses.js'
import { readSettings } from '#app/storage/settings.js'
import { listenForRecorderChanges } from './active-recordings.js'
import { listenForAlertChanges } from './alert-listeners.js'
import { alertsSlice } from './alerts.js'
import { listenForConnectionChanges } from './connection-listeners.js'
import { connectionSlice } from './connection.js'
import { listenForKodiProgress } from './kodi-progress.js'
import { kodiSlice } from './kodi.js'
import { listenForLiveSession } from './live-listeners.js'
import { liveSessionSlice } from './live-session.js'
import { listenForChangedResponses } from './saved-responses.js'
import { serverApi } from './server-api.js'
import { settingsSlice } from './settings.js'
import { toastSlice } from './toast.js'

const reducer = combineSlices(
  alertsSlice,
  connectionSlice,
  kodiSlice,
  liveSessionSlice,
  serverApi,
  settingsSlice,
  toastSlice
)

/** Resolves with a store that holds the saved settings. Rejects when they cannot be read. */
export async function createStore (deviceAdapters) {
  const settings = await readSettings(deviceAdapters.keyValueStorage)
  const extra = { deviceAdapters, clientsById: new Map(), liveStreamQueue: pLimit(1) }

  const listeners = createListenerMiddleware({ extra })
  listenForConnectionChanges(listeners.startListening)
  listenForChangedResponses(listeners.startListening)
  listenForRecorderChanges(listeners.startListening)
  listenForAlertChanges(listeners.startListening)
  listenForKodiProgress(listeners.startListening)
  listenForLiveSession(listeners.startListening)

  for (const { id } of settings.servers) {
    deleteExpiredResponses(deviceAdapters.keyValueStorage, id)
      .catch((error) => console.warn(`Failed to delete expired responses of server ${id}`, error))
  }

  return configureStore({
    reducer,
    preloadedState: { settings },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks walk the whole cache, guide included, on every action.
        immutableCheck: false,
        serializableCheck: false
      })
        .prepend(listeners.middleware)
        .concat(serverApi.middleware)
  })
}
