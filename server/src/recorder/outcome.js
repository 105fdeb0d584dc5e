import { isFault } from '#server/recordings/gap-reasons.js'
import { SOURCE_FAILURES } from '#server/tuners/source-failures.js'

// Tuning takes a few seconds, which a recording without padding always misses.
const GAP_TOLERANCE_MS = 10_000

/**
 * Derives the final status of a recording from its gaps. Gaps in the padding do not count.
 * - `complete`: at most `GAP_TOLERANCE_MS` of the program is missing.
 * - `failed`: a fault left nothing of the program.
 * - `partial`: anything else, including a recording that the user started late or stopped.
 * @returns {{ status: string, failureReason: string | null }}
 */
export function determineOutcome (recording) {
  const { programStart, programStop, extendedStop, fileSizeBytes } = recording
  const losses = listLosses(recording)
  const missingMs = losses.reduce((sum, loss) => sum + loss.missingMs, 0)

  if (fileSizeBytes === 0 || missingMs >= (extendedStop ?? programStop) - programStart) {
    const reason = explainTotalLoss({ losses, lastGap: recording.gaps.at(-1) })
    return { status: isFault(reason) ? 'failed' : 'partial', failureReason: `${reason}.` }
  }
  if (missingMs <= GAP_TOLERANCE_MS) return { status: 'complete', failureReason: null }
  return { status: 'partial', failureReason: describeLosses(losses) }
}

/** Returns the reason and the lost program time of each gap that overlaps the program. */
function listLosses ({ programStart, programStop, extendedStop, gaps }) {
  const losses = gaps.map(({ startMs, stopMs, reason }) => {
    // A user who stops during an extension has withdrawn the rest of it.
    const requiredStop = isFault(reason) ? extendedStop ?? programStop : programStop
    return { reason, missingMs: Math.min(stopMs, requiredStop) - Math.max(startMs, programStart) }
  })
  return losses.filter(({ missingMs }) => missingMs > 0)
}

function explainTotalLoss ({ losses, lastGap }) {
  if (lastGap.reason && isFault(lastGap.reason)) return lastGap.reason
  const faultLoss = losses.findLast(({ reason }) => reason && isFault(reason))
  return faultLoss?.reason ?? lastGap.reason ?? SOURCE_FAILURES.silent
}

/** Returns one sentence per reason, the largest loss first. */
function describeLosses (losses) {
  const missingMsByReason = new Map()
  for (const loss of losses) {
    const reason = loss.reason ?? SOURCE_FAILURES.silent
    missingMsByReason.set(reason, (missingMsByReason.get(reason) ?? 0) + loss.missingMs)
  }
  return [...missingMsByReason]
    .map(([reason, missingMs]) => ({ reason, missingMs }))
    .sort((left, right) => right.missingMs - left.missingMs)
    .filter(({ missingMs }, index) => index === 0 || missingMs > GAP_TOLERANCE_MS)
    .map(({ reason, missingMs }) => `${reason} (${formatDuration(missingMs)} missing).`)
    .join(' ')
}

function formatDuration (durationMs) {
  const seconds = Math.ceil(durationMs / 1000)
  return seconds < 60 ? `${seconds} s` : `${Math.round(seconds / 60)} min`
}
