import { getJson } from '#app/api/argus/request.js'
import { startFakeArgus } from '#test/helpers/fake-argus.js'

let argus
let entry
let cancelUrls

beforeEach(async () => {
  argus = await startFakeArgus()
  entry = (await getJson(argus.connection, 'Control/UpcomingRecordings/7'))[0]
  cancelUrls = []
  argus.overrides.use('/Scheduler/CancelUpcomingProgram', (request, response) => {
    cancelUrls.push(request.url)
    response.end()
  })
})
afterEach(() => argus.stop())

/** Replaces the plan with one copy of `entry` for each element of `programChanges`. */
function overridePlan (programChanges) {
  const entries = programChanges.map((changes) => ({
    ...entry,
    Program: { ...entry.Program, ...changes }
  }))
  argus.overrides.get('/Control/UpcomingRecordings/7', (request, response) => {
    response.json(entries)
  })
}

describe('an airing of a manual schedule', () => {
  beforeEach(() => overridePlan([{ GuideProgramId: null, Title: 'Manual' }]))

  test('can be opened although it is not in the guide', async () => {
    const [{ programId }] = await argus.client.listUpcomingRecordings()

    expect(await argus.client.getProgram({ programId }))
      .toMatchObject({ title: 'Manual', isScheduled: true })
  })

  test('is cancelled without guideProgramId', async () => {
    const [{ programId }] = await argus.client.listUpcomingRecordings()

    await argus.client.cancelProgram({ programId })

    expect(cancelUrls).toEqual([expect.not.stringContaining('guideProgramId')])
  })
})

describe('an airing that two schedules match', () => {
  beforeEach(() => overridePlan([
    { ScheduleId: 'skipping', IsCancelled: true, CancellationReason: 3 },
    { ScheduleId: 'recording' }
  ]))

  test('is listed once, under the schedule that records it', async () => {
    expect(await argus.client.listUpcomingRecordings())
      .toMatchObject([{ scheduleId: 'recording', status: 'scheduled' }])
  })

  test('is cancelled in both', async () => {
    const [{ programId }] = await argus.client.listUpcomingRecordings()

    await argus.client.cancelProgram({ programId })

    expect(cancelUrls.map((url) => url.split('/')[1])).toEqual(['skipping', 'recording'])
  })
})
