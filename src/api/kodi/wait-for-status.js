const CHECK_INTERVAL_MS = 100
const DEFAULT_TIMEOUT_MS = 5000

/** @typedef {import('./status.js').KodiStatus} KodiStatus */

/**
 * Reads the status until `isExpected` accepts it or `timeoutMs` has elapsed, and resolves with the
 * last status in both cases.
 * @param {() => Promise<KodiStatus>} readStatus
 * @param {(status: KodiStatus) => boolean} isExpected
 */
export async function waitForStatus (readStatus, isExpected, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadlineMs = Date.now() + timeoutMs
  let status = await readStatus()
  while (!isExpected(status) && Date.now() < deadlineMs) {
    await new Promise((resolve) => setTimeout(resolve, CHECK_INTERVAL_MS))
    status = await readStatus()
  }
  return status
}
