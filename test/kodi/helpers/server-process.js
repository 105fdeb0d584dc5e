// For `forkServer`: the production server, which records from the fake tuner into Kodi's share.
import { once } from 'node:events'

import { addHours, subMinutes } from 'date-fns'

import { DEMO_CHANNELS } from '#dev/demo-data/channels.js'
import { createFakeTuner } from '#dev/fake-tuner/fake-tuner.js'
import { listenOnLoopback } from '#dev/listen.js'
import { startServerProcess } from '../../../server/test/helpers/server-process.js'
import { createTestEnvironment } from '../../../server/test/helpers/test-server.js'
import { SHARE_DIRECTORY, SHARE_UNC_PATH } from './environment.js'

const disconnection = once(process, 'disconnect')
const channels = DEMO_CHANNELS.slice(0, 3)
const programs = channels.map(({ key }) => ({
  channelKey: key,
  title: 'Café Stories #1: Ünï',
  start: subMinutes(new Date(), 1),
  stop: addHours(new Date(), 1)
}))

const tuner = await listenOnLoopback(createFakeTuner({ channels, programs }).app)
const { variables, remove: removeEnvironment } = await createTestEnvironment()
const server = await startServerProcess({
  ...variables,
  PLAYLIST_URL: `${tuner.origin}/playlist.m3u`,
  GUIDE_URL: `${tuner.origin}/guide.xml`,
  TUNER_COUNT: String(channels.length),
  RECORDINGS_DIRECTORY: SHARE_DIRECTORY,
  RECORDINGS_UNC_PATH: SHARE_UNC_PATH
})
process.send({
  host: variables.HOST,
  port: Number(new URL(server.origin).port),
  username: variables.AUTH_USERNAME,
  password: variables.AUTH_PASSWORD
})

await disconnection
await server.stop()
await tuner.close()
await removeEnvironment()
