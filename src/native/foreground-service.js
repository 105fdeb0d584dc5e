import notifee, { EventType } from '@notifee/react-native'
import { hoursToMilliseconds } from 'date-fns'
import pLimit from 'p-limit'
import { NativeModules } from 'react-native'

import { displayNotification } from './display-notification.js'
import { subscribeToNotificationEvents } from './notification-events.js'

const STOP_ACTION_ID = 'stop'
// Android 15 crashes an app whose dataSync service runs for 6 hours in the background.
const MAX_DURATION_MS = hoursToMilliseconds(5.75)

const runExclusively = pLimit(1)

/** @type {{ onStopPress: Function, timeoutId: number, finishTask?: Function } | null} */
let service = null

export const foregroundService = {
  /**
   * Starts the service, or updates the running one. While it runs, the JavaScript timers also fire
   * in the background. Android refuses a start from the background, so call this before opening a
   * player. `onStopPress` is called after the Stop action or `MAX_DURATION_MS` ended the service.
   */
  start: (options) => runExclusively(() => startService(options)),
  stop: () => runExclusively(stopService)
}

export function registerForegroundService () {
  notifee.registerForegroundService(runHeadlessTask)
  subscribeToNotificationEvents(async ({ type, detail }) => {
    if (type === EventType.ACTION_PRESS && detail.pressAction.id === STOP_ACTION_ID) {
      await stopAndNotifyCaller()
    }
  })
}

// React Native keeps its timers running for as long as a headless task is pending.
function runHeadlessTask () {
  if (!service) return Promise.resolve()
  return new Promise((resolve) => {
    service.finishTask?.()
    service.finishTask = resolve
  })
}

async function startService ({ title, body, onStopPress }) {
  clearTimeout(service?.timeoutId)
  service = { ...service, onStopPress, timeoutId: setTimeout(stopAndNotifyCaller, MAX_DURATION_MS) }

  await displayNotification({
    id: 'live-tv',
    channelId: 'live-tv',
    title,
    body,
    android: {
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      actions: [{ title: 'Stop', pressAction: { id: STOP_ACTION_ID } }]
    }
  })
  // The service alone lets the CPU suspend once the screen is off, which stops the timers.
  NativeModules.WakeLock.acquireLock()
}

async function stopService () {
  if (!service) return
  clearTimeout(service.timeoutId)
  service.finishTask?.()
  service = null
  await notifee.stopForegroundService().finally(() => NativeModules.WakeLock.releaseLock())
}

async function stopAndNotifyCaller () {
  const onStopPress = service?.onStopPress
  await foregroundService.stop()
  await onStopPress?.()
}
