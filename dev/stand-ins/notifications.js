/** Stands in for Android notifications and records each one in `shown`. */
export function createNotifications () {
  const pressListeners = new Set()

  const notifications = {
    shown: [],
    isPermissionGranted: true,
    /** The answer to the permission prompt while `isPermissionGranted` is false. */
    grantsOnRequest: false,
    settingsOpenCount: 0,

    hasPermission: async () => notifications.isPermissionGranted,

    async requestPermission () {
      notifications.isPermissionGranted ||= notifications.grantsOnRequest
      return notifications.isPermissionGranted
    },

    async openSettings () {
      notifications.settingsOpenCount += 1
    },

    async showNotification (notification) {
      notifications.shown.push(notification)
    },

    subscribeToPresses (listener) {
      pressListeners.add(listener)
      return () => { pressListeners.delete(listener) }
    },

    pressNotification ({ path, serverId }) {
      for (const listener of pressListeners) listener({ path, serverId })
    }
  }
  return notifications
}
