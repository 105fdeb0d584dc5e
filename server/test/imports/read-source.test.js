import assert from 'node:assert/strict'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'

import parseBasicAuth from 'basic-auth'

import { startHttpServer, stopHttpServer } from '#server/http/server.js'
import { readSource } from '#server/imports/read-source.js'
import { startSourceServer } from '#test/helpers/source-server.js'

const CONTENT = '<tv>Café</tv>'

function readText (location, options) {
  return text(readSource({ location, maxSizeMb: 1, ...options }))
}

async function serveBytes (testContext, bytes) {
  const source = await startSourceServer(testContext, (request, response) => response.end(bytes))
  return source.origin
}

for (const [description, bytes] of [
  ['UTF-8', Buffer.from(CONTENT)],
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${CONTENT}`)],
  ['UTF-16 with a BOM', Buffer.from(`\uFEFF${CONTENT}`, 'utf16le')]
]) {
  test(`decodes ${description}`, async (t) => {
    assert.equal(await readText(await serveBytes(t, bytes)), CONTENT)
  })
}

test('decodes the encoding that the XML declaration names', async (t) => {
  const content = `<?xml version="1.0" encoding="ISO-8859-1"?>${CONTENT}`

  assert.equal(await readText(await serveBytes(t, Buffer.from(content, 'latin1'))), content)
})

test('decompresses gzip behind a redirect, without .gz in the URL', async (t) => {
  const { origin } = await startSourceServer(t, (request, response) => {
    if (request.url === '/guide') response.writeHead(302, { Location: '/download' }).end()
    else response.end(gzipSync(CONTENT))
  })

  assert.equal(await readText(`${origin}/guide`), CONTENT)
})

test('sends the login of a URL as HTTP Basic', async (t) => {
  const { origin } = await startSourceServer(t, (request, response) => {
    response.end(JSON.stringify(parseBasicAuth(request)))
  })

  const login = JSON.parse(await readText(origin.replace('//', '//ann:p%40ss@')))

  assert.deepEqual(login, { name: 'ann', pass: 'p@ss' })
})

for (const [description, handleRequest, message] of [
  [
    'refuses access',
    (request, response) => response.writeHead(403).end(),
    'Its server refused access (HTTP 403).'
  ],
  [
    'answers with an error',
    (request, response) => response.writeHead(500).end(CONTENT),
    'Its server answered with an error (HTTP 500).'
  ],
  [
    'closes the connection in the body',
    (request, response) => response.write(CONTENT, () => response.destroy()),
    'The download was interrupted.'
  ],
  [
    'sends truncated gzip',
    (request, response) => response.end(gzipSync(CONTENT).subarray(0, -10)),
    'The compressed file is incomplete.'
  ],
  [
    'sends gzip that expands past the limit',
    (request, response) => response.end(gzipSync(Buffer.alloc(2 ** 21))),
    'The file is larger than the limit of 1 MB.'
  ]
]) {
  test(`names the cause when the source ${description}`, async (t) => {
    const { origin } = await startSourceServer(t, handleRequest)

    await assert.rejects(readText(origin), { message })
  })
}

for (const [description, handleRequest] of [
  ['sends no response', () => {}],
  ['stalls in the body', (request, response) => response.write(CONTENT)]
]) {
  test(`times out when the source ${description}`, async (t) => {
    const { origin } = await startSourceServer(t, handleRequest)

    await assert.rejects(readText(origin, { idleTimeoutMs: 300 }), /The download timed out/)
  })
}

test('names the cause when the port is closed', async () => {
  const server = await startHttpServer(() => {}, { host: '127.0.0.1', port: 0 })
  const { port } = server.address()
  await stopHttpServer(server)

  await assert.rejects(readText(`http://127.0.0.1:${port}/`), /Its server refused the connection/)
})

test('names the cause when the file is missing', async () => {
  await assert.rejects(readText(`${import.meta.dirname}/missing.xml`), /The file does not exist/)
})
