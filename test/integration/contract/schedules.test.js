import { randomUUID } from 'node:crypto'

import { waitUntil } from '#test/helpers/wait-until.js'
import { describeEachServer, findUnscheduledProgram } from './servers.js'

const SCHEDULE_NAME = 'Contract test'

describeEachServer((server) => {
  let program
  let createdIds

  async function createSchedule (fields) {
    const input = { name: SCHEDULE_NAME, priority: 'high', ...fields }
    const schedule = await server.client.createSchedule({ schedule: input })
    createdIds.push(schedule.id)
    return schedule
  }

  const createOnceSchedule = () => createSchedule({ type: 'once', programId: program.id })
  const createSeries = () =>
    createSchedule({ type: 'series', titleRule: program.title, skipDuplicates: false })

  async function findUpcomingRecording () {
    const upcomingRecordings = await server.client.listUpcomingRecordings()
    return upcomingRecordings.find(({ programId }) => programId === program.id)
  }

  beforeEach(async () => {
    createdIds = []
    program = await findUnscheduledProgram(server.client)
  })
  afterEach(async () => {
    await server.client.restoreProgram({ programId: program.id })
    for (const scheduleId of createdIds) await server.client.deleteSchedule({ scheduleId })
  })

  test('marks the program of a new series as scheduled', async () => {
    const schedule = await createSeries()

    expect(await server.client.getProgram({ programId: program.id }))
      .toMatchObject({ isScheduled: true, scheduleId: schedule.id })
  })

  test('lists a schedule as its create returned it', async () => {
    const schedule = await createOnceSchedule()

    expect(await server.client.listSchedules()).toContainEqual(schedule)
  })

  test('plans exactly one airing for a once schedule', async () => {
    const schedule = await createOnceSchedule()

    const upcomingRecordings = await server.client.listUpcomingRecordings()

    expect(schedule)
      .toMatchObject({ type: 'once', programId: program.id, nextRunAt: program.start })
    expect(upcomingRecordings.filter(({ scheduleId }) => scheduleId === schedule.id))
      .toMatchObject([{ programId: program.id, start: program.start, status: 'scheduled' }])
  })

  test('keeps all recordings and skips duplicates by default', async () => {
    const schedule = await createSchedule({ type: 'series', titleRule: 'Not in the guide' })

    expect(schedule).toMatchObject({
      type: 'series', titleMatch: 'exact', keepPolicy: 'all', skipDuplicates: true, isActive: true
    })
  })

  test('stores every field of a custom schedule', async () => {
    const fields = {
      type: 'custom',
      titleRule: 'Café & 100%',
      titleMatch: 'contains',
      channelId: program.channelId,
      days: [0, 3, 6],
      windowStart: '22:00',
      windowEnd: '01:30',
      preMin: 0,
      postMin: 60,
      keepPolicy: 'days',
      keepValue: 14,
      priority: 'low',
      skipDuplicates: false,
      isActive: false
    }

    const { id } = await createSchedule(fields)

    expect(await server.client.getSchedule({ scheduleId: id })).toMatchObject(fields)
  })

  test('rejects an empty title with a field error', async () => {
    await expect(createSchedule({ type: 'series', titleRule: ' ', titleMatch: 'contains' }))
      .rejects.toMatchObject({ code: 'validation_failed', fieldErrors: [{ field: 'titleRule' }] })
  })

  test('changes only the given fields', async () => {
    const schedule = await createOnceSchedule()

    const updated = await server.client.updateSchedule({ schedule, changes: { postMin: 20 } })

    expect(updated).toEqual({ ...schedule, postMin: 20, lastModified: expect.any(String) })
  })

  test('plans nothing for a deactivated schedule', async () => {
    const schedule = await createOnceSchedule()

    const updated = await server.client.updateSchedule({ schedule, changes: { isActive: false } })

    expect(updated.nextRunAt).toBeNull()
    expect(await findUpcomingRecording()).toBeUndefined()
  })

  test('rejects the edit of a stale schedule with schedule_modified', async () => {
    const schedule = await createOnceSchedule()
    await server.client.updateSchedule({ schedule, changes: { name: 'First edit' } })

    await expect(server.client.updateSchedule({ schedule, changes: { name: 'Second edit' } }))
      .rejects.toMatchObject({ code: 'schedule_modified' })
  })

  test('rejects a deleted schedule with not_found', async () => {
    const { id: scheduleId } = await createOnceSchedule()

    await server.client.deleteSchedule({ scheduleId })

    await expect(server.client.getSchedule({ scheduleId }))
      .rejects.toMatchObject({ code: 'not_found' })
  })

  test('treats the delete of an unknown schedule as done', async () => {
    expect(await server.client.deleteSchedule({ scheduleId: randomUUID() })).toBeNull()
  })

  test('cancels one airing', async () => {
    const schedule = await createSeries()

    await server.client.cancelProgram({ programId: program.id })

    expect(await findUpcomingRecording()).toMatchObject({ status: 'cancelled' })
    expect(await server.client.getProgram({ programId: program.id }))
      .toMatchObject({ isScheduled: false, scheduleId: schedule.id })
  })

  test('ends the recording of an airing that is cancelled while on air', async () => {
    const { programId, title } = await waitUntil(async () => {
      const upcomingRecordings = await server.client.listUpcomingRecordings()
      return upcomingRecordings.find(({ status }) => status === 'recording')
    })

    await server.client.cancelProgram({ programId })

    await waitUntil(async () => {
      const activeRecordings = await server.client.listActiveRecordings()
      return activeRecordings.every(({ programTitle }) => programTitle !== title)
    })
  })

  test('restores a cancelled airing', async () => {
    await createSeries()
    await server.client.cancelProgram({ programId: program.id })

    await server.client.restoreProgram({ programId: program.id })

    expect(await findUpcomingRecording()).toMatchObject({ status: 'scheduled' })
  })
})
