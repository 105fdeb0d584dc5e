import { DeviceEventEmitter, NativeModules } from 'react-native'

import { backButton } from '#app/native/back-button.js'

const exitApp = jest.fn()
NativeModules.DeviceEventManager = { invokeDefaultBackPressHandler: exitApp }

beforeEach(() => exitApp.mockClear())

test.each([
  { isHandled: true, exitCount: 0 },
  { isHandled: false, exitCount: 1 }
])('exits $exitCount times when the handler returns $isHandled', ({ isHandled, exitCount }) => {
  const unsubscribe = backButton.subscribe(() => isHandled)

  DeviceEventEmitter.emit('hardwareBackPress')
  unsubscribe()

  expect(exitApp).toHaveBeenCalledTimes(exitCount)
})

test('does not call a handler that has unsubscribed', () => {
  const handler = jest.fn()
  const unsubscribe = backButton.subscribe(handler)

  unsubscribe()
  DeviceEventEmitter.emit('hardwareBackPress')

  expect(handler).not.toHaveBeenCalled()
})
