import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'

import { addHours, addMinutes } from 'date-fns'

import { insertChannel, insertProgram } from '#test/helpers/guide-factories.js'
import { insertOnceSchedule, insertTestSchedule } from '#test/helpers/schedule-factories.js'
import { startTestServer } from '#test/helpers/test-server.js'

const start = addHours(new Date(), 5)

let server
let channel

beforeEach(async () => {
  server = await startTestServer()
  channel = await insertChannel(server.database)
})

afterEach(() => server.stop())

async function replaceGuide (programOverrides) {
  await server.database.query('DELETE FROM programs')
  const programs = await Promise.all(programOverrides.map((overrides) =>
    insertProgram(server.database, { channelId: channel.id, ...overrides })
  ))
  await server.services.planStore.replan()
  return programs
}

function buildConsecutiveEpisodes (firstStart) {
  return ['s1e1', 's1e2', 's1e3'].map((episodeKey, index) => (
    { episodeKey, start: addHours(firstStart, index) }
  ))
}

async function listUpcomingStatuses () {
  const { body } = await server.api.get('/upcoming-recordings').expect(200)
  return body.map(({ programId, status }) => [programId, status])
}

test('a cancelled episode stays cancelled after two imports and a restart', async () => {
  const guide = [0, 1, 2].map((hours) => ({ start: addHours(start, hours) }))
  await insertTestSchedule(server.database)
  const [first, second, third] = await replaceGuide(guide)

  await server.api.put(`/cancelled-programs/${second.id}`).expect(204)
  await replaceGuide(guide)
  await replaceGuide(guide)
  await server.restart()

  assert.deepEqual(await listUpcomingStatuses(), [
    [first.id, 'scheduled'], [second.id, 'cancelled'], [third.id, 'scheduled']
  ])
})

test('a cancellation follows a moved program', async () => {
  await insertTestSchedule(server.database)
  const [program] = await replaceGuide([{ start }])
  await server.api.put(`/cancelled-programs/${program.id}`).expect(204)

  const [movedProgram] = await replaceGuide([{ start: addMinutes(start, 15) }])

  assert.deepEqual(await listUpcomingStatuses(), [[movedProgram.id, 'cancelled']])
})

test('the cancellation of a dropped bulletin does not pass to the next bulletin', async () => {
  await insertTestSchedule(server.database)
  const [bulletin] = await replaceGuide([{ start }, { start: addHours(start, 2) }])
  await server.api.put(`/cancelled-programs/${bulletin.id}`).expect(204)

  const [nextBulletin] = await replaceGuide([{ start: addHours(start, 2) }])

  assert.deepEqual(await listUpcomingStatuses(), [[nextBulletin.id, 'scheduled']])
})

test('cancellations stay with their episodes when a series shifts by one slot', async () => {
  await insertTestSchedule(server.database)
  const [, ...cancelledPrograms] = await replaceGuide(buildConsecutiveEpisodes(start))
  for (const { id } of cancelledPrograms) await server.api.put(`/cancelled-programs/${id}`)

  const [first, second, third] = await replaceGuide(buildConsecutiveEpisodes(addHours(start, 1)))

  assert.deepEqual(await listUpcomingStatuses(), [
    [first.id, 'scheduled'], [second.id, 'cancelled'], [third.id, 'cancelled']
  ])
})

test('a once schedule follows its episode when another episode takes its slot', async () => {
  const [, second] = await replaceGuide(buildConsecutiveEpisodes(start))
  await insertOnceSchedule(server.database, second)

  const [, movedSecond] = await replaceGuide(buildConsecutiveEpisodes(addHours(start, 1)))

  assert.deepEqual(await listUpcomingStatuses(), [[movedSecond.id, 'scheduled']])
})

test('a new once schedule overrides an earlier cancellation of its program', async () => {
  const [program] = await replaceGuide([{ start }])
  await server.api.put(`/cancelled-programs/${program.id}`).expect(204)

  await server.api.post('/schedules').send({ name: 'Once', type: 'once', programId: program.id })

  assert.deepEqual(await listUpcomingStatuses(), [[program.id, 'scheduled']])
})

test('a moved program can be restored by its new id', async () => {
  await insertTestSchedule(server.database)
  const [program] = await replaceGuide([{ start }])
  await server.api.put(`/cancelled-programs/${program.id}`).expect(204)
  const [movedProgram] = await replaceGuide([{ start: addMinutes(start, 15) }])

  await server.api.delete(`/cancelled-programs/${movedProgram.id}`).expect(204)
  await server.restart()

  assert.deepEqual(await listUpcomingStatuses(), [[movedProgram.id, 'scheduled']])
})

test('a once schedule follows its program by 15 minutes, not to a farther airing', async () => {
  const [program] = await replaceGuide([{ start }])
  await insertOnceSchedule(server.database, program)

  const [movedProgram] = await replaceGuide([
    { start: addMinutes(start, 15) }, { start: addMinutes(start, -60) }
  ])

  assert.deepEqual(await listUpcomingStatuses(), [[movedProgram.id, 'scheduled']])
})

test('following a moved program leaves lastModified alone', async () => {
  const [program] = await replaceGuide([{ start }])
  const schedule = await insertOnceSchedule(server.database, program)

  const [movedProgram] = await replaceGuide([{ start: addMinutes(start, 15) }])

  const { body } = await server.api.get(`/schedules/${schedule.id}`).expect(200)
  assert.equal(body.programId, movedProgram.id)
  assert.equal(body.lastModified, schedule.lastModified.toISOString())
})

const GUIDES_WITHOUT_THE_AIRING = {
  'a gap': [],
  'only another episode nearby': [{ start: addMinutes(start, 30), episodeKey: 's1e2' }],
  'the episode more than 3 hours later': [{ start: addMinutes(start, 181), episodeKey: 's1e1' }]
}

for (const [description, guide] of Object.entries(GUIDES_WITHOUT_THE_AIRING)) {
  test(`a once schedule keeps its stored time when the guide has ${description}`, async () => {
    const [program] = await replaceGuide([{ start, episodeKey: 's1e1' }])
    await insertOnceSchedule(server.database, program)

    await replaceGuide(guide)

    assert.deepEqual(await listUpcomingStatuses(), [[program.id, 'scheduled']])
  })
}

test('a once schedule that is over does not follow to the next airing', async () => {
  const [program] = await replaceGuide([{ start: addHours(new Date(), -1) }])
  await insertOnceSchedule(server.database, program)

  await replaceGuide([{ start: addHours(new Date(), 1) }])

  assert.deepEqual(await listUpcomingStatuses(), [])
})

test('a once schedule is deleted a day after its program', async () => {
  const programs = await replaceGuide([
    { title: 'Two days ago', start: addHours(new Date(), -48) },
    { title: 'This morning', start: addHours(new Date(), -6) }
  ])
  for (const program of programs) await insertOnceSchedule(server.database, program)

  await server.services.planStore.replan()

  const { body } = await server.api.get('/schedules').expect(200)
  assert.deepEqual(body.map(({ name }) => name), ['This morning'])
})

test('a series ignores a channel that has left the playlist', async () => {
  const hiddenChannel = await insertChannel(server.database, { isHidden: true })
  await insertTestSchedule(server.database)

  await replaceGuide([{ start, channelId: hiddenChannel.id }])

  assert.deepEqual(await listUpcomingStatuses(), [])
})
