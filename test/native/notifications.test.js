import {
  emitBackgroundEvent, emitForegroundEvent, getDisplayedNotification, notifeeModule
} from './helpers/notifee-module.js'

import { existsSync } from 'node:fs'
import { setImmediate as flushPromises } from 'node:timers/promises'
import { AuthorizationStatus, EventType } from '@notifee/react-native'

import { createEndAlert, createScheduleAlert } from '#app/alerts/alert-messages.js'
import { registerNotificationEvents } from '#app/native/notification-events.js'
import { notifications } from '#app/native/notifications.js'
import { buildRecording, buildSchedule } from '#test/helpers/api-factories.js'

const ALERT = { ...createEndAlert(buildRecording({ id: '7' })), serverId: 'home' }
const EXPECTED_PRESS = { path: '/recordings/7', serverId: 'home' }
const pressListener = jest.fn()
let unsubscribe

beforeAll(registerNotificationEvents)
afterEach(() => unsubscribe?.())

async function showAlert (overrides) {
  await notifications.showNotification({ ...ALERT, ...overrides })
  return getDisplayedNotification()
}

async function subscribeToPresses () {
  unsubscribe = notifications.subscribeToPresses(pressListener)
  await flushPromises()
}

describe('permission', () => {
  const STATUSES = [[AuthorizationStatus.AUTHORIZED, true], [AuthorizationStatus.DENIED, false]]

  function mockPermissionStatus (authorizationStatus) {
    notifeeModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus })
  }

  test.each(STATUSES)('reads status %i as %s', async (authorizationStatus, expected) => {
    mockPermissionStatus(authorizationStatus)

    expect(await notifications.hasPermission()).toBe(expected)
  })

  test.each(STATUSES)('reports the answer %i as %s', async (authorizationStatus, expected) => {
    mockPermissionStatus(AuthorizationStatus.DENIED)
    notifeeModule.requestPermission.mockResolvedValueOnce({ authorizationStatus })

    expect(await notifications.requestPermission()).toBe(expected)
  })

  test('does not request a permission that is granted', async () => {
    mockPermissionStatus(AuthorizationStatus.AUTHORIZED)

    expect(await notifications.requestPermission()).toBe(true)
    expect(notifeeModule.requestPermission).not.toHaveBeenCalled()
  })

  test('opens the settings of the app and not of one channel', async () => {
    await notifications.openSettings()

    expect(notifeeModule.openNotificationSettings).toHaveBeenCalledWith(null)
  })
})

describe('showNotification', () => {
  test.each([
    createEndAlert(buildRecording({ status: 'complete' })),
    createEndAlert(buildRecording({ status: 'failed' })),
    createScheduleAlert(buildSchedule(), { isNew: false })
  ])('creates the audible channel of "$title"', async (alert) => {
    const { android } = await showAlert(alert)

    expect(notifeeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android.channelId, sound: 'default' })
    )
  })

  test('makes a press launch the app', async () => {
    const { android } = await showAlert()

    expect(android.pressAction.launchActivity).toBe('default')
  })

  test('uses an icon that the Android project contains', async () => {
    const { android } = await showAlert()

    expect(existsSync(`android/app/src/main/res/drawable/${android.smallIcon}.xml`)).toBe(true)
  })

  test('escapes markup in a program title', async () => {
    const { body } = await showAlert({ body: 'Q&A <live>' })

    expect(body).toBe('Q&amp;A &lt;live>')
  })
})

describe('subscribeToPresses', () => {
  test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent]
  ])('delivers a press in the %s', async (_, emitEvent) => {
    const notification = await showAlert()
    await subscribeToPresses()

    await emitEvent({ type: EventType.PRESS, detail: { notification } })

    expect(pressListener.mock.calls).toEqual([[EXPECTED_PRESS]])
  })

  test('delivers the press that launched the app', async () => {
    const notification = await showAlert()
    await emitBackgroundEvent({ type: EventType.PRESS, detail: { notification } })
    notifeeModule.getInitialNotification.mockResolvedValueOnce({ notification })

    await subscribeToPresses()

    expect(pressListener.mock.calls).toEqual([[EXPECTED_PRESS]])
  })

  test('delivers a press once when it is both the initial notification and an event', async () => {
    const notification = await showAlert()
    notifeeModule.getInitialNotification.mockResolvedValueOnce({ notification })
    await subscribeToPresses()

    emitForegroundEvent({ type: EventType.PRESS, detail: { notification } })

    expect(pressListener).toHaveBeenCalledTimes(1)
  })

  test('delivers the press of a later alert with the same id', async () => {
    await subscribeToPresses()

    emitForegroundEvent({ type: EventType.PRESS, detail: { notification: await showAlert() } })
    emitForegroundEvent({ type: EventType.PRESS, detail: { notification: await showAlert() } })

    expect(pressListener).toHaveBeenCalledTimes(2)
  })

  test('ignores a dismissal', async () => {
    const notification = await showAlert()
    await subscribeToPresses()

    emitForegroundEvent({ type: EventType.DISMISSED, detail: { notification } })

    expect(pressListener).not.toHaveBeenCalled()
  })
})
