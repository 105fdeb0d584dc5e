import { startOfDay } from 'date-fns'

import { useNow } from './use-now.js'

const CLOCK_INTERVAL_MS = 60_000

/** Returns the start of today in epoch milliseconds, a value that changes once a day. */
export function useToday () {
  return startOfDay(useNow(CLOCK_INTERVAL_MS)).getTime()
}
