import assert from 'node:assert/strict'
import { open } from 'node:fs/promises'
import path from 'node:path'
import { after, before, test } from 'node:test'

import { listImportResults } from '#server/imports/queries.js'
import { getGuideStatus, writeSources } from '#test/helpers/imports.js'
import { spawnServer, startServerProcess } from '#test/helpers/server-process.js'
import { startSilentSource } from '#test/helpers/source-server.js'
import { createTestEnvironment } from '#test/helpers/test-server.js'
import { waitUntil } from '#test/helpers/wait-until.js'

let environment
before(async () => { environment = await createTestEnvironment() })
after(() => environment?.remove())

async function startServer (testContext, variables) {
  const server = await startServerProcess({ ...environment.variables, ...variables })
  testContext.after(() => server.stop())
  return server
}

async function readStartupFailure (variables) {
  const { exitCode, logLines } = spawnServer({ ...environment.variables, ...variables })
  assert.equal(await exitCode, 1)
  assert.equal(logLines.length, 1, logLines.join('\n'))
  return JSON.parse(logLines[0]).msg
}

test('imports the sources at start', async (t) => {
  const { PLAYLIST_URL: playlistUrl, GUIDE_URL: guideUrl } = environment.variables
  await writeSources({ playlistUrl, guideUrl })

  const server = await startServer(t)

  await waitUntil(async () => !(await getGuideStatus(server)).isImporting)
  assert.equal((await getGuideStatus(server)).programCount, 1)
})

test('answers while the first import runs', async (t) => {
  const source = await startSilentSource(t)
  const server = await startServer(t, { PLAYLIST_URL: source.origin })

  assert.equal((await getGuideStatus(server)).isImporting, true)
})

test('keeps answering when the reader of its log has gone', async (t) => {
  const server = await startServer(t)

  server.child.stdout.destroy()
  await server.api.get('/logged-as-not-found').expect(404)

  await server.api.get('/status').expect(200)
})

test('keeps running when its log file cannot be written', async (t) => {
  const { variables, database, remove } = await createTestEnvironment()
  t.after(remove)
  const readOnlyFile = await open(import.meta.filename, 'r')
  t.after(() => readOnlyFile.close())

  const { child, exitCode } = spawnServer(variables, { stdout: readOnlyFile.fd })
  t.after(() => child.kill('SIGKILL'))
  // The result of an import is logged before it is stored.
  await waitUntil(async () => child.exitCode !== null || (await listImportResults(database))[0])
  child.kill()

  assert.equal(await exitCode, 0)
})

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`exits with code 0 on ${signal} during an import`, async (t) => {
    const source = await startSilentSource(t)
    const server = await startServer(t, { PLAYLIST_URL: source.origin })

    assert.equal(await server.stop(signal), 0)
  })
}

test('exits with one message when a variable is missing', async () => {
  assert.match(await readStartupFailure({ AUTH_PASSWORD: '' }), /AUTH_PASSWORD is required/)
})

test('exits with one message when PostgreSQL is unreachable', async () => {
  const message = await readStartupFailure({ DATABASE_URL: 'postgresql://ann@127.0.0.1:1/tv' })

  assert.match(message, /^Cannot reach PostgreSQL .* correct DATABASE_URL/)
})

test('exits with one message when the database does not exist', async () => {
  const databaseUrl = new URL(environment.variables.DATABASE_URL)
  databaseUrl.pathname += '_missing'

  const message = await readStartupFailure({ DATABASE_URL: databaseUrl.href })

  assert.match(message, /^Cannot use PostgreSQL .*_missing/)
})

test('exits with one message when the port is in use', async (t) => {
  const source = await startSilentSource(t)
  const { port } = new URL(source.origin)

  assert.match(await readStartupFailure({ PORT: port }), /^Cannot listen .*EADDRINUSE/)
})

test('exits with one message, without the password, when DATABASE_URL is malformed', async () => {
  const message = await readStartupFailure({ DATABASE_URL: 'postgresql://a:SECRET#@127.0.0.1:1/b' })

  assert.match(message, /^Cannot use PostgreSQL .*percent-encoded/)
  assert.doesNotMatch(message, /SECRET/)
})

test('exits with one message when ffmpeg is not installed', async () => {
  assert.match(await readStartupFailure({ PATH: import.meta.dirname }), /^Cannot run ffmpeg/)
})

test('exits with one message when the recordings directory cannot be created', async () => {
  const RECORDINGS_DIRECTORY = path.join(import.meta.filename, 'recordings')

  assert.match(await readStartupFailure({ RECORDINGS_DIRECTORY }), /^Cannot write to RECORDINGS_/)
})
