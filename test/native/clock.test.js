import { NativeModules } from 'react-native'

NativeModules.RNLocalize = { uses24HourClock: jest.fn() }

// The library looks up its native module when it loads.
const { clock } = require('#app/native/clock.js')

test.each([true, false])('returns the 24-hour setting %s synchronously', (is24Hour) => {
  NativeModules.RNLocalize.uses24HourClock.mockReturnValueOnce(is24Hour)

  expect(clock.uses24HourClock()).toBe(is24Hour)
})
