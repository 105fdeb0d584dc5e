import assert from 'node:assert/strict'
import { after, before, beforeEach, test } from 'node:test'

import { buildPlaylist, getGuideStatus, importSources } from '#test/helpers/imports.js'
import { startSourceServer } from '#test/helpers/source-server.js'
import { startTestServer } from '#test/helpers/test-server.js'
import { waitUntil } from '#test/helpers/wait-until.js'

let server
before(async () => { server = await startTestServer() })
beforeEach(() => { server.logLines.length = 0 })
after(() => server?.stop())

async function readLogAfterRequest () {
  await waitUntil(() => server.logLines.some((line) => line.includes('request completed')))
  return server.logLines.join('')
}

test('the log omits the login of a request', async () => {
  const { authUsername, authPassword } = server.config

  await server.api.get('/ping').expect(200)

  const log = await readLogAfterRequest()
  assert.equal(log.includes(authPassword), false)
  assert.equal(log.includes(btoa(`${authUsername}:${authPassword}`)), false)
})

for (const path of [
  '/media/recordings/SECRET/recording.ts',
  '/media/thumbnails/SECRET/thumbnail.jpg',
  '/media/live-streams/SECRET/live.ts',
  '/MEDIA/mistyped/SECRET'
]) {
  test(`the log and the response omit the token of ${path}`, async () => {
    const { text } = await server.api.get(path).expect(404)

    assert.doesNotMatch(text + await readLogAfterRequest(), /SECRET/)
  })
}

test('the log omits the properties of an error', () => {
  const error = Object.assign(new Error('spawn failed'), { spawnargs: ['http://a/SECRET'] })

  server.services.logger.error({ err: error }, 'Failure')

  assert.match(server.logLines.at(-1), /spawn failed/)
  assert.doesNotMatch(server.logLines.at(-1), /SECRET/)
})

test('the log and the status omit the URL of a skipped entry', async () => {
  const url = 'plugin://provider/SECRET'
  const playlist = buildPlaylist([{ name: 'One', tvgId: 'one.example' }, { name: url, url }])

  const status = await importSources(server, { playlist })

  assert.equal(status.skipped.length, 1)
  assert.doesNotMatch(JSON.stringify(status) + await readLogAfterRequest(), /SECRET/)
})

test('the log and the status omit the URL of a failed download', async (t) => {
  const source = await startSourceServer(t, (request, response) => response.writeHead(403).end())
  const url = `${source.origin.replace('//', '//user:SECRET@')}/SECRET/get.php?password=SECRET`
  const originalConfig = server.config
  await server.restart({ playlistUrl: url, guideUrl: url })
  t.after(() => server.restart(originalConfig))

  await server.services.importer.runImport()

  const status = await getGuideStatus(server)
  assert.match(status.lastImportError, /HTTP 403/)
  assert.doesNotMatch(JSON.stringify(status) + await readLogAfterRequest(), /SECRET/)
})
