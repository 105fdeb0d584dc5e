import { addMinutes } from 'date-fns'
import { formatInTimeZone } from 'date-fns-tz'

import { startFakeArgus } from '#test/helpers/fake-argus.js'

// New York leaves DST at 2027-11-07T06:00Z; Adelaide enters it at 2027-10-02T16:30Z.
const AIRINGS = [
  {
    situation: 'on the previous day of the server, after DST has ended',
    timeZone: 'America/New_York',
    now: '2027-11-05T12:30:00Z',
    start: '2027-11-09T04:30:00.000Z',
    expectedRuleValues: ['2027-11-08T00:00:00', '23:30:00']
  },
  {
    situation: 'on the next day of the server, after DST has begun',
    timeZone: 'Australia/Adelaide',
    now: '2027-10-01T12:30:00Z',
    start: '2027-10-04T13:30:00.000Z',
    expectedRuleValues: ['2027-10-05T00:00:00', '00:00:00']
  }
]

let argus

afterEach(() => argus.stop())

describe.each(AIRINGS)('an airing $situation', ({ timeZone, now, start, expectedRuleValues }) => {
  let programs

  const recordOnce = () => argus.client.createSchedule({
    schedule: { name: 'Once', type: 'once', programId: programs[0].id }
  })

  beforeEach(async () => {
    argus = await startFakeArgus({ timeZone, now })
    programs = await argus.client.listPrograms({
      from: start,
      to: addMinutes(start, 1).toISOString(),
      channelIds: [argus.state.channels[1].ChannelId]
    })
  })

  test('is listed at its UTC time', () => {
    expect(programs).toMatchObject([{ start }])
  })

  test('is scheduled with the local date and time of the server', async () => {
    const schedule = await recordOnce()

    const [{ body }] = argus.listRequests('SaveSchedule')
    const timeRules = body.Rules.filter(({ Type }) => ['OnDate', 'AroundTime'].includes(Type))
    expect(timeRules.flatMap((rule) => rule.Arguments)).toEqual(expectedRuleValues)
    expect(schedule.nextRunAt).toBe(start)
  })

  test('can be cancelled', async () => {
    const programId = programs[0].id
    await recordOnce()

    await argus.client.cancelProgram({ programId })

    expect(await argus.client.getProgram({ programId })).toMatchObject({ isScheduled: false })
  })
})

test('a window and its day match the airings in the zone of the phone', async () => {
  argus = await startFakeArgus({ timeZone: 'America/New_York', now: '2027-01-08T12:30:00Z' })
  const timeZone = 'Asia/Tokyo'

  const { id } = await argus.client.createSchedule({
    schedule: {
      name: 'Monday morning news',
      type: 'custom',
      titleRule: 'Metro Report',
      days: [1],
      windowStart: '06:00',
      windowEnd: '11:00',
      timeZone
    }
  })

  const localStarts = (await argus.client.listUpcomingRecordings())
    .filter(({ scheduleId }) => scheduleId === id)
    .map(({ start }) => formatInTimeZone(start, timeZone, 'EEE HH:mm'))
  expect(localStarts).toEqual(['Mon 08:30'])
})
