import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

/** Returns the ids of the ffmpeg processes that read from `origin`. */
export async function listFfmpegProcessIds (origin) {
  const { stdout } = await promisify(execFile)('ps', ['-A', '-ww', '-o', 'pid=,args='])
  return stdout.split('\n')
    .filter((line) => line.includes('ffmpeg') && line.includes(`${origin}/`))
    .map((line) => Number.parseInt(line))
}
