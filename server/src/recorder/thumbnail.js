import { execFile } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'

import { getThumbnailPath } from '#server/recordings/file-names.js'
import { assignThumbnailToken } from './queries.js'

const execFileAsync = promisify(execFile)

const FFMPEG_TIMEOUT_MS = 20_000
// Past the advertisements and the opening titles.
const PROGRAM_FRACTION = 0.2
const VIDEO_FILTERS = [
  'yadif=deint=interlaced',
  // Broadcast video often has non-square pixels.
  'scale=640:2*trunc(320/dar)',
  'setsar=1',
  // Picks the most typical of 25 frames, which avoids a black frame or a cut.
  'thumbnail=25'
]

/** Saves a frame of an ended recording beside its file. Does nothing if it contains no picture. */
export async function createThumbnail ({ database, config, recording }) {
  if (!recording.relativePath) return
  const videoPath = path.resolve(config.recordingsDirectory, recording.relativePath)
  const image =
    await extractFrame({ videoPath, positionMs: calculateFramePositionMs(recording) }) ??
    await extractFrame({ videoPath, positionMs: 0 })
  if (!image) return

  await writeFile(getThumbnailPath(videoPath), image)
  await assignThumbnailToken(database, recording.id)
}

function calculateFramePositionMs ({ start, stop, programStart, programStop }) {
  const contentStartMs = Math.max(start, programStart)
  const contentDurationMs = Math.max(0, Math.min(stop, programStop) - contentStartMs)
  return Math.round(contentStartMs - start + PROGRAM_FRACTION * contentDurationMs)
}

/** Returns a JPEG, or null if the file has no decodable frame after `positionMs`. */
async function extractFrame ({ videoPath, positionMs }) {
  const ffmpegArguments = [
    '-nostdin',
    '-loglevel', 'quiet',
    '-ss', `${positionMs}ms`,
    '-f', 'mpegts',
    '-i', `file:${videoPath}`,
    '-filter:v', VIDEO_FILTERS.join(','),
    '-frames:v', '1',
    '-q:v', '4',
    '-f', 'mjpeg',
    'pipe:1'
  ]
  const options = { encoding: 'buffer', timeout: FFMPEG_TIMEOUT_MS, killSignal: 'SIGKILL' }
  const result = await execFileAsync('ffmpeg', ffmpegArguments, options).catch(() => null)
  return result?.stdout.length > 0 ? result.stdout : null
}
