import { open } from 'node:fs/promises'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'

import { Router } from 'express'

import { UNSEEKABLE_VIDEO_HEADERS } from '#server/http/media.js'
import { ProblemError } from '#server/http/problem.js'
import { getThumbnailPath } from './file-names.js'
import { followFile } from './follow-file.js'
import { findRecordingByThumbnailToken, findRecordingByVideoToken } from './queries.js'
import { statRecordingFile } from './recording-files.js'
import { requireRecording } from './require-recording.js'

export function createMediaRouter ({ database, config, recorder }) {
  const { recordingsDirectory } = config
  const router = Router()

  router.get('/media/recordings/:token/recording.ts', async (request, response) => {
    const { id, relativePath } =
      requireRecording(await findRecordingByVideoToken(database, request.params.token))
    await requireFile(relativePath)

    if (isBeingWritten(id)) await sendGrowingFile({ request, response, id, relativePath })
    else response.sendFile(relativePath, { root: recordingsDirectory })
  })

  router.get('/media/thumbnails/:token/thumbnail.jpg', async (request, response) => {
    const { relativePath } =
      requireRecording(await findRecordingByThumbnailToken(database, request.params.token))
    const thumbnailPath = getThumbnailPath(relativePath)
    await requireFile(thumbnailPath)

    const headers = { 'Cache-Control': 'private, max-age=31536000, immutable' }
    response.sendFile(thumbnailPath, { root: recordingsDirectory, headers })
  })

  // A player that seeks past the end needs the status 416 and the file's length, not a problem.
  router.use((error, request, response, next) => {
    if (error.status === 416) response.status(416).set(error.headers).end()
    else next(error)
  })

  function isBeingWritten (recordingId) {
    return recorder.findSession(recordingId)?.recording.status === 'recording'
  }

  async function requireFile (relativePath) {
    if (await statRecordingFile(recordingsDirectory, relativePath)) return
    throw new ProblemError({
      code: 'not_found',
      detail: 'The file is no longer in the recordings folder.'
    })
  }

  // With a Content-Length, a player would stop at the length that the file had when it was opened.
  async function sendGrowingFile ({ request, response, id, relativePath }) {
    response.set(UNSEEKABLE_VIDEO_HEADERS)
    if (request.method === 'HEAD') return response.end()

    const fileHandle = await open(path.join(recordingsDirectory, relativePath))
    const isGrowing = () => isBeingWritten(id) && !response.destroyed
    try {
      response.flushHeaders()
      await pipeline(followFile({ fileHandle, isGrowing }), response)
    } catch (error) {
      // A player disconnects whenever the user stops it.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error
    } finally {
      await fileHandle.close()
    }
  }

  return router
}
