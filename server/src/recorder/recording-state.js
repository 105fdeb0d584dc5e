import { randomUUID } from 'node:crypto'

import { SERVER_FAILURES } from '#server/recordings/gap-reasons.js'
import { statRecordingFile } from '#server/recordings/recording-files.js'
import { appendGap } from './gaps.js'
import { listUnfinishedRecordings } from './queries.js'

/**
 * Returns the state of a recording that starts now for a plan entry.
 * `lateStartReason` explains the part of the program that has already aired, if any.
 */
export function createRecordingState ({ entry, lateStartReason }) {
  const now = new Date()
  const recording = {
    id: randomUUID(),
    programId: entry.programId,
    scheduleId: entry.scheduleId,
    channelId: entry.channelId,
    title: entry.title,
    episodeTitle: entry.episodeTitle,
    seasonNumber: entry.seasonNumber,
    episodeNumber: entry.episodeNumber,
    episodeKey: entry.episodeKey,
    programStart: entry.start,
    programStop: entry.stop,
    start: now < entry.stop ? now : entry.start,
    stop: entry.recordStop,
    extendedStop: null,
    tunedAt: null,
    status: 'recording',
    failureReason: null,
    gaps: [],
    relativePath: null,
    fileSizeBytes: 0,
    recordedUntilMs: null
  }
  appendGap(recording, { reason: lateStartReason })
  return recording
}

/** Returns the states of the recordings that a shutdown or a crash interrupted. */
export async function restoreRecordingStates ({ database, config, logger }) {
  const recordings = await listUnfinishedRecordings(database)
  for (const recording of recordings) {
    Object.assign(recording, { fileSizeBytes: 0, recordedUntilMs: null })
    await restoreFileState(config.recordingsDirectory, recording)
      .catch((error) => logger.warn({ err: error }, 'Inspecting the file failed'))
    appendGap(recording, { reason: SERVER_FAILURES.notRunning })
  }
  return recordings
}

async function restoreFileState (recordingsDirectory, recording) {
  if (!recording.relativePath) return
  const stats = await statRecordingFile(recordingsDirectory, recording.relativePath)
  if (!stats) {
    Object.assign(recording, { relativePath: null, gaps: [] })
    appendGap(recording, { reason: SERVER_FAILURES.fileMissing })
  } else if (stats.size > 0) {
    Object.assign(recording, { fileSizeBytes: stats.size, recordedUntilMs: stats.mtime.getTime() })
  }
}
