import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { getJson } from '#test/helpers/api.js'
import { buildPlaylist, importSources, listImportedPrograms } from '#test/helpers/imports.js'
import { startTestServer } from '#test/helpers/test-server.js'

const ONE = { name: 'One', tvgId: 'one.example' }

let server
before(async () => { server = await startTestServer() })
after(() => server?.stop())

async function importChannels (entries) {
  await importSources(server, { playlist: buildPlaylist(entries) })
  const { body } = await server.api.get('/channels').expect(200)
  return body
}

test('lists a channel without its stream URL', async () => {
  const [{ id, ...fields }] = await importChannels([{ ...ONE, group: 'News' }])

  assert.deepEqual(fields, { displayName: 'One', number: null, logoUrl: null, groupIds: ['News'] })
})

test('lists the groups in playlist order', async () => {
  await importChannels([{ ...ONE, group: 'Sport;Local' }, { name: 'Two', group: 'Kids;Sport' }])

  const groups = await getJson(server, '/channel-groups')

  assert.deepEqual(groups.map(({ name }) => name), ['Sport', 'Local', 'Kids'])
})

test('entries that share a tvg-id, or have none, are separate channels', async () => {
  const entries = [ONE, { ...ONE, name: 'One HD' }, { name: 'Two' }, { name: 'Three' }]

  const channels = await importChannels(entries)

  const names = channels.map(({ displayName }) => displayName)
  assert.deepEqual(names, ['One', 'One HD', 'Two', 'Three'])
})

test('a channel that left the playlist is not listed', async () => {
  await importChannels([ONE, { name: 'Two' }])

  const channels = await importChannels([ONE])

  assert.deepEqual(channels.map(({ displayName }) => displayName), ['One'])
})

test('a channel that returns to the playlist has its former id', async () => {
  const [, original] = await importChannels([ONE, { name: 'Two' }])
  await importChannels([ONE])

  const [, returned] = await importChannels([ONE, { name: 'Two' }])

  assert.equal(returned.id, original.id)
})

test('a schedule still applies after its channel changes URL, name and position', async () => {
  const [{ id: channelId }] = await importChannels([ONE, { name: 'Two' }])
  const input = { name: 'News', type: 'series', titleRule: 'Evening News', channelId }
  const { body: schedule } = await server.api.post('/schedules').send(input).expect(201)

  await importChannels([{ name: 'Two' }, { ...ONE, name: 'First', url: 'http://127.0.0.1:1/new' }])

  const [program] = await listImportedPrograms(server)
  assert.equal(program.channelId, channelId)
  assert.equal(program.scheduleId, schedule.id)
})
