import { SOURCE_FAILURES } from '#server/tuners/source-failures.js'

import { isFault } from './gap-reasons.js'

// Tuning takes a few seconds, which a recording without padding always misses.
const GAP_TOLERANCE_MS = 10_000

/**
 * Derives the final status of a recording from its gaps. Gaps in the padding do not count.
 * - `complete`: at most `gapToleranceMs` of the program is missing.
 * - `failed`: a fault left nothing of the program.
 * - `partial`: anything else, including a recording that the user started late or stopped.
 * @returns {{ status: string, failureReason: string | null }}
 */
export function determineOutcome (recording, { gapToleranceMs = GAP_TOLERANCE_MS } = {}) {
  const { programStart, programStop, extendedStop, gaps, fileSizeBytes } = recording
  const losses = sumLossesByReason(recording)
  const missingMs = losses.reduce((sum, loss) => sum + loss.missingMs, 0)

  if (fileSizeBytes === 0 || missingMs >= (extendedStop ?? programStop) - programStart) {
    const reasons = gaps.map((gap) => gap.reason).filter(Boolean)
    const reason = reasons.findLast(isFault) ?? gaps.at(-1)?.reason ?? SOURCE_FAILURES.silent
    return { status: isFault(reason) ? 'failed' : 'partial', failureReason: `${reason}.` }
  }
  if (missingMs <= gapToleranceMs) return { status: 'complete', failureReason: null }

  const sentences = losses
    .filter((loss, index) => index === 0 || loss.missingMs > gapToleranceMs)
    .map((loss) => `${loss.reason} (${formatDuration(loss.missingMs)} missing).`)
  return { status: 'partial', failureReason: sentences.join(' ') }
}

/** Returns the program time that each reason cost, largest first. */
function sumLossesByReason ({ programStart, programStop, extendedStop, gaps }) {
  const missingMsByReason = new Map()
  for (const gap of gaps) {
    const reason = gap.reason ?? SOURCE_FAILURES.silent
    // A user who stops during an extension has withdrawn the rest of it.
    const requiredStop = isFault(reason) ? extendedStop ?? programStop : programStop
    const missingMs = Math.min(gap.stopMs, requiredStop) - Math.max(gap.startMs, programStart)
    if (missingMs <= 0) continue
    missingMsByReason.set(reason, (missingMsByReason.get(reason) ?? 0) + missingMs)
  }
  return [...missingMsByReason]
    .map(([reason, missingMs]) => ({ reason, missingMs }))
    .sort((first, second) => second.missingMs - first.missingMs)
}

function formatDuration (durationMs) {
  const seconds = Math.ceil(durationMs / 1000)
  return seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`
}
