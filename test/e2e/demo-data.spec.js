import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { differenceInMinutes, eachMinuteOfInterval, endOfToday, startOfToday } from 'date-fns'

import { buildDemoPrograms } from '#dev/demo-data/programs.js'
import { expect, test } from '#test/fixtures/test.js'

const execFileAsync = promisify(execFile)

const START_TIMES = eachMinuteOfInterval({ start: startOfToday(), end: endOfToday() }, { step: 29 })

test('the demo guide has two scheduled programs on air at any time of day', () => {
  const scheduledTitlePattern = /Cup|High Country|Harbour Street|The Lighthouse Keepers/

  for (const now of START_TIMES) {
    const titles = buildDemoPrograms(now)
      .filter(({ start, stop }) => start <= now && now < stop)
      .map(({ title }) => title)
      .filter((title) => scheduledTitlePattern.test(title))

    expect(titles, `at ${now}`).toEqual(['High Country', 'Cup Night'])
  }
})

test('the demo guide has no overlapping programs at any time of day', () => {
  for (const now of START_TIMES) {
    const overlappingPrograms = buildDemoPrograms(now).filter((program, index, programs) => {
      const nextProgram = programs[index + 1]
      return program.channelKey === nextProgram?.channelKey && program.stop > nextProgram.start
    })

    expect(overlappingPrograms, `at ${now}`).toEqual([])
  }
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

    const { stdout } = await execFileAsync('ffprobe', ['-show_format', '-of', 'json', httpUrl])

    expect(JSON.parse(stdout).format.duration / 60).toBeCloseTo(differenceInMinutes(stop, start), 0)
  })
})
