import { Router } from 'express'

import { ProblemError } from '#server/http/problem.js'
import { USER_REASONS } from '#server/recordings/gap-reasons.js'
import { findRecording, listActiveRecordings } from '#server/recordings/queries.js'
import { requireRecording } from '#server/recordings/require-recording.js'
import { extendRecording } from './extend-recording.js'

export function createRecorderRouter ({ database, planStore, recorder }) {
  const router = Router()

  router.get('/active-recordings', async (request, response) => {
    const rows = await listActiveRecordings(database)
    response.json(rows.map((row) => serializeActiveRecording(row, recorder.findSession(row.id))))
  })

  router.patch('/active-recordings/:id', async (request, response) => {
    // The tuner check needs a plan that includes a recording that has only just started.
    await planStore.replan({ isGuideUnchanged: true })
    const { row, session } = await requireActiveRecording(request.params.id)
    const stop = new Date(request.body.stop)
    await extendRecording({ planStore, session, stop })
    response.json(serializeActiveRecording({ ...row, stop }, session))
  })

  router.delete('/active-recordings/:id', async (request, response) => {
    const { session } = await requireActiveRecording(request.params.id)
    session.capture.close(USER_REASONS.stopped)
    await session.finished
    response.status(204).end()
  })

  async function requireActiveRecording (recordingId) {
    const row = requireRecording(await findRecording(database, recordingId))
    const session = recorder.findSession(recordingId)
    if (session && session.capture.getState() !== 'closed') return { row, session }
    throw new ProblemError({ code: 'not_found', detail: 'This recording has already ended.' })
  }

  return router
}

function serializeActiveRecording (row, session) {
  return {
    recordingId: row.id,
    programTitle: row.title,
    channelId: row.channelId,
    channelName: row.channelName,
    start: row.start,
    stop: row.stop,
    state: session?.capture.getState() === 'interrupted' ? 'failed' : 'recording'
  }
}
