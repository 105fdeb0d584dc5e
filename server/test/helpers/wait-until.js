import { setTimeout as delay } from 'node:timers/promises'

/** Resolves with the first truthy result of `condition`. */
export async function waitUntil (condition, { timeoutMs = 60_000, intervalMs = 50 } = {}) {
  const deadline = performance.now() + timeoutMs
  while (performance.now() < deadline) {
    const result = await condition()
    if (result) return result
    await delay(intervalMs)
  }
  throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${condition}`)
}
