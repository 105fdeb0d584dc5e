/**
 * Appends to `recording.gaps` the interval from its last packet or gap until `stopMs`.
 * @param {object} recording
 * @param {{ reason: string | null, stopMs?: number }} gap `reason` is null for tuning time.
 */
export function appendGap (recording, { reason, stopMs = Date.now() }) {
  const startMs = Math.max(
    Math.min(recording.start, recording.programStart),
    recording.lastPacketAtMs ?? 0,
    recording.gaps.at(-1)?.stopMs ?? 0
  )
  recording.gaps.push({ startMs, stopMs, reason })
}
