import { addMinutes, differenceInMinutes } from 'date-fns'

import { buildDemoPrograms } from '#dev/demo-data/programs.js'
import { buildDemoRecordings } from '#dev/demo-data/recordings.js'
import { expect, test } from '#test/fixtures/test.js'
import { probeFile } from '../../server/test/helpers/transport-stream.js'

const SCHEDULED_TITLE_PATTERN = /Cup|High Country|Harbour Street|The Lighthouse Keepers/

const START_DAYS = [
  { timeZone: 'Asia/Kathmandu', midnight: '2027-01-08T00:00+05:45' },
  { timeZone: 'Europe/Berlin', midnight: '2027-03-28T00:00+01:00' },
  { timeZone: 'Europe/Berlin', midnight: '2027-10-31T00:00+02:00' }
]

for (const { timeZone, midnight } of START_DAYS) {
  test.describe(`the demo guide, built at any time of the day from ${midnight}`, () => {
    const systemTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone
    const startTimes = Array.from({ length: 50 }, (_, index) => addMinutes(midnight, index * 29))

    test.beforeEach(() => { process.env.TZ = timeZone })
    test.afterEach(() => { process.env.TZ = systemTimeZone })

    test('has two scheduled programs on air', () => {
      for (const now of startTimes) {
        const titles = buildDemoPrograms(now)
          .filter(({ start, stop }) => start <= now && now < stop)
          .map(({ title }) => title)
          .filter((title) => SCHEDULED_TITLE_PATTERN.test(title))

        expect(titles, `at ${now}`).toEqual(['High Country', 'Cup Night'])
      }
    })

    test('has no overlapping programs', () => {
      for (const now of startTimes) {
        const overlappingPrograms = buildDemoPrograms(now).filter((program, index, programs) => {
          const nextProgram = programs[index + 1]
          return program.channelKey === nextProgram?.channelKey && program.stop > nextProgram.start
        })

        expect(overlappingPrograms, `at ${now}`).toEqual([])
      }
    })

    test('repeats an upcoming episode of a scheduled series', () => {
      for (const now of startTimes) {
        const episodeTitles = buildDemoPrograms(now)
          .filter(({ title, start }) => title === 'Harbour Street' && start > now)
          .map(({ episodeTitle }) => episodeTitle)

        expect(new Set(episodeTitles).size, `at ${now}`).toBeLessThan(episodeTitles.length)
      }
    })
  })
}

test('each recorded demo show has its own picture', () => {
  const recordings = buildDemoRecordings({ schedules: [], now: new Date() })
    .filter(({ hasThumbnail = true }) => hasThumbnail)

  const titles = new Set(recordings.map(({ title }) => title))
  const stills = new Set(recordings.map(({ still }) => still))
  expect(stills.size).toBe(titles.size)
})

test.describe('the server with demo data', () => {
  test.use({ hasDemoData: true })

  test('has a free tuner for live TV', async ({ server }) => {
    const channelId = await server.getChannelId('meridian')

    const { id: liveStreamId } = await server.client.tuneChannel({ channelId })

    await expect.poll(() => server.client.getLiveStream({ liveStreamId }))
      .toMatchObject({ state: 'live' })
  })

  test('has one upcoming conflict', async ({ server }) => {
    const upcomingRecordings = await server.client.listUpcomingRecordings()

    const conflicts = upcomingRecordings.filter(({ status }) => status === 'conflict')
    expect(conflicts).toMatchObject([{ title: 'Night Tram' }])
  })

  test('serves a video that is as long as its recording', async ({ server }) => {
    const [{ httpUrl, start, stop }] = await server.client.listRecordings()

    const { durationSec } = await probeFile(httpUrl)

    expect(durationSec / 60).toBeCloseTo(differenceInMinutes(stop, start), 0)
  })
})
