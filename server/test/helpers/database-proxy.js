import { once } from 'node:events'
import net from 'node:net'
import { pipeline } from 'node:stream'

import pg from 'pg'

/** Starts a loopback TCP proxy to PostgreSQL, with which a test simulates an outage. */
export async function startDatabaseProxy (databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl })
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const sockets = new Set()
  let isReachable = true

  const server = net.createServer((socket) => {
    if (!isReachable) return socket.resetAndDestroy()
    sockets.add(socket)
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const proxyUrl = new URL(databaseUrl)
  proxyUrl.host = `127.0.0.1:${server.address().port}`
  proxyUrl.searchParams.delete('host')

  function beginOutage () {
    isReachable = false
    for (const socket of sockets) socket.destroy()
  }

  function endOutage () {
    isReachable = true
  }

  async function stop () {
    beginOutage()
    await once(server.close(), 'close')
  }

  return { databaseUrl: proxyUrl.href, beginOutage, endOutage, stop }
}
