import { useCallback, useEffect, useState } from 'react'

import { AppFrame } from '#app/components/layout/app-frame.jsx'
import { AppRouter } from '#app/components/layout/app-router.jsx'
import { StartupFailure } from '#app/components/layout/startup-failure.jsx'
import { createStore } from '#app/store/create-store.js'
import { createRouter } from './routes.jsx'

// Android can destroy and recreate the activity, and so remount App, while JavaScript keeps
// running. A second store would leave the live stream of the first with no screen to stop it.
const storesByAdapters = new WeakMap()

/**
 * @param {object} props
 * @param {object} props.deviceAdapters The storage, video player and other services of the device.
 * @param {string} [props.initialPath] The page to open; by default the first tab.
 */
export function App ({ deviceAdapters, initialPath }) {
  const [router] = useState(() => createRouter(initialPath))
  const [{ store, error }, setStartup] = useState({})

  const loadStore = useCallback(async () => {
    try {
      const store = storesByAdapters.get(deviceAdapters) ?? await createStore(deviceAdapters)
      storesByAdapters.set(deviceAdapters, store)
      setStartup({ store })
    } catch (error) {
      setStartup({ error })
    }
  }, [deviceAdapters])

  useEffect(() => { loadStore() }, [loadStore])

  return (
    <AppFrame>
      {store && <AppRouter router={router} store={store} deviceAdapters={deviceAdapters} />}
      {error && (
        <StartupFailure
          error={error}
          keyValueStorage={deviceAdapters.keyValueStorage}
          onRetry={loadStore}
        />
      )}
    </AppFrame>
  )
}
