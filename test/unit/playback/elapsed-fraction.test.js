import { getElapsedFraction } from '#app/playback/elapsed-fraction.js'

const start = '2027-01-08T20:00:00Z'
const stop = '2027-01-08T21:00:00Z'

test.each([
  ['2027-01-08T19:00:00Z', 0],
  ['2027-01-08T20:15:00Z', 0.25],
  ['2027-01-08T22:00:00Z', 1]
])('at %s the elapsed fraction of 20:00 to 21:00 is %d', (now, expected) => {
  expect(getElapsedFraction({ start, stop }, new Date(now))).toBe(expected)
})

test('an empty interval has fully elapsed', () => {
  expect(getElapsedFraction({ start, stop: start }, new Date(start))).toBe(1)
})
