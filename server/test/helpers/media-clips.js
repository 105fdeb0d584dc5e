import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

export const CLIP_DURATION_SEC = 60

const VIDEO_ARGUMENTS = {
  mpeg2video: ['-c:v', 'mpeg2video', '-g', '12'],
  h264: ['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '25']
}

// ffmpeg encodes DVB subtitles only from bitmaps. This PGS file shows 2x2 pixels at 1 s.
const PGS_SEGMENT_HEADER = '5047 00015f90 00000000'
const PGS_SEGMENTS = {
  composition: '16 0013 00a0 005a 10 0000 80 00 00 01 0000 00 00 0010 0010',
  palette: '14 0007 00 00 01 eb 80 80 ff',
  object: '15 0013 0000 00 c0 00000c 0002 0002 01010000 01010000',
  end: '80 0000'
}
const PGS_FILE = Buffer.concat(Object.values(PGS_SEGMENTS).map((segment) =>
  Buffer.from(`${PGS_SEGMENT_HEADER}${segment}`.replaceAll(' ', ''), 'hex')
))

const clipsByVideoCodec = new Map()

/** Runs ffmpeg with `input` on stdin, and returns its stdout. */
async function execFfmpeg (ffmpegArguments, input) {
  const options = { encoding: 'buffer', maxBuffer: 50_000_000 }
  const result = promisify(execFile)('ffmpeg', ['-loglevel', 'error', ...ffmpegArguments], options)
  result.child.stdin.end(input)
  return (await result).stdout
}

/** Returns an MPEG-TS clip with video, English and German audio, and French DVB subtitles. */
export function getClip (videoCodec = 'mpeg2video') {
  if (!clipsByVideoCodec.has(videoCodec)) {
    clipsByVideoCodec.set(videoCodec, encodeClip(VIDEO_ARGUMENTS[videoCodec]))
  }
  return clipsByVideoCodec.get(videoCodec)
}

export function encodeClip (videoArguments) {
  return execFfmpeg([
    '-f', 'lavfi', '-i', `testsrc2=size=160x90:rate=25:duration=${CLIP_DURATION_SEC}`,
    '-f', 'lavfi', '-i', `sine=sample_rate=32000:duration=${CLIP_DURATION_SEC}`,
    '-f', 'sup', '-i', 'pipe:0',
    '-copyts', '-threads', '1', '-filter_threads', '1',
    '-map', '0', '-map', '1', '-map', '1', '-map', '2',
    ...videoArguments,
    '-c:a:0', 'mp2', '-c:a:1', 'ac3', '-b:a', '96k', '-c:s', 'dvbsub',
    '-metadata:s:a:0', 'language=eng',
    '-metadata:s:a:1', 'language=ger',
    '-metadata:s:s:0', 'language=fre',
    '-t', String(CLIP_DURATION_SEC), '-fs', '40M',
    '-f', 'mpegts', 'pipe:1'
  ], PGS_FILE)
}
