import path from 'node:path'

import { differenceInSeconds } from 'date-fns'

import { MEDIA_PATH } from '#server/http/media.js'
import { isFault } from './gap-reasons.js'

const TRUNCATION_TOLERANCE_SEC = 30

/** Converts a row of `queries.js` to the API's Recording. */
export function serializeRecording (row, config) {
  const { relativePath, videoToken, thumbnailToken } = row
  return {
    id: row.id,
    title: row.title,
    episodeTitle: row.episodeTitle,
    seasonNumber: row.seasonNumber,
    episodeNumber: row.episodeNumber,
    description: row.description,
    channelId: row.channelId,
    channelName: row.channelName,
    scheduleId: row.scheduleId,
    start: row.start,
    stop: row.stop,
    programStart: row.programStart,
    programStop: row.programStop,
    status: row.status,
    failureReason: row.failureReason,
    isTruncated: isTruncated(row),
    lastPositionSec: row.lastPositionSec,
    isWatched: row.isWatched,
    fileSizeBytes: row.fileSizeBytes,
    filePath: relativePath ? buildFilePath(relativePath, config) : '',
    httpUrl: relativePath && `${MEDIA_PATH}/recordings/${videoToken}/recording.ts`,
    thumbnailUrl: thumbnailToken && `${MEDIA_PATH}/thumbnails/${thumbnailToken}/thumbnail.jpg`
  }
}

function isTruncated ({ status, lastGapReason, programStop, stop }) {
  return status === 'partial' && isFault(lastGapReason) &&
    differenceInSeconds(programStop, stop) > TRUNCATION_TOLERANCE_SEC
}

function buildFilePath (relativePath, { recordingsUncPath, recordingsDirectory }) {
  if (recordingsUncPath) return `${recordingsUncPath}/${relativePath}`.replaceAll('/', '\\')
  return path.join(recordingsDirectory, relativePath)
}
