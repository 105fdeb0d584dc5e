// The child process of `startRecordingServer`: the fake tuner and the server are ES modules that
// Jest cannot load. It sends the server's connection and stops when the parent disconnects.
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'

import { addHours, subMinutes } from 'date-fns'

import { DEMO_CHANNELS } from '#dev/demo-data/channels.js'
import { createFakeTuner } from '#dev/fake-tuner/fake-tuner.js'
import { listenOnLoopback, LOOPBACK_HOST } from '#dev/listen.js'
import { AIRCHECK_LOGIN } from '#dev/logins.js'
import { createEmptyDatabase, dropDatabase } from '../../../server/test/helpers/postgres.js'
import { startServerProcess } from '../../../server/test/helpers/server-process.js'
import { SHARE_DIRECTORY, SHARE_UNC_PATH } from './environment.js'

const disconnection = once(process, 'disconnect')
const databaseName = `aircheck_test_${randomBytes(8).toString('hex')}`
const channels = DEMO_CHANNELS.slice(0, 3)
const programs = channels.map(({ key }) => ({
  channelKey: key,
  title: 'Café Stories #1: Ünï',
  start: subMinutes(new Date(), 1),
  stop: addHours(new Date(), 1)
}))

const tuner = await listenOnLoopback(createFakeTuner({ channels, programs }).app)
const server = await startServerProcess({
  DATABASE_URL: await createEmptyDatabase(databaseName),
  HOST: LOOPBACK_HOST,
  PORT: '0',
  AUTH_USERNAME: AIRCHECK_LOGIN.username,
  AUTH_PASSWORD: AIRCHECK_LOGIN.password,
  PLAYLIST_URL: `${tuner.origin}/playlist.m3u`,
  GUIDE_URL: `${tuner.origin}/guide.xml`,
  TUNER_COUNT: String(channels.length),
  RECORDINGS_DIRECTORY: SHARE_DIRECTORY,
  RECORDINGS_UNC_PATH: SHARE_UNC_PATH
})
process.send({ host: LOOPBACK_HOST, port: Number(new URL(server.origin).port), ...AIRCHECK_LOGIN })

await disconnection
await server.stop()
await tuner.close()
await dropDatabase(databaseName)
