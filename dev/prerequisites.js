import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'

import { createEmptyDatabase, dropDatabase } from '../server/test/helpers/postgres.js'
import { listenOnLoopback } from './listen.js'
import { PROJECT_DIRECTORY } from './paths.js'
import { DEV_PORTS } from './ports.js'

/** Rejects with a message that says what to do about the first missing prerequisite. */
export async function checkPrerequisites () {
  checkServerPackages()
  checkFfmpeg()
  await checkPorts()
  await checkPostgres()
}

function checkServerPackages () {
  if (!existsSync(path.join(PROJECT_DIRECTORY, 'server', 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server")
  }
}

function checkFfmpeg () {
  const { error, stdout } = spawnSync('ffmpeg', ['-encoders'], { encoding: 'utf8' })
  if (error) throw new Error('ffmpeg is not on PATH. Install it (on Debian: apt install ffmpeg).')
  if (!stdout.includes('libx264')) {
    throw new Error('ffmpeg lacks libx264, which encodes the demo videos. Install a full build.')
  }
}

async function checkPorts () {
  for (const [name, port] of Object.entries(DEV_PORTS)) {
    const listener = await listenOnLoopback(undefined, { port }).catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Stop that program or edit dev/ports.js.`)
    })
    await listener.close()
  }
}

async function checkPostgres () {
  const databaseName = 'aircheck_test_prerequisites'
  await dropDatabase(databaseName)
  await createEmptyDatabase(databaseName)
  await dropDatabase(databaseName)
}
