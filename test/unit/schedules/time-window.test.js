import { completeWindow, parseTypedTime } from '#app/schedules/time-window.js'

test.each([
  ['20:15', '20:15'],
  [' 20.15 ', '20:15'],
  ['20h15', '20:15'],
  ['2015', '20:15'],
  ['130', '01:30'],
  ['20', '20:00'],
  ['24:00', '00:00'],
  ['8:15 PM', '20:15'],
  ['8 p.m.', '20:00'],
  ['12:30am', '00:30'],
  ['12pm', '12:00'],
  ['', null],
  ['24:30', null],
  ['20:60', null],
  ['20:1', null],
  ['13 pm', null]
])('reads %j as %j', (text, expected) => {
  expect(parseTypedTime(text, { uses24HourClock: true })).toBe(expected)
})

test('with a 12-hour clock, only a time that could be either half needs AM or PM', () => {
  expect(parseTypedTime('8:15', { uses24HourClock: false })).toBeNull()
  expect(parseTypedTime('20:15', { uses24HourClock: false })).toBe('20:15')
})

test('a window with only an end starts an hour earlier, across midnight', () => {
  const timeWindow = completeWindow({ windowStart: null, windowEnd: '00:30' })

  expect(timeWindow).toEqual({ windowStart: '23:30', windowEnd: '00:30' })
})
