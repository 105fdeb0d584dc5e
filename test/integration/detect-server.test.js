import express from 'express'

import { detectServer, SERVER_KINDS } from '#app/api/recording-client.js'
import { createFakeArgus } from '#dev/fake-argus/fake-argus.js'
import { LOOPBACK_HOST } from '#dev/listen.js'
import { findClosedPort } from '#test/helpers/closed-port.js'
import { neverRespond } from '#test/helpers/responses.js'
import { serveDuringTest } from '#test/helpers/serve-during-test.js'

afterEach(() => jest.restoreAllMocks())

async function detectStubServer (middleware) {
  return detectServer(await serveDuringTest(express().use(middleware)))
}

test('names the address that is not reachable', async () => {
  const port = await findClosedPort()

  await expect(detectServer({ host: LOOPBACK_HOST, port })).rejects.toMatchObject({
    code: 'unreachable',
    message: `Server not reachable at ${LOOPBACK_HOST}:${port}`
  })
})

test('says that a login is needed, even when the path of the other kind is unknown', async () => {
  const app = express().use('/api/v1', (request, response) => response.sendStatus(401))

  await expect(detectStubServer(app)).rejects.toThrow('A username and password are required')
})

test('says that an ARGUS TV server is too old', async () => {
  const { app, switches } = createFakeArgus()
  switches.isTooOld = true

  await expect(detectStubServer(app)).rejects.toMatchObject({
    code: 'unsupported_version',
    message: 'This ARGUS TV server is too old. Version 2.3 is required.'
  })
})

test('says that an ARGUS TV server with only the legacy ping is too old', async () => {
  const app = express().post('/ArgusTV/Core/Ping/67', (request, response) => response.json(1))

  await expect(detectStubServer(app)).rejects.toThrow('too old')
})

test('says that an ARGUS TV server is too new', async () => {
  const app = express()
    .get('/ArgusTV/Core/Ping/67', (request, response) => response.json({ Result: -1 }))

  await expect(detectStubServer(app)).rejects.toThrow('too new')
})

test.each([
  ['404', (request, response) => response.sendStatus(404)],
  ['an HTML page', (request, response) => response.send('<h1>Printer</h1>')],
  ['unrelated JSON', (request, response) => response.json({ ok: true })],
  ['an empty body', (request, response) => response.end()]
])('says that a host that answers with %s is not a recording server', async (name, respond) => {
  await expect(detectStubServer(respond)).rejects.toThrow('is not a recording server')
})

test('does not wait for the ping of the other kind', async () => {
  jest.spyOn(SERVER_KINDS.aircheck, 'createClient').mockReturnValue({ pingServer: neverRespond })

  expect(await detectStubServer(createFakeArgus().app)).toMatchObject({ kind: 'argus' })
})
