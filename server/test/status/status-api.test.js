import assert from 'node:assert/strict'
import { mkdir, rm } from 'node:fs/promises'
import { after, before, test } from 'node:test'

import { getJson } from '#test/helpers/api.js'
import { getGuideStatus, importSources } from '#test/helpers/imports.js'
import { startTestServer } from '#test/helpers/test-server.js'

let server
before(async () => { server = await startTestServer({ config: { tunerCount: 3 } }) })
after(() => server?.stop())

test('/ping names the server and its version', async () => {
  const { body } = await server.api.get('/ping').expect(200)

  assert.equal(body.name, 'Aircheck')
  assert.match(body.version, /^\d+\.\d+\.\d+$/)
})

test('reports the tuner count, and no tuners while none is in use', async () => {
  const { tunerCount, tuners } = await getJson(server, '/status')

  assert.deepEqual({ tunerCount, tuners }, { tunerCount: 3, tuners: [] })
})

test('reports the space on the disk of the recordings directory', async () => {
  const { freeBytes, totalBytes } = (await getJson(server, '/status')).diskUsage

  assert.ok(freeBytes > 0 && freeBytes <= totalBytes, `freeBytes=${freeBytes} of ${totalBytes}`)
})

test('diskUsage is null while the recordings directory is missing', async (t) => {
  await rm(server.config.recordingsDirectory, { recursive: true })
  t.after(() => mkdir(server.config.recordingsDirectory))

  assert.equal((await getJson(server, '/status')).diskUsage, null)
})

test('reports the number of programs and the end of the last one', async () => {
  const { programCount, lastProgramStop } = await importSources(server)

  assert.equal(programCount, 1)
  assert.equal(lastProgramStop, '2090-01-01T23:00:00.000Z')
})

test('a failed import keeps the time of the last successful one', async () => {
  const { lastImportAt } = await importSources(server)

  const status = await importSources(server, { guide: '' })

  assert.notEqual(lastImportAt, null)
  assert.equal(status.lastImportAt, lastImportAt)
})

test('a successful import clears the error', async () => {
  await importSources(server, { playlist: '', guide: '' })

  assert.equal((await importSources(server)).lastImportError, null)
})

test('the import state survives a restart', async () => {
  await importSources(server)
  const expected = await importSources(server, { guide: '' })

  await server.restart()

  assert.deepEqual(await getGuideStatus(server), expected)
})
