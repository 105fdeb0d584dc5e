import { createTimeFormat } from '#app/formatting/times.js'
import { describeAiringStatus } from '#app/schedules/airing-status.js'
import { indexAirings } from '#app/schedules/airings.js'
import { describeNextRun } from '#app/schedules/schedule-labels.js'
import { buildSchedule, buildUpcomingRecording } from '#test/helpers/api-factories.js'

const timeFormat = createTimeFormat({ uses24HourClock: true })
const now = new Date(2027, 0, 8, 12)
const tonight = new Date(2027, 0, 8, 20, 45).toISOString()
const tomorrow = new Date(2027, 0, 9, 18, 0).toISOString()

const airingsById = indexAirings([
  buildUpcomingRecording({ programId: 'cup', title: 'Cup Night' }),
  buildUpcomingRecording({ programId: 'film', title: 'Night Tram' }),
  buildUpcomingRecording({ programId: 'repeat', start: tomorrow })
])

beforeEach(() => jest.useFakeTimers({ now }))

test.each([
  [{ status: 'scheduled' }, ''],
  [{ status: 'duplicate' }, 'This episode was recorded before.'],
  [{ status: 'duplicate', replacementProgramId: 'repeat' }, 'Records tomorrow, 18:00 instead.'],
  [{ status: 'conflict' }, 'Other recordings use every tuner.'],
  [
    { status: 'conflict', conflictingProgramIds: ['cup', 'film'] },
    'Overlaps Cup Night and Night Tram.'
  ],
  [
    { status: 'conflict', conflictingProgramIds: ['cup'], replacementProgramId: 'repeat' },
    'Overlaps Cup Night. Records tomorrow, 18:00 instead.'
  ]
])('gives the reason for %j', (overrides, expectedReason) => {
  const airing = buildUpcomingRecording(overrides)

  expect(describeAiringStatus(airing, { airingsById, timeFormat }).reason).toBe(expectedReason)
})

test.each([
  ['Next: tomorrow, 18:00', { nextRunAt: tomorrow }, []],
  ['No tuner free today, 20:45', { nextRunAt: tomorrow }, [{ status: 'conflict', start: tonight }]],
  [
    'Next: tomorrow, 18:00',
    { nextRunAt: tomorrow },
    [{ status: 'conflict', replacementProgramId: 'repeat' }]
  ],
  ['Recording now', { isActive: false }, [{ status: 'recording' }]],
  ['Paused', { isActive: false }, []],
  ['Nothing new in the guide', {}, [{ status: 'duplicate' }]],
  ['Cancelled', { type: 'once' }, [{ status: 'cancelled' }]],
  ['Finished', { type: 'once' }, []]
])('says "%s" for the schedule %j with the airings %j', (expected, overrides, airingOverrides) => {
  const airings = airingOverrides.map((airing) => buildUpcomingRecording(airing))

  const { text } = describeNextRun(buildSchedule(overrides), { airings, timeFormat, now })

  expect(text).toBe(expected)
})
