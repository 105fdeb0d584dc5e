import pLimit from 'p-limit'

import { deleteRecording } from '#server/recordings/delete-recording.js'
import { listSchedules } from './queries.js'
import { listExpiredRecordingIds } from './recording-queries.js'

/**
 * Deletes expired recordings after each replan, which follows every saved schedule and every
 * ended recording and also runs periodically.
 */
export function createKeepPolicies ({ database, config, logger, planStore }) {
  const runSerially = pLimit(1)
  let latestRun = Promise.resolve()

  async function deleteExpiredRecordings () {
    const schedules = await listSchedules(database)
    for (const recordingId of await listExpiredRecordingIds(database, schedules)) {
      try {
        await deleteRecording({ database, config, recordingId, alsoDeleteFile: true })
        logger.info({ recordingId }, 'Deleted an expired recording')
      } catch (error) {
        logger.warn({ err: error, recordingId }, 'Deleting an expired recording failed')
      }
    }
  }

  const unsubscribe = planStore.subscribe(() => {
    latestRun = runSerially(deleteExpiredRecordings)
      .catch((error) => logger.error({ err: error }, 'Applying the keep policies failed'))
  })

  async function stop () {
    unsubscribe()
    await latestRun
  }

  return { waitUntilApplied: () => latestRun, stop }
}
