import { fork } from 'node:child_process'
import { once } from 'node:events'

/**
 * Runs a server in a child process, because Jest cannot load its ES modules. The module at
 * `modulePath` sends the server's `connection`, and stops it when this process disconnects.
 */
export async function forkServer (modulePath) {
  const child = fork(modulePath, { execArgv: [] })
  const exit = once(child, 'exit')
  const connection = await new Promise((resolve, reject) => {
    child.once('message', resolve)
    child.once('exit', (code) => reject(new Error(`${modulePath} exited with code ${code}`)))
  })

  async function stop () {
    child.disconnect()
    await exit
  }

  return { connection, stop }
}
