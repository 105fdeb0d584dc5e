import assert from 'node:assert/strict'
import { after, before, beforeEach, test } from 'node:test'

import { addMinutes } from 'date-fns'

import { getJson } from '#test/helpers/api.js'
import { insertChannel, insertProgram } from '#test/helpers/guide-factories.js'
import { startTestServer } from '#test/helpers/test-server.js'

const NOW = new Date()

let server
before(async () => {
  server = await startTestServer()
  await insertChannel(server.database, { id: 'one' })
  await insertChannel(server.database, { id: 'two' })
  await insertChannel(server.database, { id: 'three' })
  await insertChannel(server.database, { id: 'hidden', isHidden: true })
})
beforeEach(() => server.database.query('DELETE FROM programs'))
after(() => server?.stop())

// Inserts a program of 30 minutes that starts `startMin` minutes from NOW.
function addProgram ({ startMin = 60, ...fields }) {
  const start = addMinutes(NOW, startMin)
  return insertProgram(server.database, { channelId: 'one', start, ...fields })
}

function createRange (fromMin, toMin) {
  return { from: addMinutes(NOW, fromMin).toISOString(), to: addMinutes(NOW, toMin).toISOString() }
}

async function listTitles (path, query) {
  return (await getJson(server, path, query)).map(({ title }) => title)
}

test('lists the programs that overlap the range, by start', async () => {
  await addProgram({ title: 'Starts at the end', startMin: 120 })
  await addProgram({ title: 'Crosses the end', startMin: 100 })
  await addProgram({ title: 'Crosses the start', startMin: 45 })
  await addProgram({ title: 'Ends at the start', startMin: 30 })

  const titles = await listTitles('/programs', createRange(60, 120))

  assert.deepEqual(titles, ['Crosses the start', 'Crosses the end'])
})

test('lists only the programs of channelIds', async () => {
  for (const channelId of ['one', 'two', 'three']) await addProgram({ channelId, title: channelId })

  const titles = await listTitles('/programs', { ...createRange(0, 120), channelIds: 'one,three' })

  assert.deepEqual(titles, ['one', 'three'])
})

test('refuses to list more than 20,000 programs', async () => {
  await server.database.query(
    `INSERT INTO programs (id, channel_id, title, normalized_title, start_at, stop_at)
     SELECT id, 'one', 'News', 'news', now(), now() + '1 hour' FROM generate_series(0, 20000) id`
  )

  const { body } = await server.api.get('/programs').query(createRange(0, 120)).expect(400)

  assert.match(body.detail, /Too many programs/)
})

test('only the single program has the description', async () => {
  const { id } = await addProgram({ description: 'Headlines.' })

  const [listedProgram] = await getJson(server, '/programs', createRange(0, 120))
  const program = await getJson(server, `/programs/${id}`)

  assert.equal(listedProgram.description, undefined)
  assert.deepEqual(program, { ...listedProgram, description: 'Headlines.' })
})

for (const path of ['/programs/unknown', '/programs/unknown/other-airings']) {
  test(`${path} says that the program left the guide`, async () => {
    const { body } = await server.api.get(path).expect(404)

    assert.equal(body.detail, 'This program is no longer in the guide.')
  })
}

async function addScheduledProgram (title) {
  const { id: programId } = await addProgram({ title })
  const input = { name: title, type: 'series', titleRule: title }
  const { body: schedule } = await server.api.post('/schedules').send(input).expect(201)
  return { programId, scheduleId: schedule.id }
}

test('a program that will record names its schedule', async () => {
  const { programId, scheduleId } = await addScheduledProgram('Quiz')

  const program = await getJson(server, `/programs/${programId}`)

  assert.deepEqual([program.isScheduled, program.scheduleId], [true, scheduleId])
})

test('a cancelled program names its schedule but is not scheduled', async () => {
  const { programId, scheduleId } = await addScheduledProgram('Drama')
  await server.api.put(`/cancelled-programs/${programId}`).expect(204)

  const program = await getJson(server, `/programs/${programId}`)

  assert.deepEqual([program.isScheduled, program.scheduleId], [false, scheduleId])
})

test('lists the current and the next program of each visible channel', async () => {
  await addProgram({ title: 'Ended', startMin: -40 })
  await addProgram({ title: 'Current', startMin: -10 })
  await addProgram({ title: 'Next', startMin: 20 })
  await addProgram({ title: 'Later', startMin: 50 })
  await addProgram({ title: 'After a gap', startMin: 90, channelId: 'two' })

  const entries = await getJson(server, '/current-programs')

  assert.deepEqual(
    entries.map(({ channelId, current, next }) => [channelId, current?.title, next?.title]),
    [['one', 'Current', 'Next'], ['two', undefined, 'After a gap'], ['three', undefined, undefined]]
  )
})

test('the other airings of an episode are its repeats that have not ended', async () => {
  const { id } = await addProgram({ episodeKey: 'first' })
  const repeat = await addProgram({ episodeKey: 'first', channelId: 'two' })
  await addProgram({ episodeKey: 'first', startMin: -60 })
  await addProgram({ episodeKey: 'second', startMin: 120 })

  const airings = await getJson(server, `/programs/${id}/other-airings`)

  assert.deepEqual(airings.map((airing) => airing.id), [repeat.id])
})

test('without an episode, the other airings are the next 10 with the same title', async () => {
  const { id } = await addProgram({ title: 'News', startMin: 0 })
  await addProgram({ title: 'News Extra', startMin: 30 })
  for (let hour = 1; hour <= 11; hour++) await addProgram({ title: 'NEWS', startMin: hour * 60 })

  assert.deepEqual(await listTitles(`/programs/${id}/other-airings`), Array(10).fill('NEWS'))
})
