// Notifee reads its native module when it loads, so import this file before it.
import { DeviceEventEmitter, NativeModules } from 'react-native'

import { runHeadlessTask } from './headless-tasks.js'

const EVENT_KEY = 'app.notifee.notification-event'
const SERVICE_TASK_KEY = 'app.notifee.foreground-service-headless-task'

export const notifeeModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(null),
  displayNotification: jest.fn().mockResolvedValue(null),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  getNotificationSettings: jest.fn(),
  openNotificationSettings: jest.fn().mockResolvedValue(null),
  requestPermission: jest.fn(),
  stopForegroundService: jest.fn().mockResolvedValue(null)
}
NativeModules.NotifeeApiModule = notifeeModule

beforeEach(() => jest.clearAllMocks())

export function getDisplayedNotification () {
  return notifeeModule.displayNotification.mock.lastCall[0]
}

export function emitForegroundEvent (event) {
  DeviceEventEmitter.emit(EVENT_KEY, event)
}

export function emitBackgroundEvent (event) {
  return runHeadlessTask(EVENT_KEY, event)
}

export function runServiceTask () {
  return runHeadlessTask(SERVICE_TASK_KEY, { notification: getDisplayedNotification() })
}
