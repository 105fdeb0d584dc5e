import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useDispatch } from 'react-redux'

import { refetchServerData } from '#app/store/server-api.js'
import { usePingServerQuery } from '#app/store/status.js'
import { useIsAppActive } from './use-is-app-active.js'
import { useIsOffline } from './use-is-offline.js'

const RECONNECT_INTERVAL_MS = 5000

/** Pings an unreachable server until it answers, and refetches when the app returns to view. */
export function useServerSync () {
  const dispatch = useDispatch()
  const isAppActive = useIsAppActive()
  const isOffline = useIsOffline()

  usePingServerQuery(undefined, {
    skip: !isOffline || !isAppActive,
    pollingInterval: RECONNECT_INTERVAL_MS
  })

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(refetchServerData())
    })
    return () => subscription.remove()
  }, [dispatch])
}
