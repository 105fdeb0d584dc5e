import { setImmediate as flushPromises } from 'node:timers/promises'
import { DeviceEventEmitter } from 'react-native'
import nativeModule from 'react-native-background-fetch/src/NativeBackgroundFetch'

import { createBackgroundPolling, registerHeadlessPoll } from '#app/native/background-polling.js'
import { runHeadlessTask } from './helpers/headless-tasks.js'

jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn()
}))

const runPoll = jest.fn()
const backgroundPolling = createBackgroundPolling(runPoll)

beforeEach(() => jest.clearAllMocks())

async function deliverToCallback (event) {
  await backgroundPolling.start({ intervalMinutes: 15 })
  DeviceEventEmitter.emit('fetch', event)
  await flushPromises()
}

async function deliverToHeadlessTask (event) {
  registerHeadlessPoll(runPoll)
  runHeadlessTask('BackgroundFetch', event)
  await flushPromises()
}

test('schedules a job that survives termination and reboot', async () => {
  await backgroundPolling.start({ intervalMinutes: 15 })

  expect(nativeModule.configure).toHaveBeenCalledWith(
    expect.objectContaining({ enableHeadless: true, startOnBoot: true, stopOnTerminate: false })
  )
})

test.each([[5, 15], [30, 30]])('schedules %i minutes as %i', async (intervalMinutes, expected) => {
  await backgroundPolling.start({ intervalMinutes })

  expect(nativeModule.configure.mock.lastCall[0].minimumFetchInterval).toBe(expected)
})

test('stop cancels the default job', async () => {
  await backgroundPolling.stop()

  expect(nativeModule.stop).toHaveBeenCalledWith(null)
})

describe.each([
  ['callback', deliverToCallback],
  ['headless task', deliverToHeadlessTask]
])('the %s', (_, deliverEvent) => {
  test('polls and finishes the job', async () => {
    await deliverEvent({ taskId: 'job', timeout: false })

    expect(runPoll).toHaveBeenCalledTimes(1)
    expect(nativeModule.finish).toHaveBeenCalledWith('job')
  })

  test('does not finish the job while the poll is pending', async () => {
    runPoll.mockReturnValueOnce(new Promise(() => {}))

    await deliverEvent({ taskId: 'job', timeout: false })

    expect(nativeModule.finish).not.toHaveBeenCalled()
  })

  test('finishes a job that timed out without polling', async () => {
    await deliverEvent({ taskId: 'job', timeout: true })

    expect(runPoll).not.toHaveBeenCalled()
    expect(nativeModule.finish).toHaveBeenCalledWith('job')
  })
})
