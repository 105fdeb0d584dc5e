import { randomUUID } from 'node:crypto'

import { addMinutes, startOfHour, subDays } from 'date-fns'

import { createRecordingFiles } from './recording-files.js'

// The stored size is that of an HD broadcast. The file, which shows one picture, is far smaller.
const BYTES_PER_MINUTE = 53_500_000

const DEFAULT_FIELDS = {
  title: 'The Lighthouse Keepers',
  episodeTitle: null,
  seasonNumber: null,
  episodeNumber: null,
  channelKey: 'north-one',
  durationMin: 58,
  status: 'complete',
  still: 'lighthouse',
  hasThumbnail: true,
  lastPositionSec: 0,
  isWatched: false
}

export async function findChannelId (database, channelKey) {
  const { rows } = await database.query('SELECT id FROM channels WHERE tvg_id = $1', [channelKey])
  if (rows.length === 0) throw new Error(`No channel has channelKey "${channelKey}"`)
  return rows[0].id
}

/**
 * Stores an ended recording with its files and resolves with its id. `fields` may hold those of
 * `DEFAULT_FIELDS`, and `start`, `description`, `failureReason`, `scheduleId` and `relativePath`.
 */
export async function insertRecording ({ database, config }, fields) {
  const recording = { ...DEFAULT_FIELDS, start: startOfHour(subDays(new Date(), 1)), ...fields }
  const hasFile = recording.status !== 'failed'
  const id = randomUUID()

  await database.query(
    `INSERT INTO recordings (
       id, program_id, schedule_id, channel_id,
       title, episode_title, season_number, episode_number, description,
       program_start_at, start_at, program_stop_at, stop_at, ended_at, status, failure_reason,
       relative_path, file_size_bytes, video_token, thumbnail_token, last_position_sec, is_watched
     )
     VALUES (
       $1, gen_random_uuid(), $2, $3,
       $4, $5, $6, $7, $8,
       $9, $9, $10, $10, $10, $11, $12,
       $13, $14, gen_random_uuid(), $15, $16, $17
     )`,
    [
      id, recording.scheduleId, await findChannelId(database, recording.channelKey),
      recording.title, recording.episodeTitle, recording.seasonNumber, recording.episodeNumber,
      recording.description,
      recording.start, addMinutes(recording.start, recording.durationMin),
      recording.status, recording.failureReason,
      hasFile ? await createRecordingFiles(config.recordingsDirectory, recording) : null,
      hasFile ? recording.durationMin * BYTES_PER_MINUTE : 0,
      hasFile && recording.hasThumbnail ? randomUUID() : null,
      recording.lastPositionSec, recording.isWatched
    ]
  )
  return id
}
