import { differenceInSeconds } from 'date-fns'

import { EARLIEST_URL_DATE, toTimestamp } from './dates.js'
import { formatUrl } from './request.js'

const THUMBNAIL_WIDTH_PX = 640
const THUMBNAIL_HEIGHT_PX = 360
const PARTIAL_TOLERANCE_SEC = 30

const OUTCOMES = {
  inProgress: { status: 'recording', failureReason: null },
  complete: { status: 'complete', failureReason: null },
  fileMissing: { status: 'failed', failureReason: 'The server cannot find the file.' },
  startedLate: {
    status: 'partial',
    failureReason: 'The recording started after the program began.'
  },
  // The server does not tell a fault from a stop by the user.
  stoppedEarly: {
    status: 'partial',
    failureReason: 'The recording stopped before the program ended.',
    isTruncated: true
  },
  interrupted: {
    status: 'partial',
    failureReason: 'The recording was interrupted.',
    isTruncated: true
  }
}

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
    isTruncated: false,
    ...getOutcome(stored, active),
    filePath: stored.RecordingFileName,
    fileSizeBytes: null,
    httpUrl: null,
    thumbnailUrl: formatThumbnailUrl(connection, stored.RecordingId),
    lastPositionSec: stored.LastWatchedPosition ?? 0,
    isWatched: stored.FullyWatchedCount > 0
  }
}

function getOutcome (stored, active) {
  if (active && !stored.RecordingStopTime) return OUTCOMES.inProgress
  if (stored.IsFileOnDisk === false) return OUTCOMES.fileMissing
  if (!stored.RecordingStopTime) return OUTCOMES.interrupted
  if (!stored.IsPartialRecording) return OUTCOMES.complete

  const hasStoppedEarly = exceedsTolerance(stored.RecordingStopTime, stored.ProgramStopTime)
  if (hasStoppedEarly) return OUTCOMES.stoppedEarly
  // Real servers also set `IsPartialRecording` on recordings that span the whole program.
  const hasStartedLate = exceedsTolerance(stored.ProgramStartTime, stored.RecordingStartTime)
  return hasStartedLate ? OUTCOMES.startedLate : OUTCOMES.complete
}

function exceedsTolerance (earlierBodyDate, laterBodyDate) {
  const gapSec = differenceInSeconds(toTimestamp(laterBodyDate), toTimestamp(earlierBodyDate))
  return gapSec > PARTIAL_TOLERANCE_SEC
}

function formatThumbnailUrl (connection, recordingId) {
  const segments = [recordingId, THUMBNAIL_WIDTH_PX, THUMBNAIL_HEIGHT_PX, EARLIEST_URL_DATE]
  return formatUrl(connection, `Control/RecordingThumbnail/${segments.join('/')}`)
}
