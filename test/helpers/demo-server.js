import { forkServer } from './fork-server.js'

/** Starts the real server with the demo data. Resolves with its `connection`, and `stop`. */
export function startDemoServer () {
  return forkServer(require.resolve('./serve-demo-server.js'))
}
