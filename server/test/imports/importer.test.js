import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { test } from 'node:test'

import { startDatabaseProxy } from '#test/helpers/database-proxy.js'
import {
  buildGuide, buildPlaylist, buildProgramXml, getGuideStatus, importSources, listImportedTitles,
  writeSources
} from '#test/helpers/imports.js'
import { startSilentSource, startSourceServer } from '#test/helpers/source-server.js'
import { startServerForTest } from '#test/helpers/test-server.js'
import { waitUntil } from '#test/helpers/wait-until.js'

const PLAYLIST = buildPlaylist([{ name: 'One', tvgId: 'one.example' }])

// Imports "Evening News", then starts an import whose download stops after the program "Quiz".
async function startStalledImport (testContext, server, config) {
  await importSources(server)
  let guideResponse
  const { origin: guideUrl } = await startSourceServer(testContext, (request, response) => {
    guideResponse = response
    response.write(`<tv>${buildProgramXml({ title: 'Quiz' })}`.padEnd(2048))
  })
  await server.restart({ guideUrl, ...config })

  const importPromise = server.services.importer.runImport()
  await waitUntil(() => guideResponse)
  return { importPromise, finishDownload: () => guideResponse.end('</tv>') }
}

test('the previous guide is served while an import runs', async (t) => {
  const server = await startServerForTest(t)

  await startStalledImport(t, server)

  assert.equal((await getGuideStatus(server)).isImporting, true)
  assert.deepEqual(await listImportedTitles(server), ['Evening News'])
})

test('a second request joins the running import', async (t) => {
  const server = await startServerForTest(t)
  const { finishDownload } = await startStalledImport(t, server)

  const secondImport = server.services.importer.runImport()
  finishDownload()

  assert.equal(await secondImport, true)
  assert.deepEqual(await listImportedTitles(server), ['Quiz'])
})

test('a shutdown abandons the running import without an error', async (t) => {
  const server = await startServerForTest(t)
  await startStalledImport(t, server)

  await server.restart()

  assert.equal((await getGuideStatus(server)).lastImportError, null)
  assert.deepEqual(await listImportedTitles(server), ['Evening News'])
})

test('an import that loses its database connection keeps the previous guide', async (t) => {
  const server = await startServerForTest(t)
  const proxy = await startDatabaseProxy(server.config.databaseUrl)
  t.after(() => proxy.stop())
  const { databaseUrl } = proxy
  const { importPromise, finishDownload } = await startStalledImport(t, server, { databaseUrl })

  proxy.beginOutage()
  finishDownload()
  const hasSucceeded = await importPromise
  proxy.endOutage()

  assert.equal(hasSucceeded, false)
  assert.deepEqual(await listImportedTitles(server), ['Evening News'])
})

test('an import that exceeds its timeout is reported', async (t) => {
  const { origin: playlistUrl } = await startSilentSource(t)
  const timeouts = { importTimeoutMs: 200 }
  const server = await startServerForTest(t, { config: { playlistUrl }, timeouts })

  await server.services.importer.runImport()

  assert.match((await getGuideStatus(server)).lastImportError, /took too long/)
})

test('imports again after the interval', async (t) => {
  const server = await startServerForTest(t, { timeouts: { importIntervalMs: 100 } })
  await writeSources(server.config)
  server.services.importer.start()
  await waitUntil(async () => (await getGuideStatus(server)).lastImportAt)

  await writeSources(server.config, { guide: buildGuide([buildProgramXml({ title: 'Quiz' })]) })

  await waitUntil(async () => !(await listImportedTitles(server)).includes('Evening News'))
  assert.deepEqual(await listImportedTitles(server), ['Quiz'])
})

test('retries a failed import before the interval has passed', async (t) => {
  const server = await startServerForTest(t, { timeouts: { importRetryDelayMs: 100 } })
  server.services.importer.start()
  await waitUntil(async () => (await getGuideStatus(server)).lastImportError)

  await writeSources(server.config)

  await waitUntil(async () => (await getGuideStatus(server)).lastImportAt)
  assert.deepEqual(await listImportedTitles(server), ['Evening News'])
})

test('without GUIDE_URL, imports the guide that the playlist names', async (t) => {
  const guide = buildGuide([buildProgramXml({ title: 'Quiz' })])
  const { origin } = await startSourceServer(t, (request, response) => response.end(guide))
  const server = await startServerForTest(t, { config: { guideUrl: null } })
  await writeFile(server.config.playlistUrl, `#EXTM3U x-tvg-url="${origin}"\n${PLAYLIST}`)

  await server.services.importer.runImport()

  assert.deepEqual(await listImportedTitles(server), ['Quiz'])
})

test('without any guide, the status asks for GUIDE_URL', async (t) => {
  const server = await startServerForTest(t, { config: { guideUrl: null } })
  await writeFile(server.config.playlistUrl, PLAYLIST)

  await server.services.importer.runImport()

  assert.match((await getGuideStatus(server)).lastImportError, /Set GUIDE_URL/)
})
