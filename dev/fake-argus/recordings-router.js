import { max } from 'date-fns'
import { Router } from 'express'

import { endRecording } from './recorder.js'
import { assertWholeObject, readBoolean, sendOrEmpty } from './requests.js'

export function createRecordingsRouter ({ state }) {
  const router = Router()
  const findRecording = (id) => state.recordings.find(({ RecordingId }) => RecordingId === id)
  const listByTitle = (title) => state.recordings.filter(({ Title }) => Title === title)

  function getByFileName (fileName) {
    const recording = state.recordings.find((other) => other.RecordingFileName === fileName)
    if (!recording) throw new Error(`Unknown RecordingFileName ${fileName}`)
    return recording
  }

  router.get('/Control/RecordingGroups/Television/GroupByProgramTitle', (request, response) => {
    const titles = new Set(state.recordings.map((recording) => recording.Title))
    response.json([...titles].map(listByTitle).map(toRecordingGroup))
  })

  router.post('/Control/RecordingsForProgramTitle/Television', (request, response) => {
    const includesMissing = readBoolean(request, 'includeNonExisting', { defaultValue: false })
    const recordings = listByTitle(request.body.ProgramTitle)
      .filter((recording) => includesMissing || recording.IsFileOnDisk)
    response.json(recordings.map(toRecordingSummary))
  })

  router.get('/Control/RecordingById/:id', ({ params }, response) => {
    const recording = findRecording(params.id)
    sendOrEmpty(response, recording && toRecordingDetail(recording))
  })

  // Also deletes an active recording: the real server is not known to refuse that.
  router.delete('/Control/RecordingById/:id', (request, response) => {
    const recording = findRecording(request.params.id)
    if (!recording) throw new Error(`Unknown recording ${request.params.id}`)

    if (readBoolean(request, 'deleteRecordingFile', { defaultValue: true })) {
      recording.IsFileOnDisk = false
    }
    state.recordings = state.recordings.filter((other) => other !== recording)
    response.end()
  })

  // Every recording is without a thumbnail.
  router.get('/Control/RecordingThumbnail/:id/:width/:height/:after', (request, response) => {
    response.sendStatus(204)
  })

  router.post('/Control/SetRecordingFullyWatchedCount', ({ body }, response) => {
    getByFileName(body.RecordingFileName).FullyWatchedCount = body.FullyWatchedCount
    response.end()
  })

  router.post('/Control/SetRecordingLastWatchedPosition', ({ body }, response) => {
    getByFileName(body.RecordingFileName).LastWatchedPosition = body.LastWatchedPositionSeconds
    response.end()
  })

  router.get('/Control/ActiveRecordings', (request, response) => {
    response.json(state.activeRecordings)
  })

  router.post('/Control/AbortActiveRecording', ({ body }, response) => {
    const active = state.activeRecordings.find((other) => other.RecordingId === body.RecordingId)
    if (!active) throw new Error(`Unknown active recording ${body.RecordingId}`)

    assertWholeObject(body, active)
    endRecording(state, active, state.getNow())
    state.cancelledIds.add(active.Program.UpcomingProgramId)
    response.end()
  })

  router.get('/Control/RecordingDisksInfo', (request, response) => {
    response.json({ TotalSizeBytes: 4_000_000_000_000, FreeSpaceBytes: 1_370_000_000_000 })
  })

  return router
}

function toRecordingGroup (recordings) {
  return {
    ProgramTitle: recordings[0].Title,
    RecordingsCount: recordings.length,
    IsRecording: recordings.some((recording) => recording.RecordingStopTime === null),
    LatestProgramStartTime: max(recordings.map((recording) => recording.ProgramStartTime))
  }
}

function toRecordingSummary ({ Description, ...summary }) {
  return summary
}

function toRecordingDetail ({ IsFileOnDisk, ...detail }) {
  return detail
}
