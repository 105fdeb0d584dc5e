import { addHours } from 'date-fns'
import fc from 'fast-check'

import { buildActiveRecording, buildRecording, buildSchedule } from '#test/helpers/api-factories.js'
import { createPoller, createPollerWithBaseline } from './poller.js'

const POPULATED_SNAPSHOT = {
  activeRecordings: [buildActiveRecording({ recordingId: 'recording-1' })],
  endedRecordings: [buildRecording({ id: 'recording-2' })],
  schedules: [buildSchedule()]
}

test('the first poll only stores the baseline', () => {
  expect(createPoller().poll(POPULATED_SNAPSHOT)).toEqual([])
})

test.each([
  ['2027-01-10T12:00:00Z', 3],
  ['2027-01-15T12:00:00Z', 0]
])('a baseline expires after days: a poll at %s gives %i alerts', (requestedAt, alertCount) => {
  const poller = createPollerWithBaseline({ requestedAt: '2027-01-08T12:00:00Z' })

  expect(poller.poll({ ...POPULATED_SNAPSHOT, requestedAt })).toHaveLength(alertCount)
})

describe('for any recordings, poll times and clock skew', () => {
  const PARAMETERS = { seed: 20270108, numRuns: 300 }
  const timelineArbitrary = fc.record({
    airings: fc.array(fc.record({
      startHour: fc.integer({ min: -60, max: 150 }),
      durationHours: fc.integer({ min: 0, max: 30 }),
      status: fc.constantFrom('complete', 'partial', 'failed')
    })),
    pollGapsHours: fc.array(fc.integer({ min: 0, max: 40 }), { minLength: 1 }),
    clockSkewHours: fc.integer({ min: -10_000, max: 10_000 })
  })
  const formatHour = (hour) => addHours('2027-01-08T00:00:00Z', hour).toISOString()

  /** Polls a model of the server at hour 0 and after each gap. */
  function simulateTimeline ({ airings, pollGapsHours, clockSkewHours }) {
    const recordings = airings.map(({ startHour, durationHours, status }, index) => {
      const [start, stop] = [startHour, startHour + durationHours].map(formatHour)
      return buildRecording({ id: `recording-${index}`, start, stop, status })
    })
    const pollHours = [0]
    for (const gapHours of pollGapsHours) pollHours.push(pollHours.at(-1) + gapHours)

    const poller = createPoller()
    const alerts = pollHours.flatMap((hour) => {
      const now = formatHour(hour)
      const endedAfter = poller.state.endedAfter ?? ''
      return poller.poll({
        requestedAt: formatHour(hour + clockSkewHours),
        activeRecordings: recordings
          .filter(({ start, stop }) => start <= now && now < stop)
          .map(({ id, stop }) => buildActiveRecording({ recordingId: id, stop })),
        endedRecordings: recordings.filter(({ stop }) => endedAfter < stop && stop <= now)
      })
    })

    const listTitles = (recordingId, preference) => alerts
      .filter((alert) => alert.id === `recording/${recordingId}` && alert.preference === preference)
      .map(({ title }) => title)
    return { recordings, pollTimes: pollHours.map(formatHour), listTitles }
  }

  test('each end after the baseline is reported once, with its outcome', () => {
    fc.assert(fc.property(timelineArbitrary, (timeline) => {
      const { recordings, pollTimes, listTitles } = simulateTimeline(timeline)

      for (const { id, stop, status } of recordings) {
        const isObserved = pollTimes[0] < stop && stop <= pollTimes.at(-1)
        const title = status === 'failed' ? 'Recording failed' : 'Recording finished'
        expect(listTitles(id, 'alertEnd')).toEqual(isObserved ? [title] : [])
      }
    }), PARAMETERS)
  })

  test('each start after the baseline is reported once if a poll sees it active', () => {
    fc.assert(fc.property(timelineArbitrary, (timeline) => {
      const { recordings, pollTimes, listTitles } = simulateTimeline(timeline)

      for (const { id, start, stop } of recordings) {
        const isSeenActive = pollTimes.some((time) => start <= time && time < stop)
        const isObserved = pollTimes[0] < start && isSeenActive
        expect(listTitles(id, 'alertStart')).toEqual(isObserved ? ['Recording started'] : [])
      }
    }), PARAMETERS)
  })
})
