import { pipeline } from 'node:stream'

import express from 'express'

import { spawnLiveStream } from '#dev/media/videos.js'
import { LOGOS_DIRECTORY, STILLS_DIRECTORY } from '#dev/paths.js'
import { formatGuide } from './guide.js'
import { formatPlaylist } from './playlist.js'

/**
 * Creates a network tuner that serves a playlist, a guide, pictures and one stream per channel.
 * `channels` and `programs` can be replaced. Without `switches.hasSignal`, tuning gets a 503.
 */
export function createFakeTuner ({ channels, programs }) {
  const app = express()
  const tuner = { app, channels, programs, switches: { hasSignal: true } }
  const getOrigin = (request) => `http://${request.host}`

  app.use('/logos', express.static(LOGOS_DIRECTORY))
  app.use('/stills', express.static(STILLS_DIRECTORY))

  app.get('/playlist.m3u', (request, response) => {
    response.type('m3u').send(formatPlaylist({ ...tuner, origin: getOrigin(request) }))
  })

  app.get('/guide.xml', (request, response) => {
    response.type('xml').send(formatGuide({ ...tuner, origin: getOrigin(request) }))
  })

  app.get('/streams/:channelKey.ts', async (request, response) => {
    const channel = tuner.channels.find(({ key }) => key === request.params.channelKey)
    if (!channel) return response.sendStatus(404)
    if (!tuner.switches.hasSignal) return response.sendStatus(503)

    const ffmpeg = await spawnLiveStream(channel.still)
    pipeline(ffmpeg.stdout, response.type('video/mp2t'), () => ffmpeg.kill('SIGKILL'))
  })

  return tuner
}
