const CHECK_INTERVAL_MS = 200

/**
 * Reads the status until `isExpected` accepts it or `timeoutMs` has elapsed, and resolves with the
 * last status in both cases.
 * @param {() => Promise<import('./status.js').KodiStatus>} readStatus
 * @param {{ isExpected: (status: object) => boolean, timeoutMs: number }} options
 */
export async function waitForStatus (readStatus, { isExpected, timeoutMs }) {
  const deadlineMs = Date.now() + timeoutMs
  let status = await readStatus()
  while (!isExpected(status) && Date.now() < deadlineMs) {
    await new Promise((resolve) => setTimeout(resolve, CHECK_INTERVAL_MS))
    status = await readStatus()
  }
  return status
}
