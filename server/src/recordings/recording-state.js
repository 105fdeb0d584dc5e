import { randomUUID } from 'node:crypto'

import { SERVER_FAILURES } from './gap-reasons.js'
import { appendGap } from './gaps.js'
import { listUnfinishedRecordings } from './recorder-queries.js'
import { statRecordingFile } from './recording-files.js'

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
export async function restoreRecordingStates ({ database, config }) {
  const recordings = await listUnfinishedRecordings(database)
  for (const recording of recordings) {
    const stats = await statRecordingFile(config.recordingsDirectory, recording.relativePath)
    recording.fileSizeBytes = stats?.size ?? 0
    recording.recordedUntilMs = recording.fileSizeBytes > 0 ? stats.mtime.getTime() : null
    appendGap(recording, { reason: SERVER_FAILURES.notRunning })
  }
  return recordings
}
