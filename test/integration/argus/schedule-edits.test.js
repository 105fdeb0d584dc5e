import { getJson } from '#app/api/argus/request.js'
import { startFakeArgus } from '#test/helpers/fake-argus.js'

let argus

beforeEach(async () => {
  argus = await startFakeArgus()
})
afterEach(() => argus.stop())

const findSchedule = (name) => argus.state.schedules.find(({ Name }) => Name === name)

/** Resolves with the schedule as the server sent it before the edit, and as the client saved it. */
async function editSchedule (stored, changes) {
  const received = await getJson(argus.connection, `Scheduler/ScheduleById/${stored.ScheduleId}`)
  const schedule = await argus.client.getSchedule({ scheduleId: stored.ScheduleId })
  await argus.client.updateSchedule({ schedule, changes })
  return { received, sent: argus.listRequests('SaveSchedule').at(-1).body }
}

test('renaming a schedule with unknown rules sends everything else back unchanged', async () => {
  const stored = findSchedule('Weekend racing')
  stored.Rules.push({ Type: 'RuleOfNewerServer', Arguments: ['1', 'two'] })
  stored.KeyOfNewerServer = { Nested: [null] }

  const { received, sent } = await editSchedule(stored, { name: 'Racing' })

  expect(sent).toStrictEqual({ ...received, Name: 'Racing' })
})

test('changing one padding leaves the other at the server default', async () => {
  const { sent } = await editSchedule(findSchedule('Deep Time (Any Time)'), { postMin: 10 })

  expect(sent).toMatchObject({ PreRecordSeconds: null, PostRecordSeconds: 600 })
})

test('a touched field that has its old value changes nothing', async () => {
  const changes = { preMin: 1, keepPolicy: 'all', days: [], titleRule: 'Deep Time' }

  const { received, sent } = await editSchedule(findSchedule('Deep Time (Any Time)'), changes)

  expect(sent).toStrictEqual(received)
})

test.each([
  { titleMatch: 'exact' },
  { channelId: 'another-channel' },
  { postMin: 5 },
  { keepValue: 1 },
  { priority: 'low' }
])('refuses to overwrite a read-only value with %j', async (changes) => {
  await expect(editSchedule(findSchedule('Weekend racing'), changes))
    .rejects.toMatchObject({ code: 'validation_failed' })

  expect(argus.listRequests('SaveSchedule')).toEqual([])
})

test('does not save over a rule that another client has added', async () => {
  const stored = findSchedule('Weekend racing')
  const schedule = await argus.client.getSchedule({ scheduleId: stored.ScheduleId })
  stored.Rules.push({ Type: 'DescriptionContains', Arguments: ['final'] })
  stored.LastModifiedTime = new Date()

  await expect(argus.client.updateSchedule({ schedule, changes: { name: 'Racing' } }))
    .rejects.toMatchObject({ code: 'schedule_modified' })

  expect(argus.listRequests('SaveSchedule')).toEqual([])
})

test('rejects with the text of a refused save', async () => {
  argus.switches.rejectsSaves = true

  await expect(editSchedule(findSchedule('Weekend racing'), { name: 'Racing' }))
    .rejects.toThrow('The schedule database is read-only.')
})

test('a new schedule that keeps all recordings does not allow deletion for space', async () => {
  const schedule = { name: 'News', type: 'series', titleRule: 'Metro Report', keepPolicy: 'all' }

  await argus.client.createSchedule({ schedule })

  expect(findSchedule('News')).toMatchObject({ KeepUntilMode: 1, KeepUntilValue: null })
})

test('listing schedules does not delete an obsolete one', async () => {
  const [{ next: program }] = await argus.client.listCurrentPrograms()
  const schedule = { name: 'Once', type: 'once', programId: program.id }
  await argus.client.createSchedule({ schedule })
  argus.advanceClock({ minutes: 24 * 60 })

  await argus.client.listSchedules()

  expect(findSchedule('Once')).toBeDefined()
})

test('a second list reads only the schedule whose version has changed', async () => {
  await argus.client.listSchedules()
  const firstReadCount = argus.listRequests('ScheduleById').length
  Object.assign(findSchedule('Weekend racing'), { Name: 'Racing', Version: 2 })

  const schedules = await argus.client.listSchedules()

  expect(schedules.map(({ name }) => name)).toContain('Racing')
  expect(argus.listRequests('ScheduleById')).toHaveLength(firstReadCount + 1)
})
