import { fork } from 'node:child_process'
import { once } from 'node:events'

/**
 * Starts the real server with the demo data in a child process, because Jest cannot load its
 * ES modules. Resolves with the `connection` for a client, and `stop`.
 */
export async function startDemoServer () {
  const child = fork(require.resolve('./serve-demo-server.js'), { execArgv: [] })
  const exit = once(child, 'exit')
  const connection = await new Promise((resolve, reject) => {
    child.once('message', resolve)
    child.once('exit', (code) => reject(new Error(`The demo server exited with code ${code}`)))
  })

  async function stop () {
    child.disconnect()
    await exit
  }

  return { connection, stop }
}
