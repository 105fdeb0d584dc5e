import {
  emitBackgroundEvent, getDisplayedNotification, notifeeModule, runServiceTask
} from './helpers/notifee-module.js'

import { EventType } from '@notifee/react-native'
import { hoursToMilliseconds } from 'date-fns'
import { NativeModules } from 'react-native'

import { foregroundService, registerForegroundService } from '#app/native/foreground-service.js'
import { registerNotificationEvents } from '#app/native/notification-events.js'

const wakeLock = { acquireLock: jest.fn(), releaseLock: jest.fn() }
NativeModules.WakeLock = wakeLock

const onStopPress = jest.fn()
const onTaskEnd = jest.fn()
const OPTIONS = { title: 'Live TV', body: 'North One', onStopPress }

jest.useFakeTimers()
beforeAll(registerNotificationEvents)
beforeAll(registerForegroundService)
afterEach(() => foregroundService.stop())

test('starts the service through an ongoing notification', async () => {
  await foregroundService.start(OPTIONS)

  expect(getDisplayedNotification()).toMatchObject({
    title: 'Live TV',
    body: 'North One',
    android: { asForegroundService: true, ongoing: true }
  })
})

test('keeps the headless task pending, which keeps the timers running', async () => {
  await foregroundService.start(OPTIONS)

  runServiceTask().then(onTaskEnd)
  await jest.advanceTimersByTimeAsync(hoursToMilliseconds(5))

  expect(onTaskEnd).not.toHaveBeenCalled()
})

test('holds a wake lock while it runs', async () => {
  await foregroundService.start(OPTIONS)

  expect(wakeLock.acquireLock).toHaveBeenCalled()
  expect(wakeLock.releaseLock).not.toHaveBeenCalled()
})

test('takes no wake lock when Android refuses the service', async () => {
  notifeeModule.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'))

  await expect(foregroundService.start(OPTIONS)).rejects.toThrow('Start not allowed')

  expect(wakeLock.acquireLock).not.toHaveBeenCalled()
})

test('stop releases the wake lock', async () => {
  await foregroundService.start(OPTIONS)

  await foregroundService.stop()

  expect(wakeLock.releaseLock).toHaveBeenCalled()
})

test('stop ends the headless task and the native service', async () => {
  await foregroundService.start(OPTIONS)
  const task = runServiceTask()

  await foregroundService.stop()

  await expect(task).resolves.toBeUndefined()
  expect(notifeeModule.stopForegroundService).toHaveBeenCalledTimes(1)
})

test('stop ends the headless task of a service that was updated', async () => {
  await foregroundService.start(OPTIONS)
  const task = runServiceTask()
  await foregroundService.start({ ...OPTIONS, body: 'Orbit' })

  await foregroundService.stop()

  await expect(task).resolves.toBeUndefined()
})

test('ends a headless task that Android starts after the stop', async () => {
  await foregroundService.start(OPTIONS)
  await foregroundService.stop()

  await expect(runServiceTask()).resolves.toBeUndefined()
})

test('a stop during the start reaches Android after the start', async () => {
  await Promise.all([foregroundService.start(OPTIONS), foregroundService.stop()])

  const [startOrder] = notifeeModule.displayNotification.mock.invocationCallOrder
  const [stopOrder] = notifeeModule.stopForegroundService.mock.invocationCallOrder
  expect(stopOrder).toBeGreaterThan(startOrder)
})

test('the Stop action stops the service and calls onStopPress', async () => {
  await foregroundService.start(OPTIONS)
  const [{ pressAction }] = getDisplayedNotification().android.actions

  await emitBackgroundEvent({ type: EventType.ACTION_PRESS, detail: { pressAction } })

  expect(notifeeModule.stopForegroundService).toHaveBeenCalledTimes(1)
  expect(onStopPress).toHaveBeenCalledTimes(1)
})

test('stops before the 6-hour limit of a dataSync service', async () => {
  await foregroundService.start(OPTIONS)

  await jest.advanceTimersByTimeAsync(hoursToMilliseconds(5.9))

  expect(notifeeModule.stopForegroundService).toHaveBeenCalledTimes(1)
  expect(onStopPress).toHaveBeenCalledTimes(1)
})
