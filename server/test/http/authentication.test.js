import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import supertest from 'supertest'

import { operations } from '#test/helpers/openapi.js'
import { startTestServer } from '#test/helpers/test-server.js'

let server
before(async () => { server = await startTestServer() })
after(() => server?.stop())

function requestWithoutLogin ({ method, path }) {
  return supertest(server.origin)[method](`/api/v1${path.replace(/{\w+}/, 'unknown')}`)
}

for (const operation of operations.filter(({ path }) => !path.includes('{token}'))) {
  test(`${operation.operationId} needs the login`, async () => {
    const { body } = await requestWithoutLogin(operation).expect(401)

    assert.equal(body.detail, 'This server needs a login.')
  })
}

for (const operation of operations.filter(({ path }) => path.includes('{token}'))) {
  test(`${operation.operationId} needs a valid token instead of the login`, async () => {
    const { status } = await requestWithoutLogin(operation)

    assert.equal(status, 404)
  })
}

test('a wrong password is refused with a Basic challenge', async () => {
  const { authUsername } = server.config

  const { headers } = await server.api.get('/ping').auth(authUsername, 'wrong').expect(401)

  assert.match(headers['www-authenticate'], /^Basic /)
})

test('a wrong username is refused', async () => {
  const { body } = await server.api.get('/ping').auth('wrong', server.config.authPassword)

  assert.equal(body.detail, 'The username or password is wrong.')
})

test('a password may contain a colon and non-ASCII letters', async () => {
  const authPassword = `${server.config.authPassword}:ä密`
  await server.restart({ authPassword })
  const login = Buffer.from(`${server.config.authUsername}:${authPassword}`).toString('base64')

  const { status } = await server.api.get('/ping').set('Authorization', `Basic ${login}`)

  assert.equal(status, 200)
})
