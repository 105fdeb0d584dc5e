import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'

import { loadConfig } from '#server/config.js'
import { createApiAgent } from './api.js'
import { waitUntil } from './wait-until.js'

const MAIN_PATH = path.join(import.meta.dirname, '../../src/main.js')

/** Runs src/main.js. `exitCode` is a promise; `logLines` collects stdout and stderr. */
export function spawnServer (variables, { stdout = 'pipe' } = {}) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, ...variables },
    stdio: ['ignore', stdout, 'pipe']
  })
  const exitCode = once(child, 'close').then(([code]) => code)
  const logLines = []
  for (const input of [child.stdout, child.stderr].filter(Boolean)) {
    createInterface({ input }).on('line', (line) => logLines.push(line))
  }
  return { child, exitCode, logLines }
}

/** Runs src/main.js and waits until it listens. `stop` resolves with the exit code. */
export async function startServerProcess (variables) {
  const { child, exitCode, logLines } = spawnServer(variables)
  const listeningLine = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited:\n${logLines.join('\n')}`)
    return logLines.find((line) => line.includes('Server listening'))
  })
  const origin = `http://127.0.0.1:${JSON.parse(listeningLine).port}`

  function stop (signal = 'SIGTERM') {
    child.kill(signal)
    return exitCode
  }

  return { child, origin, api: createApiAgent(origin, loadConfig(variables)), logLines, stop }
}
