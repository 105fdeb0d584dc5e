import concurrently from 'concurrently'

import { seedDemoData } from './demo-data/seed.js'
import { startLiveStreamReader } from './fake-kodi/live-stream-reader.js'
import { listenOnLoopback, LOOPBACK_HOST } from './listen.js'
import { AIRCHECK_LOGIN, KODI_LOGIN } from './logins.js'
import { DEV_PORTS } from './ports.js'
import { createControlApi } from './stack/control-api.js'
import { startStack } from './stack/stack.js'

const BUNDLER_COMMANDS = [
  { name: 'preview', command: 'vite --logLevel warn' },
  {
    name: 'metro',
    command: `react-native start --host ${LOOPBACK_HOST} --port ${DEV_PORTS.metro} --no-interactive`
  }
]

/** Runs the server, the fakes and both bundlers until Ctrl-C, or until a bundler exits. */
export async function runDevServices () {
  console.log('Starting the server with demo data…')
  const stack = await startStack({ databaseName: 'aircheck_dev', ports: DEV_PORTS })
  await seedDemoData(stack.server)
  startLiveStreamReader(stack.kodi)
  startLiveStreamReader(stack.secondKodi)
  const controlApi = await listenOnLoopback(createControlApi(stack), { port: DEV_PORTS.controlApi })

  // concurrently handles the termination signals, and settles when both bundlers have exited.
  const { result } = concurrently(BUNDLER_COMMANDS, { killOthersOn: ['success', 'failure'] })
  printAddresses()
  await result.catch(() => { process.exitCode = 1 })

  await controlApi.close()
  await stack.stop()
}

function printAddresses () {
  const formatAddress = (name) => `${LOOPBACK_HOST}:${DEV_PORTS[name]}`
  const formatLogin = ({ username, password }) => `login ${username} / ${password}`

  console.log(`
  App preview      http://${formatAddress('preview')}/
  Control page     http://${formatAddress('preview')}/control/

  Aircheck server  ${formatAddress('server')}, ${formatLogin(AIRCHECK_LOGIN)}
  Fake ARGUS TV    ${formatAddress('argus')}
  Fake Kodi        ${formatAddress('kodi')} and :${DEV_PORTS.secondKodi}, ${formatLogin(KODI_LOGIN)}
  Fake tuner       http://${formatAddress('tuner')}/playlist.m3u
  Metro            ${formatAddress('metro')}

  Ctrl-C stops everything.
`)
}
