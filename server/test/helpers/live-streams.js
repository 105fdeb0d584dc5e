import { once } from 'node:events'
import http from 'node:http'

import { insertChannel } from './guide-factories.js'
import { startRecorderServer } from './recorder.js'
import { startStreamSource } from './stream-source.js'
import { waitUntil } from './wait-until.js'

/** Starts a source and a server that has one channel of that source. */
export async function setUpChannel (testContext, serverOverrides) {
  const source = await startStreamSource(testContext)
  const server = await startRecorderServer(testContext, serverOverrides)
  const channel = await insertChannel(server.database, { streamUrl: source.streamUrl })
  return { source, server, channel }
}

export async function tuneChannel (server, channel) {
  const { body: stream } =
    await server.api.post('/live-streams').send({ channelId: channel.id }).expect(201)
  return stream
}

/** Resolves with the live stream once it has `state`. */
export function waitForStreamState (server, stream, state) {
  return waitUntil(async () => {
    const { body } = await server.api.get(`/live-streams/${stream.id}`).expect(200)
    return body.state === state && body
  })
}

/** Requests a media URL without a login, as a video player does, and collects the response. */
export async function openPlayer (server, httpUrl) {
  const [response] = await once(http.get(server.origin + httpUrl, { agent: false }), 'response')
  const chunks = []
  response.on('data', (chunk) => chunks.push(chunk))
  const getBytes = () => Buffer.concat(chunks)

  return {
    response,
    getBytes,
    waitForBytes: (byteCount) => waitUntil(() => getBytes().length >= byteCount),
    waitForClose: () => waitUntil(() => response.closed)
  }
}
