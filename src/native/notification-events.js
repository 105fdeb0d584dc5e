import notifee from '@notifee/react-native'

const listeners = new Set()

/** Notifee accepts only one background observer, so this one serves every listener. */
export function registerNotificationEvents () {
  notifee.onForegroundEvent(dispatchEvent)
  notifee.onBackgroundEvent(dispatchEvent)
}

/** Calls `listener` with each Notifee event. Returns the unsubscribe function. */
export function subscribeToNotificationEvents (listener) {
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
  }
}

// In the background, the JavaScript timers run until this promise settles, for up to 60 s.
async function dispatchEvent (event) {
  await Promise.all([...listeners].map((listener) => listener(event)))
}
