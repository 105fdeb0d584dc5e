import path from 'node:path'

import express from 'express'

import { ProblemError } from '#server/http/problem.js'
import { deleteRecording } from '#server/recordings/delete-recording.js'

export const NO_FAULTS = {
  noAnswer: false,
  droppedConnection: false,
  wrongPassword: false,
  internalError: false,
  noRecordings: false,
  recordingNotFound: false,
  localPaths: false,
  scheduleFieldError: false,
  noTuner: false
}

/** Creates the middleware that answers in place of the API while a value of `faults` is true. */
export function createFaultRouter ({ faults, services }) {
  const router = express.Router()

  router.use((request, response, next) => {
    if (faults.noAnswer) return
    if (faults.droppedConnection) return request.socket.destroy()
    if (faults.wrongPassword) {
      return sendProblem(response, { code: 'unauthorized', detail: 'The password is wrong.' })
    }
    if (faults.internalError) {
      const detail = 'Something went wrong on the server. See its log.'
      return sendProblem(response, { code: 'internal_error', detail })
    }
    next()
  })

  router.get(['/recordings', '/active-recordings'], (request, response, next) => {
    if (!faults.noRecordings) return next()
    response.json([])
  })

  // Deletes the recording first, as another client would, so that the API itself answers 404.
  router.delete('/recordings/:recordingId', async (request, response, next) => {
    if (faults.recordingNotFound) {
      const { recordingId } = request.params
      await deleteRecording({ ...services, recordingId, alsoDeleteFile: false })
    }
    next()
  })

  router.use('/recordings', (request, response, next) => {
    if (faults.localPaths) {
      const sendJson = response.json.bind(response)
      response.json = (body) => sendJson(toLocalPaths(body))
    }
    next()
  })

  function rejectSchedule (request, response, next) {
    if (!faults.scheduleFieldError) return next()
    sendProblem(response, {
      code: 'validation_failed',
      detail: 'Some values are not valid.',
      errors: [{ field: 'name', message: 'This name is already in use' }]
    })
  }
  router.post('/schedules', rejectSchedule)
  router.put('/schedules/:scheduleId', rejectSchedule)

  router.post('/live-streams', (request, response, next) => {
    if (!faults.noTuner) return next()
    sendProblem(response, { code: 'no_tuner_available', detail: 'No tuner available' })
  })

  return router
}

function sendProblem (response, fields) {
  const problem = new ProblemError(fields)
  response.status(problem.status).type('application/problem+json').json(problem)
}

function toLocalPaths (body) {
  if (Array.isArray(body)) return body.map(toLocalPaths)
  if (!body.filePath) return body
  return { ...body, filePath: `C:\\rec\\${path.win32.basename(body.filePath)}` }
}
