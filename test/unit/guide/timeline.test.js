import {
  createTimeline, findDay, floorToSlot, getOffset, getTimeAtOffset
} from '#app/guide/timeline.js'

const toMs = (localTime) => new Date(localTime).getTime()
const timeline = createTimeline(toMs('2027-01-08T00:00'))

test('covers today and the next 7 days', () => {
  const dates = timeline.days.map(({ startMs }) => new Date(startMs).getDate())

  expect(dates).toEqual([8, 9, 10, 11, 12, 13, 14, 15])
})

test('getTimeAtOffset inverts getOffset', () => {
  const timeMs = toMs('2027-01-11T20:15')

  expect(getTimeAtOffset(timeline, getOffset(timeline, timeMs))).toBe(timeMs)
})

test.each([
  ['2027-01-08T20:29', '2027-01-08T20:00'],
  ['2027-01-08T20:30', '2027-01-08T20:30'],
  ['2027-01-07T23:00', '2027-01-08T00:00'],
  ['2027-01-20T12:00', '2027-01-15T23:30']
])('floorToSlot maps %s to %s', (time, expectedTime) => {
  expect(floorToSlot(timeline, toMs(time))).toBe(toMs(expectedTime))
})

test.each([
  ['2027-01-08T23:59', 0],
  ['2027-01-09T00:00', 1],
  ['2027-01-16T00:00', 7]
])('findDay maps %s to day %i', (time, expectedIndex) => {
  expect(findDay(timeline, toMs(time))).toBe(timeline.days[expectedIndex])
})
