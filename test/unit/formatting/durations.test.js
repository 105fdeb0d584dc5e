import { formatDuration, formatPosition, formatTimeLeft } from '#app/formatting/durations.js'

test.each([
  [-5, '0 s'],
  [45, '45 s'],
  [3480, '58 min'],
  [3590, '1 h'],
  [5760, '1 h 36 min']
])('formatDuration formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected)
})

test.each([
  [-1, '0:00'],
  [185.9, '3:05'],
  [1390, '23:10'],
  [3723, '1:02:03']
])('formatPosition formats %d seconds as %s', (positionSec, expected) => {
  expect(formatPosition(positionSec)).toBe(expected)
})

test('formatTimeLeft does not count the seconds of the last minute', () => {
  const now = new Date('2027-01-08T20:59:50Z')

  expect(formatTimeLeft('2027-01-08T21:00:00Z', now)).toBe('1 min left')
})
