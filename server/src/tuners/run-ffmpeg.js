import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

import { createPacketBuffer } from './packet-buffer.js'
import { classifySourceFailure, SOURCE_FAILURES } from './source-failures.js'

// SIGTERM lets ffmpeg close an RTSP session, but does not interrupt a blocked read.
const SIGKILL_DELAY_MS = 300
const MAX_STDERR_LINE_COUNT = 10
// Lines with a URL or a path, a host name, or the text of an RTMP server, which quotes the key.
const ADDRESS_LINE_PATTERN = /\/|hostname|Server error/

/**
 * Runs ffmpeg until it exits, writes nothing for `timeoutMs`, or `signal` aborts. Resolves only
 * after the process has exited, and rejects if it cannot be spawned.
 * @returns {Promise<{ reason: string, diagnostics: string[] }>} Neither value contains a URL.
 */
export async function runFfmpeg ({ ffmpegArguments, timeoutMs, signal, onPackets }) {
  signal.throwIfAborted()
  const ffmpeg = spawn('ffmpeg', ffmpegArguments, { stdio: ['ignore', 'pipe', 'pipe'] })
  // A process that cannot be spawned may have no stdout, and its 'error' event needs a listener.
  if (ffmpeg.pid === undefined) await once(ffmpeg, 'spawn')
  let stderrLines = []
  let hasOutput = false
  let hasTimedOut = false

  function terminateProcess () {
    ffmpeg.kill('SIGTERM')
    setTimeout(() => ffmpeg.kill('SIGKILL'), SIGKILL_DELAY_MS).unref()
  }

  // ffmpeg's read timeout misses a source that responds without video, such as a stale playlist.
  const outputTimer = setTimeout(() => {
    hasTimedOut = true
    terminateProcess()
  }, timeoutMs)

  ffmpeg.stdout.on('data', createPacketBuffer((packets) => {
    // The bytes that ffmpeg flushes on exit would look like a source that has recovered.
    if (hasTimedOut) return
    hasOutput = true
    outputTimer.refresh()
    onPackets(packets)
  }))
  createInterface({ input: ffmpeg.stderr }).on('line', (line) => {
    stderrLines = [...stderrLines, line].slice(-MAX_STDERR_LINE_COUNT)
  })
  signal.addEventListener('abort', terminateProcess)

  try {
    await once(ffmpeg, 'close')
  } finally {
    clearTimeout(outputTimer)
    signal.removeEventListener('abort', terminateProcess)
  }

  const diagnostics = stderrLines.filter((line) => !ADDRESS_LINE_PATTERN.test(line))
  if (hasTimedOut) return { reason: SOURCE_FAILURES.silent, diagnostics }
  if (hasOutput) return { reason: SOURCE_FAILURES.closed, diagnostics }
  return { reason: classifySourceFailure(stderrLines.join('\n')), diagnostics }
}
