import { setTimeout } from 'node:timers/promises'

import pLimit from 'p-limit'

const DATABASE_RETRY_DELAY_MS = 2000

/**
 * Returns a function that runs database operations in order and repeats each until it succeeds.
 * After `signal` aborts, a failed operation is dropped. The returned promises never reject.
 */
export function createRetryQueue ({ logger, timeouts, signal }) {
  const { databaseRetryDelayMs = DATABASE_RETRY_DELAY_MS } = timeouts
  const runSerially = pLimit(1)

  async function retryOperation (operation) {
    while (true) {
      try {
        return await operation()
      } catch (error) {
        logger.warn({ err: error }, 'Database operation of the recorder failed')
        if (signal.aborted) return
        await setTimeout(databaseRetryDelayMs)
      }
    }
  }

  return (operation) => runSerially(retryOperation, operation)
}
