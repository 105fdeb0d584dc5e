import { fork } from 'node:child_process'
import { once } from 'node:events'

import { createAircheckClient } from '#app/api/aircheck/client.js'

/** Starts the production server, which records from the fake tuner into Kodi's share. */
export async function startRecordingServer () {
  const child = fork(require.resolve('./server-process.js'))
  const exit = once(child, 'exit')
  const [connection] = await once(child, 'message')

  function stop () {
    child.disconnect()
    return exit
  }

  return { client: createAircheckClient(connection), stop }
}
