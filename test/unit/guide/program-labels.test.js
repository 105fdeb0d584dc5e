import { formatTiming } from '#app/guide/program-labels.js'

test.each([
  ['12:00:00', '50 min'],
  ['20:24:00', 'starts in 36 min'],
  ['20:59:50', 'starts in 1 min'],
  ['21:00:00', '50 min'],
  ['21:50:00', 'ended']
])('at %s, the timing of a program from 21:00 to 21:50 is "%s"', (time, expected) => {
  const program = { start: '2027-01-08T21:00:00Z', stop: '2027-01-08T21:50:00Z' }

  expect(formatTiming(program, new Date(`2027-01-08T${time}Z`))).toBe(expected)
})
