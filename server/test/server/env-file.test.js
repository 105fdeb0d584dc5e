import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { test } from 'node:test'

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..')

// The value is invalid, so the server names the variable and exits if it has read it.
for (const [description, content] of [
  ['a byte order mark', '\uFEFFTUNER_COUNT=two\r\n'],
  ['blank lines', 'HOST=127.0.0.1\n\n  \nTUNER_COUNT=two\n']
]) {
  test(`npm start reads the variable that follows ${description} in .env`, async (t) => {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'aircheck-test-'))
    t.after(() => rm(directory, { recursive: true }))
    const envFilePath = path.join(directory, '.env')
    await writeFile(envFilePath, content)

    const { stdout } = spawnSync('npm', ['start', '--no-update-notifier'], {
      cwd: SERVER_DIRECTORY,
      env: { PATH: process.env.PATH, DOTENV_PATH: envFilePath },
      encoding: 'utf8'
    })

    assert.match(stdout, /TUNER_COUNT must be an integer/)
  })
}
