import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { startDatabaseProxy } from '#test/helpers/database-proxy.js'
import { startTestServer } from '#test/helpers/test-server.js'

let server
let proxy
before(async () => {
  server = await startTestServer()
  proxy = await startDatabaseProxy(server.config.databaseUrl)
  await server.restart({ databaseUrl: proxy.databaseUrl })
})
after(async () => {
  await server?.stop()
  await proxy?.stop()
})

test('an unknown path gives a problem', async () => {
  const { body, type } = await server.api.get('/unknown').expect(404)

  assert.equal(type, 'application/problem+json')
  assert.deepEqual(body, {
    status: 404,
    code: 'not_found',
    title: 'Not Found',
    detail: 'The server has nothing at this address.'
  })
})

test('a body that violates the schema gives one error per field', async () => {
  const input = { type: 'custom', preMin: 90, days: [7, 8] }

  const { body } = await server.api.post('/schedules').send(input).expect(400)

  assert.equal(body.code, 'validation_failed')
  assert.deepEqual(body.errors.map(({ field }) => field).sort(), ['days', 'name', 'preMin'])
})

test('malformed JSON gives bad_request', async () => {
  const { body } = await server.api.post('/schedules').type('json').send('{"name":').expect(400)

  assert.equal(body.code, 'bad_request')
})

test('text that PostgreSQL cannot store gives bad_request', async () => {
  const { body } = await server.api.get('/programs/search?q=a%00b').expect(400)

  assert.equal(body.code, 'bad_request')
})

test('a body over 100 kB gives payload_too_large', async () => {
  const { body } = await server.api.post('/schedules').send({ name: 'x'.repeat(103_000) })

  assert.equal(body.code, 'payload_too_large')
})

test('an unexpected error reaches the log and not the response', async (t) => {
  t.mock.method(server.services.tunerPool, 'listTuners', () => {
    throw new Error('Internal detail')
  })

  const { text } = await server.api.get('/status').expect(500)

  assert.doesNotMatch(text, /Internal detail/)
  assert.match(server.logLines.join(''), /Internal detail/)
})

test('the API gives 503 while PostgreSQL is unreachable, then recovers', async () => {
  await server.api.get('/channels').expect(200)

  proxy.beginOutage()
  const { body } = await server.api.get('/channels')
  proxy.endOutage()

  assert.deepEqual([body.status, body.code], [503, 'database_unavailable'])
  await server.api.get('/channels').expect(200)
})
