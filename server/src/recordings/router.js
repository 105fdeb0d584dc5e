import { Router } from 'express'

import { deleteRecording } from './delete-recording.js'
import { createMediaRouter } from './media-router.js'
import { findRecording, listEndedRecordings, updatePlaybackState } from './queries.js'
import { requireRecording } from './require-recording.js'
import { serializeRecording } from './serialize-recording.js'

export function createRecordingsRouter (services) {
  const { database, config, recorder } = services
  const router = Router()

  router.get('/recordings', async (request, response) => {
    const rows = await listEndedRecordings(database, { endedAfter: request.query.endedAfter })
    response.json(rows.map((row) => serializeRecording(row, config)))
  })

  router.get('/recordings/:id', async (request, response) => {
    response.json(await getRecording(request.params.id))
  })

  router.patch('/recordings/:id', async (request, response) => {
    await updatePlaybackState(database, { ...request.body, recordingId: request.params.id })
    response.json(await getRecording(request.params.id))
  })

  router.delete('/recordings/:id', async (request, response) => {
    const alsoDeleteFile = request.query.alsoDeleteFile === true
    await deleteRecording({ database, config, recordingId: request.params.id, alsoDeleteFile })
    response.status(204).end()
  })

  router.use(createMediaRouter(services))

  async function getRecording (recordingId) {
    const row = requireRecording(await findRecording(database, recordingId))
    const { fileSizeBytes } = recorder.findSession(recordingId)?.recording ?? row
    return serializeRecording({ ...row, fileSizeBytes }, config)
  }

  return router
}
