import { createTimeFormat } from '#app/formatting/times.js'

test.each([
  { uses24HourClock: true, start: '09:05', stop: '22:00', expected: '09:05–22:00' },
  { uses24HourClock: false, start: '19:45', stop: '22:00', expected: '7:45–10:00 PM' },
  { uses24HourClock: false, start: '11:30', stop: '12:30', expected: '11:30 AM–12:30 PM' }
])('formats the range $expected', ({ uses24HourClock, start, stop, expected }) => {
  const { formatTimeRange } = createTimeFormat({ uses24HourClock })

  const range = formatTimeRange({ start: `2027-01-08T${start}`, stop: `2027-01-08T${stop}` })

  expect(range).toBe(expected)
})

test('joins the day and the time', () => {
  const { formatDayAndTime } = createTimeFormat({ uses24HourClock: true })

  expect(formatDayAndTime('2027-01-09T22:30', new Date('2027-01-08T20:00'))).toBe('Tomorrow, 22:30')
})
