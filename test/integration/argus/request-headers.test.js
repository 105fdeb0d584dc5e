import { postJson } from '#app/api/argus/request.js'
import { startFakeArgus } from '#test/helpers/fake-argus.js'

let argus

beforeEach(async () => {
  argus = await startFakeArgus()
  argus.overrides.post('/Headers', (request, response) => response.json(request.headers))
})
afterEach(() => argus.stop())

test('declares a body as JSON in UTF-8', async () => {
  const headers = await postJson(argus.connection, 'Headers', { Title: 'Café' })

  expect(headers['content-type']).toBe('application/json; charset=utf-8')
})

test('sends a POST without a body with no Content-Type', async () => {
  expect(await postJson(argus.connection, 'Headers')).not.toHaveProperty('content-type')
})
