import assert from 'node:assert/strict'
import { after, before, beforeEach, describe, test } from 'node:test'

import {
  createLoginLimiter, FAILED_LOGIN_WINDOW_MS, MAX_FAILED_LOGINS
} from '#server/http/login-limiter.js'
import { startTestServer } from '#test/helpers/test-server.js'

describe('createLoginLimiter', () => {
  function createBlockingLimiter (address) {
    const limiter = createLoginLimiter()
    for (let index = 0; index < MAX_FAILED_LOGINS; index++) limiter.recordFailure(address, index)
    return limiter
  }

  test('blocks only the address that failed', () => {
    const limiter = createBlockingLimiter('192.0.2.1')

    assert.equal(limiter.isBlocked('192.0.2.1'), true)
    assert.equal(limiter.isBlocked('192.0.2.2'), false)
  })

  test('unblocks an address when the window ends', (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] })
    const limiter = createBlockingLimiter('192.0.2.1')

    t.mock.timers.tick(FAILED_LOGIN_WINDOW_MS)

    assert.equal(limiter.isBlocked('192.0.2.1'), false)
  })
})

describe('the API', () => {
  let server
  before(async () => { server = await startTestServer() })
  beforeEach(() => server.restart())
  after(() => server?.stop())

  async function sendConcurrentLogins (passwords) {
    const responses = await Promise.all(passwords.map((password) =>
      server.api.get('/ping').auth(server.config.authUsername, password)
    ))
    return responses.map(({ status }) => status)
  }

  function listWrongPasswords (length) {
    return Array.from({ length }, (_, index) => `wrong-${index}`)
  }

  test('checks 10 of 30 different wrong passwords', async () => {
    const statuses = await sendConcurrentLogins(listWrongPasswords(30))

    assert.deepEqual(statuses.sort(), [...Array(10).fill(401), ...Array(20).fill(429)])
  })

  test('refuses the correct password from a blocked address', async () => {
    await sendConcurrentLogins(listWrongPasswords(10))

    const { headers } = await server.api.get('/ping').expect(429)

    assert.equal(headers['retry-after'], '60')
  })

  test('accepts the corrected password at once after a burst with an outdated one', async () => {
    await sendConcurrentLogins(Array(50).fill('outdated'))

    assert.deepEqual(await sendConcurrentLogins([server.config.authPassword]), [200])
  })

  test('never limits concurrent valid requests', async () => {
    const statuses = await sendConcurrentLogins(Array(100).fill(server.config.authPassword))

    assert.deepEqual(statuses, Array(100).fill(200))
  })
})
