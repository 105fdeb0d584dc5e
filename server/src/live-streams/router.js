import { Router } from 'express'

import { MEDIA_PATH, UNSEEKABLE_VIDEO_HEADERS } from '#server/http/media.js'
import { ProblemError } from '#server/http/problem.js'

export function createLiveStreamsRouter ({ liveStreams }) {
  const router = Router()

  router.post('/live-streams', async (request, response) => {
    const stream = await liveStreams.tuneChannel(request.body)
    response.status(201).json(serializeLiveStream(stream))
  })

  router.get('/live-streams/:id', (request, response) => {
    const stream = requireStream(liveStreams.findStream(request.params.id))
    response.json(serializeLiveStream(stream))
  })

  router.delete('/live-streams/:id', (request, response) => {
    liveStreams.findStream(request.params.id)?.end('released')
    response.status(204).end()
  })

  router.get('/media/live-streams/:token/live.ts', (request, response) => {
    const stream = requireStream(liveStreams.findRunningStreamByToken(request.params.token))
    response.set(UNSEEKABLE_VIDEO_HEADERS).flushHeaders()
    if (request.method === 'HEAD') response.end()
    else stream.addViewer(response)
  })

  return router
}

function requireStream (stream) {
  if (!stream) throw new ProblemError({ code: 'not_found', detail: 'This live stream has ended.' })
  return stream
}

function serializeLiveStream ({ id, channelId, state, endReason, startedAt, token }) {
  const httpUrl = `${MEDIA_PATH}/live-streams/${token}/live.ts`
  return { id, channelId, state, endReason, startedAt, httpUrl, rtspUrl: null, tsPath: null }
}
