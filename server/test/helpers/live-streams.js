import { once } from 'node:events'
import http from 'node:http'

import { waitUntil } from './wait-until.js'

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
