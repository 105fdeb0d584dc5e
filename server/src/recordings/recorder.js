import pLimit from 'p-limit'

import { createChannelCache } from './channel-cache.js'
import { applyPlanEntry, isDue } from './follow-plan.js'
import { SERVER_FAILURES, USER_REASONS } from './gap-reasons.js'
import { startRecordingSession } from './recording-session.js'
import { createRecordingState, restoreRecordingStates } from './recording-state.js'
import { createRetryQueue } from './retry-queue.js'
import { createThumbnail } from './thumbnail.js'

// Polling the wall clock, unlike one long timer, stays correct across a clock change or a suspend.
const RECONCILE_INTERVAL_MS = 250

/** Creates the service that keeps one recording session running for each due entry of the plan. */
export function createRecorder (services) {
  const { database, config, logger, planStore, timeouts } = services
  const sessionsByProgramId = new Map()
  const channelCache = createChannelCache(services)
  const shutdownController = new AbortController()
  const shutdownSignal = shutdownController.signal
  const enqueueRefresh = createRetryQueue({ logger, timeouts, signal: shutdownSignal })
  const enqueueThumbnail = pLimit(1)
  const pendingTasks = new Set()
  let reconcileTimer = null

  /** Resumes the interrupted recordings. `planStore` must hold a plan by now. */
  async function start () {
    const interruptedRecordings = await restoreRecordingStates({ database, config })
    planStore.subscribe(() => {
      if (!shutdownSignal.aborted) trackTask(enqueueRefresh(channelCache.refresh))
    })
    await channelCache.refresh()

    for (const recording of interruptedRecordings) trackTask(runSession(recording))
    reconcileSessions(SERVER_FAILURES.notRunning)
    reconcileTimer = setInterval(reconcileSessions, RECONCILE_INTERVAL_MS, USER_REASONS.startedLate)
  }

  // Sessions end before others tune, so that consecutive recordings can use the same tuner.
  function reconcileSessions (lateStartReason) {
    const now = new Date()
    for (const [programId, session] of sessionsByProgramId) {
      applyPlanEntry({ session, entry: planStore.findEntry(programId), now })
    }
    for (const entry of planStore.getPlan()) {
      if (!isDue(entry, now) || sessionsByProgramId.has(entry.programId)) continue
      trackTask(runSession(createRecordingState({ entry, lateStartReason })))
    }
    for (const { recording, capture } of sessionsByProgramId.values()) {
      const channel = channelCache.findChannel(recording.channelId)
      if (channel) capture.tuneChannel(channel)
    }
  }

  async function runSession (recording) {
    const session = startRecordingSession({ recording, services, shutdownSignal })
    sessionsByProgramId.set(recording.programId, session)
    await session.finished
    sessionsByProgramId.delete(recording.programId)

    if (recording.status === 'complete' || recording.status === 'partial') {
      await enqueueThumbnail(() => createThumbnail({ database, config, recording }))
    }
  }

  function trackTask (promise) {
    const task = promise
      .catch((error) => logger.error({ err: error }, 'Recorder task failed'))
      .finally(() => pendingTasks.delete(task))
    pendingTasks.add(task)
  }

  function listSessions () {
    return [...sessionsByProgramId.values()]
  }

  function findSession (recordingId) {
    return listSessions().find(({ recording }) => recording.id === recordingId)
  }

  async function stop () {
    clearInterval(reconcileTimer)
    shutdownController.abort()
    for (const session of sessionsByProgramId.values()) session.suspend()
    await Promise.all(pendingTasks)
  }

  return { start, stop, listSessions, findSession }
}
