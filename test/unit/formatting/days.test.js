import { formatAge, formatDay, formatInlineDay } from '#app/formatting/days.js'

// Timestamps without an offset are in the local zone, so these cases hold in every zone.
const NOW = new Date('2027-01-08T20:24')

test.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-09T00:01', 'Tomorrow'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-11T20:00', 'Mon 11 Jan'],
  ['2026-12-31T21:00', 'Thu 31 Dec'],
  ['2026-01-11T20:00', '11 Jan 2026']
])('formatDay formats %s as %s', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected)
})

test.each([
  ['2027-01-09T12:00', 'tomorrow'],
  ['2027-01-11T12:00', 'Mon 11 Jan']
])('formatInlineDay formats %s as %s', (date, expected) => {
  expect(formatInlineDay(date, NOW)).toBe(expected)
})

test.each([
  ['2027-01-08T20:23:30', 'just now'],
  ['2027-01-08T20:30', 'just now'],
  ['2027-01-08T20:19', '5 minutes ago'],
  ['2027-01-08T17:30', '2 hours ago']
])('formatAge formats %s as %s', (date, expected) => {
  expect(formatAge(date, NOW)).toBe(expected)
})
