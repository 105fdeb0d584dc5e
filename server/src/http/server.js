import { once } from 'node:events'
import http from 'node:http'
import net from 'node:net'

const DRAIN_TIMEOUT_MS = 2000

export async function assertAddressAvailable ({ host, port }) {
  const server = net.createServer((socket) => socket.destroy()).listen({ host, port })
  await once(server, 'listening')
  await once(server.close(), 'close')
}

/** Resolves with the listening server. */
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
