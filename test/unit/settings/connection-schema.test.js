import { createConnectionSchema } from '#app/settings/connection-schema.js'

function parseConnection (overrides) {
  const values = { host: 'nas', port: '49943', username: '', password: '', ...overrides }
  return createConnectionSchema().safeParse(values)
}

test('gives a pasted URL the same result as the clean host and port', () => {
  const { data } = parseConnection({ host: ' HTTP://Nas:49943/ ', port: '80' })

  expect(data).toEqual({ host: 'nas', port: 49943, username: '', password: '' })
})

test('keeps the spaces of a password', () => {
  expect(parseConnection({ password: ' secret ' }).data.password).toBe(' secret ')
})

test.each([
  [{ host: ' ' }, 'Enter a host name or IP address'],
  [{ host: 'my nas' }, 'Enter a host such as nas.home or 192.168.1.20'],
  [{ host: 'https://nas' }, 'Use the http address; https is not supported'],
  [{ port: '' }, 'Enter a port from 1 to 65535'],
  [{ port: '65536' }, 'Enter a port from 1 to 65535'],
  [{ port: '80.5' }, 'Enter a port from 1 to 65535'],
  [{ username: 'a:b' }, 'A username cannot contain a colon']
])('rejects %j', (overrides, expectedMessage) => {
  expect(parseConnection(overrides).error.issues[0].message).toBe(expectedMessage)
})
