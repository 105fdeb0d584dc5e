import assert from 'node:assert/strict'
import { after, before, beforeEach, test } from 'node:test'

import { addDays, addMinutes } from 'date-fns'

import { insertChannel, insertProgram } from '#test/helpers/guide-factories.js'
import { startTestServer } from '#test/helpers/test-server.js'

let server
before(async () => {
  server = await startTestServer()
  await insertChannel(server.database, { id: 'one' })
})
beforeEach(() => server.database.query('DELETE FROM programs'))
after(() => server?.stop())

function addProgram (fields) {
  return insertProgram(server.database, { channelId: 'one', ...fields })
}

async function searchTitles (query) {
  const parameters = new URLSearchParams({ q: query })
  const { body } = await server.api.get(`/programs/search?${parameters}`).expect(200)
  return body.map(({ title }) => title)
}

for (const [query, title] of [
  [' evening  NEWS ', 'The Evening News'],
  ['cafe', 'Café Society'],
  ['CAFÉ', 'Cafe Society'],
  ['strasse', 'Lindenstraße'],
  ['grey’s', "Grey's Anatomy"],
  ['ειδησεισ', 'Ειδήσεις'],
  ['НОВОСТИ', 'Вечерние новости'],
  ['er', 'ER'],
  ['联播', '新闻联播'],
  ['뉴스', '저녁뉴스'],
  ['0% c', '100% Cotton'],
  ['a_b', 'a_b'],
  ['"a\\b", c', '"a\\b", c'],
  ['M*A*S*H (1+1 & more)', 'M*A*S*H (1+1 & more)']
]) {
  test(`"${query}" finds "${title}"`, async () => {
    await addProgram({ title })

    assert.deepEqual(await searchTitles(query), [title])
  })
}

for (const [query, title] of [
  ['n%s', 'News'],
  ['n_ws', 'News'],
  ['abc', 'ab bc'],
  ['  ', 'Evening News'],
  ['ハス', 'バス']
]) {
  test(`"${query}" does not find "${title}"`, async () => {
    await addProgram({ title })

    assert.deepEqual(await searchTitles(query), [])
  })
}

test('finds a program by its episode title', async () => {
  await addProgram({ title: 'Nature', episodeTitle: 'Élan Valley' })

  assert.deepEqual(await searchTitles('elan'), ['Nature'])
})

test('returns the programs that have not ended, by start', async () => {
  await addProgram({ title: 'Later News', start: addMinutes(new Date(), 60) })
  await addProgram({ title: 'Current News', start: addMinutes(new Date(), -10) })
  await addProgram({ title: 'Ended News', start: addMinutes(new Date(), -60) })

  assert.deepEqual(await searchTitles('news'), ['Current News', 'Later News'])
})

test('finds a program that starts next week', async () => {
  await addProgram({ title: 'Cup Final', start: addDays(new Date(), 7) })

  assert.deepEqual(await searchTitles('final'), ['Cup Final'])
})

test('omits the programs of a channel that left the playlist', async () => {
  const { id: channelId } = await insertChannel(server.database, { isHidden: true })
  await addProgram({ title: 'News', channelId })

  assert.deepEqual(await searchTitles('news'), [])
})

test('returns at most 100 programs', async () => {
  for (let index = 0; index < 101; index++) await addProgram({ title: `News ${index}` })

  assert.equal((await searchTitles('news')).length, 100)
})

test('rejects a query of one character', async () => {
  const { body } = await server.api.get('/programs/search?q=a').expect(400)

  assert.deepEqual(body.errors.map(({ field }) => field), ['q'])
})
