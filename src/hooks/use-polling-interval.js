import { useIsAppActive } from './use-is-app-active.js'
import { useIsPageVisible } from './use-is-page-visible.js'

/** Returns a query's `pollingInterval`: `intervalMs` while the page is on screen, otherwise 0. */
export function usePollingInterval (intervalMs) {
  const isAppActive = useIsAppActive()
  const isPageVisible = useIsPageVisible()
  return isAppActive && isPageVisible ? intervalMs : 0
}
