import { differenceInSeconds } from 'date-fns'

import { formatDuration, formatLength } from '#app/formatting/durations.js'
import { getProgramPhase } from './program-state.js'

const MAX_COUNTDOWN_SEC = 3600

/** Returns `starts in 36 min` in the last hour before a program, `ended`, or else its length. */
export function formatTiming (program, now) {
  const phase = getProgramPhase(program, now)
  if (phase === 'past') return 'ended'

  const waitSec = differenceInSeconds(program.start, now)
  const startsSoon = phase === 'future' && waitSec <= MAX_COUNTDOWN_SEC
  return startsSoon ? `starts in ${formatDuration(Math.max(60, waitSec))}` : formatLength(program)
}
