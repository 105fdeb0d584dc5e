import { PassThrough } from 'node:stream'

import { SERVER_FAILURES } from '#server/recordings/gap-reasons.js'
import { appendGap, discardRecordedTime, hasClockJumped } from './gaps.js'

// About 35 s of HD video, which covers a disk that has to spin up.
const MAX_BUFFER_BYTES = 64 * 1024 * 1024
const WRITE_BATCH_BYTES = 1024 * 1024

/**
 * Buffers a tuner's packets in `output`, and notes on `recording` the intervals without packets.
 * Calls `onChange` after each change to `recording` that has to survive a restart.
 */
export function createCapture ({ recording, tunerPool, timeouts, onChange }) {
  const output = new PassThrough({
    writableHighWaterMark: MAX_BUFFER_BYTES,
    readableHighWaterMark: WRITE_BATCH_BYTES
  })
  /** @type {'tuning' | 'receiving' | 'interrupted' | 'closed'} */
  let state = 'tuning'
  let interruptionReason = null
  let lease = null
  let oldestBufferedPacketMs = null

  /** Acquires a tuner, unless the capture has one or is closed. */
  function tuneChannel (channel) {
    if (lease || state === 'closed') return
    lease = tunerPool.acquireTuner({
      channel,
      tunedAt: recording.tunedAt,
      consumer: { recordingTitle: recording.title, onPackets: bufferPackets, onFailure: beginGap }
    })
    if (lease) recording.tunedAt = lease.tunedAt
    else beginGap(SERVER_FAILURES.noTuner)
  }

  function bufferPackets (packets) {
    if (output.writableNeedDrain) {
      beginGap(SERVER_FAILURES.diskSlow)
      return
    }
    if (state === 'receiving') advanceRecordedTime()
    else endGap()
    recording.fileSizeBytes += packets.length
    if (output.readableLength === 0) oldestBufferedPacketMs = Date.now()
    output.write(packets)
  }

  function advanceRecordedTime () {
    if (hasClockJumped(recording.recordedUntilMs, timeouts)) {
      appendGap(recording, { reason: SERVER_FAILURES.notRunning })
    }
    recording.recordedUntilMs = Date.now()
  }

  function beginGap (reason) {
    state = 'interrupted'
    interruptionReason ??= reason
  }

  function endGap () {
    appendGap(recording, { reason: interruptionReason })
    if (recording.fileSizeBytes === 0) recording.start = new Date()
    recording.recordedUntilMs = Date.now()
    state = 'receiving'
    interruptionReason = null
    onChange()
  }

  /** Releases the tuner and ends `output`. `reason` explains an end before `recording.stop`. */
  function close (reason) {
    if (state === 'closed') return
    if (state === 'receiving') advanceRecordedTime()
    else appendGap(recording, { reason: interruptionReason })
    if (reason) appendGap(recording, { reason, stopMs: recording.stop.getTime() })
    state = 'closed'
    lease?.release()
    output.end()
  }

  /** Closes after `output` has lost its reader. The buffered packets count as missing. */
  function abort (reason) {
    close()
    if (output.readableLength > 0) discardRecordedTime(recording, oldestBufferedPacketMs)
    appendGap(recording, { reason, stopMs: recording.stop.getTime() })
  }

  return { output, tuneChannel, close, abort, getState: () => state }
}
