import { convertWindow, getServerTimeZone } from '#app/api/argus/time-zones.js'

const WINTER_DATE = new Date('2027-01-15T12:00:00Z')

test('names the zone of the device when the server has its offset', () => {
  const serverDate = { date: WINTER_DATE, offsetMin: -WINTER_DATE.getTimezoneOffset() }

  expect(getServerTimeZone(serverDate)).toBe(Intl.DateTimeFormat().resolvedOptions().timeZone)
})

// No device is at this offset.
test('names the offset of a server in another zone', () => {
  expect(getServerTimeZone({ date: WINTER_DATE, offsetMin: -555 })).toBe('UTC-09:15')
})

test('moves the days back when the window starts on the previous day of the server', () => {
  const input = { days: [0, 3], windowStart: '01:00', windowEnd: '02:30', timeZone: 'Europe/Oslo' }

  expect(convertWindow(input, { date: WINTER_DATE, offsetMin: -300 }))
    .toEqual({ days: [6, 2], windowStart: '19:00', windowEnd: '20:30' })
})

test('moves the days forward when the window starts on the next day of the server', () => {
  const input = { days: [6], windowStart: '20:00', windowEnd: '21:00', timeZone: 'Europe/Oslo' }

  expect(convertWindow(input, { date: WINTER_DATE, offsetMin: 630 }))
    .toEqual({ days: [0], windowStart: '05:30', windowEnd: '06:30' })
})

test('leaves a window unchanged when both zones are in the same DST', () => {
  const fields = { days: [1], windowStart: '23:00', windowEnd: '01:00' }
  const serverDate = { date: new Date('2027-07-15T12:00:00Z'), offsetMin: 120 }

  expect(convertWindow({ ...fields, timeZone: 'Europe/Oslo' }, serverDate)).toEqual(fields)
})
