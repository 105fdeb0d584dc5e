import { saveImportFailure, saveImportSuccess } from './queries.js'
import { runImportWorker } from './run-import-worker.js'

const IMPORT_INTERVAL_MS = 6 * 60 * 60_000
const FIRST_RETRY_DELAY_MS = 5 * 60_000

/** Creates the service that imports the playlist and the guide, one import at a time. */
export function createImporter ({ database, config, logger, planStore, timeouts }) {
  const { importIntervalMs = IMPORT_INTERVAL_MS } = timeouts
  const { importRetryDelayMs = FIRST_RETRY_DELAY_MS } = timeouts
  const shutdownController = new AbortController()
  const { signal } = shutdownController
  let runningImport = null
  let nextImportTimer = null

  async function saveResult ({ source, entryCount, skipped, failure }) {
    if (failure) {
      const errorMessage = `The ${source} was not updated. ${failure.reason}`
      logger.error({ source, err: failure.error }, errorMessage)
      await saveImportFailure(database, { source, errorMessage })
    } else {
      logger.info({ source, entryCount, skipped }, 'Source imported')
      await saveImportSuccess(database, { source, skipped })
    }
  }

  async function importAndReplan () {
    try {
      const results = await runImportWorker({ config, timeouts, signal })
      for (const result of results) await saveResult(result)
      await planStore.replan()
      return results.every((result) => !result.failure)
    } catch (error) {
      if (!signal.aborted) logger.error({ err: error }, 'Import failed')
      return false
    } finally {
      runningImport = null
    }
  }

  /** Imports, or joins the running import. Resolves with true when it succeeded; never rejects. */
  function runImport () {
    runningImport ??= importAndReplan()
    return runningImport
  }

  async function runPeriodicImport (retryDelayMs) {
    const hasSucceeded = await runImport()
    if (signal.aborted) return

    const delayMs = hasSucceeded ? importIntervalMs : Math.min(retryDelayMs, importIntervalMs)
    const nextRetryDelayMs = hasSucceeded ? importRetryDelayMs : delayMs * 2
    nextImportTimer = setTimeout(() => runPeriodicImport(nextRetryDelayMs), delayMs)
  }

  /** Imports now and then periodically, with exponential backoff after a failure. */
  function start () {
    runPeriodicImport(importRetryDelayMs)
  }

  async function stop () {
    shutdownController.abort()
    clearTimeout(nextImportTimer)
    await runningImport
  }

  return { start, stop, runImport, isImporting: () => runningImport !== null }
}
