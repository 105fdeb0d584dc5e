export const MAX_FAILED_LOGINS = 10
export const FAILED_LOGIN_WINDOW_MS = 60_000

/**
 * Counts the distinct wrong logins of each client address in a fixed window.
 * A phone that repeats an outdated password therefore counts once, however many requests it sends.
 */
export function createLoginLimiter () {
  const failedLoginsByAddress = new Map()

  function isBlocked (address) {
    return failedLoginsByAddress.get(address)?.size >= MAX_FAILED_LOGINS
  }

  function recordFailure (address, loginDigest) {
    if (!failedLoginsByAddress.has(address)) {
      failedLoginsByAddress.set(address, new Set())
      setTimeout(() => failedLoginsByAddress.delete(address), FAILED_LOGIN_WINDOW_MS).unref()
    }
    failedLoginsByAddress.get(address).add(loginDigest)
  }

  return { isBlocked, recordFailure }
}
