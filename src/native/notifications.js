import { v4 as createUuid } from '@lukeed/uuid'
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native'

import { displayNotification } from './display-notification.js'
import { subscribeToNotificationEvents } from './notification-events.js'

// One press can arrive as an event and, repeatedly, as the initial notification. The notification
// id cannot tell presses apart, because a later alert about the same recording reuses it.
const handledDisplayIds = new Set()

export const notifications = {
  async hasPermission () {
    return isAuthorized(await notifee.getNotificationSettings())
  },

  /** Skips a request that is not needed, because a request can pause the activity. */
  async requestPermission () {
    return await notifications.hasPermission() || isAuthorized(await notifee.requestPermission())
  },

  openSettings () {
    return notifee.openNotificationSettings()
  },

  /** Shows a notification in place of the one with the same `id`. */
  showNotification ({ id, channelId, title, body, path, serverId }) {
    return displayNotification({
      id,
      channelId,
      title,
      body,
      data: { path, serverId, displayId: createUuid() },
      android: { showTimestamp: true }
    })
  },

  /**
   * Calls `listener` with the `{ path, serverId }` of each pressed notification, including the
   * one that launched the app. Returns the unsubscribe function.
   */
  subscribeToPresses (listener) {
    function handlePress (notification) {
      const { path, serverId, displayId } = notification?.data ?? {}
      if (!path || handledDisplayIds.has(displayId)) return
      handledDisplayIds.add(displayId)
      listener({ path, serverId })
    }

    notifee.getInitialNotification()
      .then((initialPress) => handlePress(initialPress?.notification))
      .catch((error) => console.warn('Failed to read the initial notification', error))

    return subscribeToNotificationEvents(({ type, detail }) => {
      if (type === EventType.PRESS) handlePress(detail.notification)
    })
  }
}

function isAuthorized ({ authorizationStatus }) {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED
}
