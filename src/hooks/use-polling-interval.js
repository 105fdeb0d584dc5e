import { useSelector } from 'react-redux'

import { selectConnectionStatus } from '#app/store/connection.js'
import { useIsAppActive } from './use-is-app-active.js'
import { useIsPageVisible } from './use-is-page-visible.js'

/** Returns a query's `pollingInterval`: `intervalMs` while the page is on screen, otherwise 0. */
export function usePollingInterval (intervalMs) {
  const isAppActive = useIsAppActive()
  const isPageVisible = useIsPageVisible()
  // Polls with a refused login would reach the server's limit on failed logins.
  const isUnauthorized = useSelector(selectConnectionStatus) === 'unauthorized'
  return isAppActive && isPageVisible && !isUnauthorized ? intervalMs : 0
}
