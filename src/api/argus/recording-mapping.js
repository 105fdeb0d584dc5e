import { differenceInSeconds, isFuture } from 'date-fns'

import { EARLIEST_URL_DATE, toTimestamp } from './dates.js'
import { formatUrl } from './request.js'

const THUMBNAIL_WIDTH_PX = 640
const THUMBNAIL_HEIGHT_PX = 360
const PARTIAL_TOLERANCE_SEC = 30

/**
 * @param {import('#app/api/transport.js').Connection} connection
 * @param {object} stored The server's `Recording` or `RecordingSummary`.
 * @param {object} [active] Its `ActiveRecording`, fetched before `stored`, so that a recording
 *   that ends between the two requests is not taken for an interrupted one.
 * @returns {import('#app/api/generated-types').components['schemas']['Recording']}
 */
export function toRecording (connection, stored, active) {
  return {
    id: stored.RecordingId,
    title: stored.Title,
    episodeTitle: stored.SubTitle || null,
    seasonNumber: stored.SeriesNumber,
    episodeNumber: stored.EpisodeNumber,
    channelId: stored.ChannelId,
    channelName: stored.ChannelDisplayName,
    scheduleId: stored.ScheduleId,
    start: toTimestamp(stored.RecordingStartTime),
    stop: toTimestamp(stored.RecordingStopTime ?? active?.ActualStopTime ?? stored.ProgramStopTime),
    programStart: toTimestamp(stored.ProgramStartTime),
    programStop: toTimestamp(stored.ProgramStopTime),
    ...getOutcome(stored, active),
    filePath: stored.RecordingFileName,
    fileSizeBytes: null,
    httpUrl: null,
    thumbnailUrl: formatThumbnailUrl(connection, stored.RecordingId),
    lastPositionSec: stored.LastWatchedPosition ?? 0,
    isWatched: stored.FullyWatchedCount > 0
  }
}

/** A recording without a stop time is over only when it is not active and its program has ended. */
export function isInProgress (stored, active) {
  if (stored.RecordingStopTime) return false
  return Boolean(active) || isFuture(toTimestamp(stored.ProgramStopTime))
}

function getOutcome (stored, active) {
  if (isInProgress(stored, active)) return { status: 'recording', failureReason: null }
  if (stored.IsFileOnDisk === false) {
    return { status: 'failed', failureReason: 'The server cannot find the file.' }
  }
  const failureReason = getPartialReason(stored)
  return { status: failureReason ? 'partial' : 'complete', failureReason }
}

// Real servers also set `IsPartialRecording` on recordings that span the whole program.
function getPartialReason (stored) {
  if (!stored.RecordingStopTime) return 'The recording was interrupted.'
  if (!stored.IsPartialRecording) return null

  if (exceedsTolerance(stored.RecordingStopTime, stored.ProgramStopTime)) {
    return 'The recording stopped before the program ended.'
  }
  if (exceedsTolerance(stored.ProgramStartTime, stored.RecordingStartTime)) {
    return 'The recording started after the program began.'
  }
  return null
}

function exceedsTolerance (earlierBodyDate, laterBodyDate) {
  const gapSec = differenceInSeconds(toTimestamp(laterBodyDate), toTimestamp(earlierBodyDate))
  return gapSec > PARTIAL_TOLERANCE_SEC
}

function formatThumbnailUrl (connection, recordingId) {
  const segments = [recordingId, THUMBNAIL_WIDTH_PX, THUMBNAIL_HEIGHT_PX, EARLIEST_URL_DATE]
  return formatUrl(connection, `Control/RecordingThumbnail/${segments.join('/')}`)
}
