import { useEffect, useState } from 'react'

import { useIsAppActive } from './use-is-app-active.js'
import { useIsPageVisible } from './use-is-page-visible.js'

/** Returns the current Date, updated every `intervalMs` while the page is on screen. */
export function useNow (intervalMs) {
  const [now, setNow] = useState(() => new Date())
  const isAppActive = useIsAppActive()
  const isPageVisible = useIsPageVisible()

  useEffect(() => {
    if (!isAppActive || !isPageVisible) return
    const updateNow = () => setNow(new Date())
    updateNow()
    const intervalId = setInterval(updateNow, intervalMs)
    return () => clearInterval(intervalId)
  }, [intervalMs, isAppActive, isPageVisible])

  return now
}
