import { buildSchedule } from '#test/helpers/api-factories.js'
import { createPollerWithBaseline } from './poller.js'

const ORIGINAL = buildSchedule({ id: 'schedule-1', lastModified: '2027-01-01T12:00:00.000Z' })
const EDITED = { ...ORIGINAL, lastModified: '2027-01-08T21:00:00.000Z' }
const SAVED_AT = '2027-01-08T21:00:00.000Z'

function createPollerWithOwnSave (baselineSchedules, ownSave) {
  const poller = createPollerWithBaseline({ schedules: baselineSchedules })
  poller.state = { ...poller.state, ownSaves: [{ savedAt: SAVED_AT, ...ownSave }] }
  return poller
}

test('reports a schedule with a newer lastModified', () => {
  const alerts = createPollerWithBaseline({ schedules: [ORIGINAL] }).poll({ schedules: [EDITED] })

  expect(alerts).toMatchObject([{
    preference: 'alertSchedule',
    title: 'Schedule changed',
    body: 'Harbour Street was edited',
    path: '/schedules/schedule-1'
  }])
})

test('reports an added schedule', () => {
  const alerts = createPollerWithBaseline().poll({ schedules: [ORIGINAL] })

  expect(alerts).toMatchObject([{ title: 'Schedule changed', body: 'Harbour Street was added' }])
})

test('reports an edit only once', () => {
  const poller = createPollerWithBaseline({ schedules: [ORIGINAL] })
  poller.poll({ schedules: [EDITED] })

  expect(poller.poll({ schedules: [EDITED] })).toEqual([])
})

describe('a confirmed own save', () => {
  const ownSave = { scheduleId: 'schedule-1', lastModified: EDITED.lastModified }

  test('is not reported by a poll 5 minutes later, or by the next one', () => {
    const poller = createPollerWithOwnSave([ORIGINAL], ownSave)

    expect(poller.poll({ schedules: [EDITED], requestedAt: '2027-01-08T21:05:00Z' })).toEqual([])
    expect(poller.poll({ schedules: [EDITED], requestedAt: '2027-01-08T21:10:00Z' })).toEqual([])
  })

  test('is not reported after a poll whose snapshot predates it', () => {
    const poller = createPollerWithOwnSave([ORIGINAL], ownSave)
    poller.poll({ schedules: [ORIGINAL], requestedAt: SAVED_AT })

    expect(poller.poll({ schedules: [EDITED], requestedAt: '2027-01-08T21:05:00Z' })).toEqual([])
  })

  test('does not hide an edit that another client makes within 60 s', () => {
    const poller = createPollerWithOwnSave([ORIGINAL], ownSave)
    const schedules = [{ ...ORIGINAL, lastModified: '2027-01-08T21:00:10.000Z' }]

    expect(poller.poll({ schedules, requestedAt: '2027-01-08T21:00:20Z' })).toHaveLength(1)
  })
})

describe('an own save without a response', () => {
  test.each([
    ['2027-01-08T21:01:00Z', 0],
    ['2027-01-08T21:01:01Z', 1]
  ])('hides the edit for 60 s: a poll at %s gives %i alerts', (requestedAt, alertCount) => {
    const poller = createPollerWithOwnSave([ORIGINAL], { scheduleId: 'schedule-1' })

    expect(poller.poll({ schedules: [EDITED], requestedAt })).toHaveLength(alertCount)
  })

  test('hides only the added schedule with its name', () => {
    const poller = createPollerWithOwnSave([], { name: 'Harbour Street' })
    const schedules = [ORIGINAL, buildSchedule({ id: 'schedule-2', name: 'Night Tram' })]

    expect(poller.poll({ schedules })).toMatchObject([{ body: 'Night Tram was added' }])
  })
})
