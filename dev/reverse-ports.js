// Forwards the ports of `npm run dev` to a connected phone, which then reaches them at 127.0.0.1.
import { spawnSync } from 'node:child_process'

import { DEV_PORTS } from './ports.js'

const { metro, server, argus, kodi, secondKodi, tuner } = DEV_PORTS

for (const port of [metro, server, argus, kodi, secondKodi, tuner]) {
  const { error, status } = spawnSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: ['ignore', 'ignore', 'inherit']
  })
  if (error) console.error('adb is not on PATH. Add the platform-tools of the Android SDK to it.')
  if (status !== 0) process.exit(1)
}
