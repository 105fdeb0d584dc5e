import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { getJson } from '#test/helpers/api.js'
import {
  buildGuide, buildPlaylist, buildProgramXml, getGuideStatus, importSources, listImportedPrograms,
  listImportedTitles, writeSources
} from '#test/helpers/imports.js'
import { startTestServer } from '#test/helpers/test-server.js'
import { waitUntil } from '#test/helpers/wait-until.js'

const QUIZ_GUIDE = buildGuide([buildProgramXml({ title: 'Quiz' })])

let server
before(async () => { server = await startTestServer() })
after(() => server?.stop())

test('POST /guide/refresh replaces the programs', async () => {
  await importSources(server)
  await writeSources(server.config, { guide: QUIZ_GUIDE })

  await server.api.post('/guide/refresh').expect(202)
  await waitUntil(async () => !(await getGuideStatus(server)).isImporting)

  assert.deepEqual(await listImportedTitles(server), ['Quiz'])
})

test('a program keeps its id when its details change', async () => {
  await importSources(server, { guide: buildGuide([buildProgramXml()]) })
  const [original] = await listImportedPrograms(server)

  const changes = { stop: '20900101233000', children: '<sub-title>Election</sub-title>' }
  await importSources(server, { guide: buildGuide([buildProgramXml(changes)]) })

  const { body } = await server.api.get(`/programs/${original.id}`).expect(200)
  assert.equal(body.episodeTitle, 'Election')
})

test('stores text with the special characters of COPY unchanged', async () => {
  const description = 'A "quote", a \\N,\ta tab\n\\.\nand 📺'
  const guide = buildGuide([buildProgramXml({ children: `<desc>${description}</desc>` })])
  await importSources(server, { guide })
  const [{ id }] = await listImportedPrograms(server)

  const { body } = await server.api.get(`/programs/${id}`).expect(200)

  assert.equal(body.description, description)
})

test('a program without a stop ends at the next start, in any file order', async () => {
  const guide = buildGuide([
    buildProgramXml({ start: '20900101220000' }),
    buildProgramXml({ start: '20900101200000', stop: null }),
    buildProgramXml({ start: '20900101210000', stop: null })
  ])

  await importSources(server, { guide })

  const stops = (await listImportedPrograms(server)).map(({ stop }) => stop.slice(11, 16))
  assert.deepEqual(stops, ['21:00', '22:00', '23:00'])
})

test('the status reports what the playlist and the guide import skipped', async () => {
  const { skipped } = await importSources(server, {
    playlist: buildPlaylist([{ name: 'One', tvgId: 'one.example' }, { name: 'Two', url: '' }]),
    guide: buildGuide([
      buildProgramXml(),
      buildProgramXml({ title: 'Last', start: '20900102000000', stop: null })
    ])
  })

  assert.deepEqual(skipped, [
    { source: 'playlist', reason: 'No stream address', count: 1, examples: ['Two'] },
    { source: 'guide', reason: 'No end time', count: 1, examples: ['Last'] }
  ])
})

async function readStoredData () {
  return {
    channels: await getJson(server, '/channels'),
    schedules: await getJson(server, '/schedules'),
    programs: await listImportedPrograms(server)
  }
}

const PAST_PROGRAM = buildProgramXml({ start: '20200101200000', stop: '20200101210000' })

for (const [description, sources, expectedError] of [
  ['an empty guide', { guide: '' }, /^The guide was not updated. The file is empty.$/],
  ['a truncated guide', { guide: QUIZ_GUIDE.replace('</tv>', '') }, /^The guide .* incomplete/],
  ['an HTML guide', { guide: '<html><p>Login</html>' }, /^The guide .* web page/],
  ['an outdated guide', { guide: buildGuide([PAST_PROGRAM]) }, /^The guide .* in the past/],
  ['a guide without valid times', { guide: QUIZ_GUIDE.replace('2090', 'x') }, /Unreadable time/],
  ['an empty playlist', { playlist: '' }, /^The playlist was not updated. The file is empty.$/],
  ['an HTML playlist', { playlist: '<html><p>Login</html>' }, /^The playlist .* web page/]
]) {
  test(`${description} changes no data, and the status names the cause`, async () => {
    await importSources(server)
    const input = { name: description, type: 'series', titleRule: 'Evening News' }
    await server.api.post('/schedules').send(input).expect(201)
    const expectedData = await readStoredData()

    const { lastImportError } = await importSources(server, sources)

    assert.match(lastImportError, expectedError)
    assert.deepEqual(await readStoredData(), expectedData)
  })
}

test('the stored channels get the new guide when the playlist fails', async () => {
  await importSources(server)

  await importSources(server, { playlist: '', guide: QUIZ_GUIDE })

  assert.deepEqual(await listImportedTitles(server), ['Quiz'])
})

test('the previous guide stays while a backup holds a lock on it', async (t) => {
  await importSources(server)
  const backupClient = await server.database.connect()
  t.after(() => backupClient.release(true))
  await backupClient.query('BEGIN; LOCK TABLE programs IN ACCESS SHARE MODE')

  await importSources(server, { guide: QUIZ_GUIDE })

  assert.deepEqual(await listImportedTitles(server), ['Evening News'])
})
