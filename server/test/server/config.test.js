import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { loadConfig } from '#server/config.js'

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://localhost/aircheck',
  AUTH_USERNAME: randomUUID(),
  AUTH_PASSWORD: randomUUID(),
  PLAYLIST_URL: 'http://tuner.example/lineup.m3u',
  RECORDINGS_DIRECTORY: '/srv/tv'
}

test('fills in the defaults', () => {
  assert.deepEqual(loadConfig(REQUIRED_VARIABLES), {
    databaseUrl: REQUIRED_VARIABLES.DATABASE_URL,
    authUsername: REQUIRED_VARIABLES.AUTH_USERNAME,
    authPassword: REQUIRED_VARIABLES.AUTH_PASSWORD,
    host: '0.0.0.0',
    port: 49943,
    playlistUrl: REQUIRED_VARIABLES.PLAYLIST_URL,
    guideUrl: null,
    guideTimeZone: 'UTC',
    guideLanguage: null,
    tunerCount: 2,
    recordingsDirectory: '/srv/tv',
    recordingsUncPath: null,
    logLevel: 'info'
  })
})

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`a blank ${name} is reported as missing`, () => {
    const variables = { ...REQUIRED_VARIABLES, [name]: ' ' }

    assert.throws(() => loadConfig(variables), new RegExp(`${name} is required`))
  })
}

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://user:secret@localhost/aircheck'],
  ['AUTH_USERNAME', 'ann:b'],
  ['PORT', '70000'],
  ['TUNER_COUNT', 'two'],
  ['GUIDE_URL', 'ftp://user:secret@guide.example/guide.xml'],
  ['PLAYLIST_URL', '~/channels.m3u'],
  ['RECORDINGS_DIRECTORY', '~/Videos'],
  ['RECORDINGS_DIRECTORY', 'smb://nas/tv'],
  ['RECORDINGS_UNC_PATH', '//box/tv\new'],
  ['GUIDE_TIME_ZONE', 'Europe/Nowhere'],
  ['RECORDINGS_UNC_PATH', String.raw`C:\tv`]
]) {
  test(`${name}=${JSON.stringify(value)} is rejected by name, without its value`, () => {
    assert.throws(
      () => loadConfig({ ...REQUIRED_VARIABLES, [name]: value }),
      ({ message }) => message.includes(`${name} must`) && !message.includes(value)
    )
  })
}

for (const uncPath of ['\\\\nas\\tv\\', ' //nas/tv/ ']) {
  test(`RECORDINGS_UNC_PATH "${uncPath}" is normalized`, () => {
    const config = loadConfig({ ...REQUIRED_VARIABLES, RECORDINGS_UNC_PATH: uncPath })

    assert.equal(config.recordingsUncPath, String.raw`\\nas\tv`)
  })
}
