import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { afterEach, beforeEach, test } from 'node:test'

import { getJson } from '#test/helpers/api.js'
import { insertChannel, insertProgram } from '#test/helpers/guide-factories.js'
import { startTestServer } from '#test/helpers/test-server.js'

const SERIES_INPUT = { name: 'News', type: 'series', titleRule: 'Evening News' }

let server
let program

beforeEach(async () => {
  server = await startTestServer({ config: { tunerCount: 1 } })
  const channel = await insertChannel(server.database)
  program = await insertProgram(server.database, { channelId: channel.id, title: 'Evening News' })
})

afterEach(() => server.stop())

async function createSchedule (input) {
  const { body } = await server.api.post('/schedules').send(input).expect(201)
  return body
}

async function insertSimultaneousProgram (title) {
  const channel = await insertChannel(server.database)
  return insertProgram(server.database, { channelId: channel.id, title, start: program.start })
}

test('a new schedule gets the default padding, keep policy and priority', async () => {
  const { preMin, postMin, keepPolicy, priority } = await createSchedule(SERIES_INPUT)

  assert.deepEqual([preMin, postMin, keepPolicy, priority], [2, 5, 'all', 'normal'])
})

test('the response to a create holds the next run', async () => {
  const { nextRunAt } = await createSchedule(SERIES_INPUT)

  assert.equal(nextRunAt, program.start.toISOString())
})

test('a title typed with stray spaces, a line break and other case matches', async () => {
  const { nextRunAt } = await createSchedule({ ...SERIES_INPUT, titleRule: ' evening  NEWS\n' })

  assert.equal(nextRunAt, program.start.toISOString())
})

test('a contains rule finds a title by a part of it', async () => {
  const input = { ...SERIES_INPUT, titleRule: 'ning ne', titleMatch: 'contains' }

  assert.equal((await createSchedule(input)).nextRunAt, program.start.toISOString())
})

test('% and _ in a title are text, not wildcards', async () => {
  const input = { ...SERIES_INPUT, titleRule: 'ev_ning%', titleMatch: 'contains' }

  assert.equal((await createSchedule(input)).nextRunAt, null)
})

test('a once schedule takes its title and channel from the program', async () => {
  const schedule = await createSchedule({ name: 'Tonight', type: 'once', programId: program.id })

  assert.deepEqual([schedule.titleRule, schedule.channelId], ['Evening News', program.channelId])
})

test('a repeated create with the same id makes one schedule', async () => {
  const input = { ...SERIES_INPUT, id: randomUUID() }

  await Promise.all([createSchedule(input), createSchedule(input)])

  assert.equal((await getJson(server, '/schedules')).length, 1)
})

test('schedules are listed by name', async () => {
  for (const name of ['news', 'Été', 'Quiz']) await createSchedule({ ...SERIES_INPUT, name })

  const schedules = await getJson(server, '/schedules')

  assert.deepEqual(schedules.map(({ name }) => name), ['Été', 'news', 'Quiz'])
})

test('pausing a schedule removes its upcoming recordings', async () => {
  const schedule = await createSchedule(SERIES_INPUT)

  await server.api.put(`/schedules/${schedule.id}`).send({ ...schedule, isActive: false })

  assert.deepEqual(await getJson(server, '/upcoming-recordings'), [])
})

test('an update with a stale lastModified is refused and changes nothing', async () => {
  const schedule = await createSchedule(SERIES_INPUT)
  const path = `/schedules/${schedule.id}`
  await server.api.put(path).send({ ...schedule, name: 'First edit' }).expect(200)

  const { body } = await server.api.put(path).send({ ...schedule, name: 'Second edit' }).expect(409)

  assert.equal(body.code, 'schedule_modified')
  assert.equal((await getJson(server, path)).name, 'First edit')
})

test('deleting a schedule removes its upcoming recordings', async () => {
  const schedule = await createSchedule(SERIES_INPUT)

  await server.api.delete(`/schedules/${schedule.id}`).expect(204)

  assert.deepEqual(await getJson(server, '/upcoming-recordings'), [])
})

test('unknown schedules and programs give 404', async () => {
  await server.api.get('/schedules/unknown').expect(404)
  await server.api.put('/schedules/unknown').send(SERIES_INPUT).expect(404)
  await server.api.delete('/schedules/unknown').expect(404)
  await server.api.put('/cancelled-programs/unknown').expect(404)
})

test('a conflict is listed as soon as the save returns', async () => {
  const film = await insertSimultaneousProgram('Film')
  await createSchedule(SERIES_INPUT)

  await createSchedule({ name: 'Film', type: 'once', programId: film.id, priority: 'high' })

  const entries = await getJson(server, '/upcoming-recordings')
  const conflict = entries.find(({ status }) => status === 'conflict')
  assert.deepEqual([conflict.programId, conflict.conflictingProgramIds], [program.id, [film.id]])
})

test('a preview shows a conflict with the stored schedules and saves nothing', async () => {
  await insertSimultaneousProgram('Film')
  await createSchedule(SERIES_INPUT)

  const { body } = await server.api.post('/schedules/preview')
    .send({ ...SERIES_INPUT, titleRule: 'Film' })

  assert.deepEqual(body.upcomingRecordings.map(({ status }) => status), ['conflict'])
  assert.equal((await getJson(server, '/upcoming-recordings')).length, 1)
})

test('a preview of an edit does not conflict with the schedule that it replaces', async () => {
  await insertSimultaneousProgram('Film')
  const schedule = await createSchedule(SERIES_INPUT)

  const { body } = await server.api.post('/schedules/preview')
    .send({ ...schedule, titleRule: 'Film' })

  assert.deepEqual(body.upcomingRecordings.map(({ status }) => status), ['scheduled'])
})
