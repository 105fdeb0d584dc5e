import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { pollAlerts } from '#app/alerts/poll-alerts.js'
import { App } from '#app/app.jsx'
import { backButton } from '#app/native/back-button.js'
import { createBackgroundPolling, registerHeadlessPoll } from '#app/native/background-polling.js'
import { clock } from '#app/native/clock.js'
import { foregroundService, registerForegroundService } from '#app/native/foreground-service.js'
import { keyValueStorage } from '#app/native/key-value-storage.js'
import { registerNotificationEvents } from '#app/native/notification-events.js'
import { notifications } from '#app/native/notifications.js'
import { secureStorage } from '#app/native/secure-storage.js'
import { videoPlayer } from '#app/native/video-player.js'

const deviceAdapters = {
  backButton,
  backgroundPolling: createBackgroundPolling(runPoll),
  clock,
  foregroundService,
  keyValueStorage,
  notifications,
  secureStorage,
  videoPlayer
}

function runPoll () {
  return pollAlerts(deviceAdapters)
}

function Root () {
  return createElement(App, { deviceAdapters })
}

// Android also starts the app without an activity, so no component can register these.
registerHeadlessPoll(runPoll)
registerNotificationEvents()
registerForegroundService()

AppRegistry.registerComponent('Aircheck', () => Root)
