import { isEqual, max } from 'date-fns'

import { USER_REASONS } from '#server/recordings/gap-reasons.js'
import { willRecord } from '#server/schedules/planner/plan-recordings.js'

/** Applies the times of `entry` to a session, and ends the session if it is over or cancelled. */
export function applyPlanEntry ({ session, entry, now }) {
  const { recording, capture } = session
  if (capture.getState() === 'closed') return

  const isPlanned = entry !== undefined && willRecord(entry)
  if (isPlanned) {
    // The plan can be older than an extension.
    const stop = max([entry.recordStop, recording.extendedStop ?? entry.recordStop])
    const hasChanged = !isEqual(stop, recording.stop) || !isEqual(entry.stop, recording.programStop)
    Object.assign(recording, { stop, programStop: entry.stop })
    if (hasChanged) session.saveState()
  }

  // Until its row is stored, the planner takes a running recording for the remainder of a missed
  // program, which gives way to a repeat or to any other program.
  const isCancelled = !isPlanned && session.isKnownToPlanner()
  if (now >= recording.stop) capture.close()
  else if (isCancelled) capture.close(USER_REASONS.cancelled)
}
