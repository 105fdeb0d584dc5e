import { once } from 'node:events'
import { createServer } from 'node:http'

export const LOOPBACK_HOST = '127.0.0.1'

/**
 * Serves `requestHandler` (such as an Express app) on loopback. Port 0 is an ephemeral port.
 * `close` also ends open connections and can be called more than once.
 */
export async function listenOnLoopback (requestHandler, { port = 0 } = {}) {
  const server = createServer(requestHandler).listen(port, LOOPBACK_HOST)
  await once(server, 'listening')
  const boundPort = server.address().port

  return {
    host: LOOPBACK_HOST,
    port: boundPort,
    origin: `http://${LOOPBACK_HOST}:${boundPort}`,
    close: () => new Promise((resolve) => {
      server.close(() => resolve())
      server.closeAllConnections()
    })
  }
}
