import { execFile, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, rename } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'

import { BUILD_DIRECTORY, getStillPath } from '#dev/paths.js'

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'video-cache')
const QUIET_ARGUMENTS = ['-nostdin', '-loglevel', 'error']
const MAX_STREAM_DURATION_SEC = 24 * 60 * 60

// Each clip holds a whole number of audio frames, so it loops without a gap.
const LIVE_CLIP = { name: 'live', durationSec: 8, frameRate: 5, gopSize: 5, sampleRate: 48_000 }
const FILE_CLIP = { name: 'file', durationSec: 16, frameRate: 1, gopSize: 16, sampleRate: 8000 }

/** Resolves with an ffmpeg process that writes `still` to stdout as real-time MPEG-TS. */
export async function spawnLiveStream (still) {
  const clipPath = await encodeClip(still, LIVE_CLIP)
  return spawn('ffmpeg', [
    ...QUIET_ARGUMENTS,
    '-re', '-stream_loop', '-1', '-i', clipPath,
    '-c', 'copy', '-t', MAX_STREAM_DURATION_SEC, '-fs', '2G', '-f', 'mpegts', 'pipe:1'
  ], { stdio: ['ignore', 'pipe', 'ignore'] })
}

/** Resolves with the path of a cached MPEG-TS file that shows `still` for `durationMin`. */
export async function encodeVideoFile ({ still, durationMin }) {
  const clipPath = await encodeClip(still, FILE_CLIP)
  return encodeUnlessCached(`${still}-${durationMin}min.ts`, [
    '-stream_loop', '-1', '-i', clipPath,
    '-c', 'copy', '-pat_period', '8', '-sdt_period', '60', '-t', durationMin * 60, '-fs', '50M'
  ])
}

function encodeClip (still, { name, durationSec, frameRate, gopSize, sampleRate }) {
  return encodeUnlessCached(`${still}-${name}.mp4`, [
    '-loop', '1', '-framerate', frameRate, '-i', getStillPath(still),
    '-f', 'lavfi', '-i', `anullsrc=sample_rate=${sampleRate}:channel_layout=mono`,
    '-vf', 'scale=640:360,format=yuv420p',
    '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '28', '-bf', '0', '-g', gopSize,
    '-c:a', 'aac', '-t', durationSec, '-fs', '2M'
  ])
}

async function encodeUnlessCached (fileName, ffmpegArguments) {
  const outputPath = path.join(CACHE_DIRECTORY, fileName)
  if (existsSync(outputPath)) return outputPath

  // Parallel test workers share the cache, so a file gets its name only when it is complete.
  const temporaryPath = path.join(CACHE_DIRECTORY, `${randomUUID()}-${fileName}`)
  await mkdir(CACHE_DIRECTORY, { recursive: true })
  await promisify(execFile)('ffmpeg', [...QUIET_ARGUMENTS, ...ffmpegArguments, temporaryPath])
  await rename(temporaryPath, outputPath)
  return outputPath
}
