import notifee, { AndroidImportance, AndroidStyle } from '@notifee/react-native'

import { palette } from '#app/styles/palette.js'

// Android fixes a channel's importance and sound at creation. Without `sound` it is silent.
const CHANNELS = {
  recordings: { name: 'Recordings', sound: 'default' },
  failures: { name: 'Failed recordings', sound: 'default', importance: AndroidImportance.HIGH },
  schedules: { name: 'Schedule changes', sound: 'default' },
  'live-tv': { name: 'Live TV', vibration: false, badge: false, importance: AndroidImportance.LOW }
}

/** Displays a notification whose press opens the app. `title` and `body` are plain text. */
export async function displayNotification ({ channelId, title, body, android, ...notification }) {
  await notifee.createChannel({ id: channelId, ...CHANNELS[channelId] })
  await notifee.displayNotification({
    ...notification,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: palette.vermilion600,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
      ...android
    }
  })
}

/** Notifee parses every text as HTML. */
function escapeHtml (text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}
