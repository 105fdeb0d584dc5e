import { minutesToMilliseconds } from 'date-fns'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { pollAlerts } from '#app/alerts/poll-alerts.js'
import { refreshNotificationPermission, selectPollTarget } from '#app/store/alerts.js'
import { selectPreferences } from '#app/store/preferences.js'
import { useAlertPresses } from './use-alert-presses.js'
import { useDeviceAdapters } from './use-device-adapters.js'
import { useIsAppActive } from './use-is-app-active.js'

/** Polls for alerts in the foreground and the background, and opens the page of a pressed one. */
export function useAlerts () {
  const deviceAdapters = useDeviceAdapters()
  const dispatch = useDispatch()
  const isAppActive = useIsAppActive()
  const pollTarget = useSelector(selectPollTarget)
  const { pollMinutes } = useSelector(selectPreferences)
  const { backgroundPolling } = deviceAdapters

  // The user can change the permission in the system settings at any time.
  useEffect(() => {
    if (isAppActive) dispatch(refreshNotificationPermission())
  }, [dispatch, isAppActive])

  useEffect(() => {
    if (!pollTarget || !isAppActive) return
    const runPoll = () => pollAlerts(deviceAdapters)
    runPoll()
    const intervalId = setInterval(runPoll, minutesToMilliseconds(pollMinutes))
    return () => clearInterval(intervalId)
  }, [deviceAdapters, isAppActive, pollMinutes, pollTarget])

  // This effect has no cleanup, because the background job must outlive the React tree.
  useEffect(() => {
    if (pollTarget) {
      backgroundPolling.start({ intervalMinutes: pollMinutes })
    } else {
      backgroundPolling.stop()
    }
  }, [backgroundPolling, pollMinutes, pollTarget])

  useAlertPresses()
}
