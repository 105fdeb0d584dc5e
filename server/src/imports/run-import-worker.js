import { once } from 'node:events'
import { Worker } from 'node:worker_threads'

const IMPORT_TIMEOUT_MS = 60 * 60_000
// A malformed guide that exhausts this heap ends the worker, and recordings continue.
// A larger young generation needs fewer garbage collections, but raises the peak memory.
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 24 }

/**
 * @typedef {object} ImportResult
 * @property {'playlist' | 'guide'} source
 * @property {number} [entryCount] Number of stored channels or programs.
 * @property {object[]} [skipped] SkippedEntries objects.
 * @property {{ reason: string, error?: Error }} [failure] `reason` is for users, `error` for logs.
 */

/**
 * Imports the playlist and the guide in a worker thread. Rejects only when `signal` aborts.
 * Terminating the worker closes its connection, which rolls back an unfinished import.
 * @returns {Promise<ImportResult[]>}
 */
export async function runImportWorker ({ config, timeouts, signal }) {
  const { importTimeoutMs = IMPORT_TIMEOUT_MS } = timeouts
  const timeoutSignal = AbortSignal.timeout(importTimeoutMs)
  const worker = new Worker(new URL('./import-worker.js', import.meta.url), {
    workerData: { config },
    resourceLimits: RESOURCE_LIMITS
  })
  // `once` stops listening at the result, and a later 'error' event would end the process.
  worker.on('error', () => null)

  try {
    const endSignal = AbortSignal.any([signal, timeoutSignal])
    const [results] = await once(worker, 'message', { signal: endSignal })
    return results
  } catch (error) {
    signal.throwIfAborted()
    const reason = timeoutSignal.aborted
      ? 'The import took too long.'
      : 'The import stopped unexpectedly. See the log of the server.'
    return [{ source: 'guide', failure: { reason, error } }]
  } finally {
    await worker.terminate()
  }
}
