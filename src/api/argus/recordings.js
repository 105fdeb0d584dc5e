import { addHours, isAfter } from 'date-fns'

import { ApiError } from '#app/api/api-error.js'
import { fetchActiveRecordings, findActiveRecording } from './active-recordings.js'
import { compareByStart, toTimestamp } from './dates.js'
import { toRecording } from './recording-mapping.js'
import {
  createNotFoundError, findById, getJson, mapConcurrently, postJson, requestJson
} from './request.js'

const RECORDING_PATH = 'Control/RecordingById'
const MAX_RECORDING_HOURS = 36

export async function listRecordings (connection, { endedAfter } = {}) {
  const isRecent = (stop) => !endedAfter || isAfter(stop, endedAfter)

  // With only one active list, a recording that starts or ends meanwhile would seem interrupted.
  const activeBefore = await fetchActiveRecordings(connection)
  const summaries = await fetchRecentSummaries(connection, isRecent)
  const activeAfter = await fetchActiveRecordings(connection)
  const activeById = new Map(
    [...activeBefore, ...activeAfter].map((active) => [active.RecordingId, active])
  )

  return summaries
    .map((summary) => toRecording(connection, summary, activeById.get(summary.RecordingId)))
    .filter(({ status, stop }) => status !== 'recording' && isRecent(stop))
    .sort((first, second) => compareByStart(second, first))
}

export async function getRecording (connection, { recordingId }) {
  const active = await findActiveRecording(connection, recordingId)
  const stored = await findById(connection, RECORDING_PATH, recordingId)
  if (!stored) throw createNotFoundError('recording')

  // Only the summary has `IsFileOnDisk`.
  const summaries = await fetchSummaries(connection, stored.Title)
  const summary = summaries.find(({ RecordingId }) => RecordingId === recordingId)
  return {
    ...toRecording(connection, { ...summary, ...stored }, active),
    description: stored.Description || null
  }
}

export async function updateRecording (connection, { recordingId, changes }) {
  const recording = await getRecording(connection, { recordingId })
  const { isWatched = recording.isWatched, lastPositionSec = recording.lastPositionSec } = changes

  // Skipped when the flag is unchanged, which preserves a count above 1.
  if (isWatched !== recording.isWatched) {
    await postJson(connection, 'Control/SetRecordingFullyWatchedCount', {
      RecordingFileName: recording.filePath,
      FullyWatchedCount: isWatched ? 1 : 0
    })
  }
  // Only a null position resets a recording to never watched.
  const isNeverWatched = !isWatched && lastPositionSec === 0
  await postJson(connection, 'Control/SetRecordingLastWatchedPosition', {
    RecordingFileName: recording.filePath,
    LastWatchedPositionSeconds: isNeverWatched ? null : lastPositionSec
  })
  return { ...recording, isWatched, lastPositionSec }
}

export async function deleteRecording (connection, { recordingId, alsoDeleteFile }) {
  if (await findActiveRecording(connection, recordingId)) {
    const message = 'This program is still being recorded. Stop the recording first.'
    throw new ApiError({ code: 'recording_active', message })
  }

  try {
    await requestJson(connection, {
      method: 'DELETE',
      url: `${RECORDING_PATH}/${encodeURIComponent(recordingId)}`,
      // The server deletes the file when this parameter is omitted.
      params: { deleteRecordingFile: alsoDeleteFile ? 'True' : 'False' }
    })
  } catch (error) {
    // The request also fails when another client has just deleted the recording.
    if (error.code === 'unreachable') throw error
    if (await findById(connection, RECORDING_PATH, recordingId)) throw error
  }
  return null
}

/** The server lists recordings one title at a time, so titles without a recent one are skipped. */
async function fetchRecentSummaries (connection, isRecent) {
  const groups = await getJson(connection, 'Control/RecordingGroups/Television/GroupByProgramTitle')
  const recentGroups = groups.filter((group) =>
    isRecent(addHours(toTimestamp(group.LatestProgramStartTime), MAX_RECORDING_HOURS))
  )
  const summariesByTitle = await mapConcurrently(recentGroups, (group) =>
    fetchSummaries(connection, group.ProgramTitle)
  )
  return summariesByTitle.flat()
}

function fetchSummaries (connection, title) {
  return requestJson(connection, {
    method: 'POST',
    url: 'Control/RecordingsForProgramTitle/Television',
    params: { includeNonExisting: 'True' },
    data: { ProgramTitle: title }
  })
}
