// Longer than the source timeout, so a running server never goes this long without an event.
const CLOCK_JUMP_THRESHOLD_MS = 30_000

/** Tells whether the machine slept, or its clock was set forward, since `lastEventTime`. */
export function hasClockJumped (lastEventTime, timeouts) {
  const { clockJumpThresholdMs = CLOCK_JUMP_THRESHOLD_MS } = timeouts
  return Date.now() - lastEventTime > clockJumpThresholdMs
}

/**
 * Appends to `recording.gaps` the interval from its last packet or gap until `stopMs`.
 * @param {object} recording
 * @param {{ reason: string | null, stopMs?: number }} gap `reason` is null for tuning time.
 */
export function appendGap (recording, { reason, stopMs = Date.now() }) {
  const startMs = Math.max(
    Math.min(recording.start, recording.programStart),
    recording.recordedUntilMs ?? 0,
    recording.gaps.at(-1)?.stopMs ?? 0
  )
  recording.gaps.push({ startMs, stopMs, reason })
}

/** Reverts `recording` to `timeMs`, because the packets received since then were not written. */
export function discardRecordedTime (recording, timeMs) {
  recording.gaps = recording.gaps.filter(({ stopMs }) => stopMs <= timeMs)
  recording.recordedUntilMs = timeMs
}
