import { useCallback } from 'react'
import { useStore } from 'react-redux'

import { NavigationBlocker } from '#app/components/common/navigation-blocker.jsx'
import { useIsPageVisible } from '#app/hooks/use-is-page-visible.js'
import { paths } from '#app/navigation/paths.js'
import { selectCastTarget } from '#app/store/live-playback.js'
import { LeaveDialog } from './leave-dialog.jsx'

/** Asks about the stream before leaving Live TV. Opening the remote during a cast is exempt. */
export function LeavePrompt ({ channelName }) {
  const store = useStore()
  const isPageVisible = useIsPageVisible()

  const shouldBlock = useCallback(({ nextLocation: { pathname } }) => {
    // A cast opens the remote before the next render, so a selected value would be stale.
    if (pathname === paths.remote) return !selectCastTarget(store.getState())
    return pathname !== paths.liveTv
  }, [store])

  if (!isPageVisible) return null

  return (
    <NavigationBlocker shouldBlock={shouldBlock}>
      {(blocker) => blocker.state === 'blocked' && (
        <LeaveDialog
          channelName={channelName}
          onLeave={() => blocker.proceed()}
          onStay={() => blocker.reset()}
        />
      )}
    </NavigationBlocker>
  )
}
