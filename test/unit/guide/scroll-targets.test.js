import { getDayTarget, getNowTarget, getTonightTarget } from '#app/guide/scroll-targets.js'
import { createTimeline } from '#app/guide/timeline.js'

const toMs = (localTime) => new Date(localTime).getTime()
const timeline = createTimeline(toMs('2027-01-08T00:00'))

test.each([
  ['2027-01-08T20:24', '2027-01-08T20:00'],
  ['2027-01-08T20:00', '2027-01-08T19:30'],
  ['2027-01-08T00:00', '2027-01-08T00:00']
])('at %s, Now scrolls to %s', (now, expectedTime) => {
  expect(getNowTarget(timeline, toMs(now))).toBe(toMs(expectedTime))
})

test('Tonight scrolls to 20:00 today', () => {
  expect(getTonightTarget(timeline)).toBe(toMs('2027-01-08T20:00'))
})

test('another day keeps the clock time', () => {
  const targetMs = getDayTarget(timeline, {
    day: timeline.days[3],
    edgeMs: toMs('2027-01-08T21:30'),
    nowMs: toMs('2027-01-08T12:10')
  })

  expect(targetMs).toBe(toMs('2027-01-11T21:30'))
})

test('today scrolls to the present when the clock time has passed', () => {
  const targetMs = getDayTarget(timeline, {
    day: timeline.days[0],
    edgeMs: toMs('2027-01-10T06:00'),
    nowMs: toMs('2027-01-08T12:10')
  })

  expect(targetMs).toBe(toMs('2027-01-08T12:00'))
})
