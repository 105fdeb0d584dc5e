import { once } from 'node:events'
import http from 'node:http'

const DRAIN_TIMEOUT_MS = 2000

/** Resolves with the listening server. Rejects when the address is in use. */
export async function startHttpServer (app, { host, port }) {
  const server = http.createServer(app).listen({ host, port })
  await once(server, 'listening')
  return server
}

/** Lets requests in flight finish, then disconnects the players that are still reading video. */
export async function stopHttpServer (server) {
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS)
  await once(server.close(), 'close')
  clearTimeout(drainTimer)
}
