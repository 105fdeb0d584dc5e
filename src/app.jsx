import { useCallback, useEffect, useState } from 'react'

import { AppFrame } from '#app/components/layout/app-frame.jsx'
import { AppRouter } from '#app/components/layout/app-router.jsx'
import { StartupFailure } from '#app/components/layout/startup-failure.jsx'
import { createStore } from '#app/store/create-store.js'
import { createRouter } from './routes.jsx'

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
      setStartup({ store: await createStore(deviceAdapters) })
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
