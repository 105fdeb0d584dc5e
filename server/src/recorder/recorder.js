import { SERVER_FAILURES, USER_REASONS } from '#server/recordings/gap-reasons.js'
import { applyPlanEntry } from './apply-plan-entry.js'
import { createChannelCache } from './channel-cache.js'
import { hasClockJumped } from './gaps.js'
import { listMissedEntries, savePlanSnapshot } from './plan-snapshot.js'
import { createRecordingState, restoreRecordingStates } from './recording-state.js'
import { createRetryQueue } from './retry-queue.js'
import { createSessionRegistry } from './session-registry.js'

// Polling the wall clock, unlike one long timer, stays correct when the clock jumps.
const RECONCILE_INTERVAL_MS = 250

/** Creates the service that keeps one recording session running for each due entry of the plan. */
export function createRecorder (services) {
  const { database, logger, planStore, timeouts } = services
  const shutdownController = new AbortController()
  const shutdownSignal = shutdownController.signal
  const registry = createSessionRegistry({ services, shutdownSignal })
  const channelCache = createChannelCache(services)
  const enqueue = createRetryQueue({ logger, timeouts, signal: shutdownSignal })
  let latestPlanChange = null
  let reconcileTimer = null
  let reconciledAt = null

  /** Resumes the interrupted recordings and reports the missed ones. Requires a loaded plan. */
  async function start () {
    const interruptedRecordings = await restoreRecordingStates(services)
    const missedEntries = await listMissedEntries(database)
    planStore.subscribe(() => {
      if (!shutdownSignal.aborted) latestPlanChange = enqueue(handlePlanChange)
    })
    await handlePlanChange()

    for (const recording of interruptedRecordings) registry.startSession(recording)
    for (const entry of missedEntries) startRecording(entry)
    reconcileSessions()
    reconcileTimer = setInterval(reconcileSessions, RECONCILE_INTERVAL_MS)
  }

  async function handlePlanChange () {
    await channelCache.refresh()
    await savePlanSnapshot(database, planStore.getPlan())
  }

  // Sessions end before others tune, so that consecutive recordings can use the same tuner.
  function reconcileSessions () {
    const now = new Date()
    for (const session of registry.listSessions()) {
      applyPlanEntry({ session, entry: planStore.findEntry(session.recording.programId), now })
    }
    for (const entry of planStore.getPlan()) {
      const isDue = entry.status === 'scheduled' && entry.recordStart <= now
      if (isDue && !registry.hasProgram(entry.programId)) startRecording(entry)
    }
    for (const { recording, capture } of registry.listSessions()) {
      const channel = channelCache.findChannel(recording.channelId)
      if (channel) capture.tuneChannel(channel)
    }
    reconciledAt = now
  }

  function startRecording (entry) {
    const wasRunning = reconciledAt !== null && !hasClockJumped(reconciledAt, timeouts)
    const lateStartReason = wasRunning ? USER_REASONS.startedLate : SERVER_FAILURES.notRunning
    const { capture } = registry.startSession(createRecordingState({ entry, lateStartReason }))
    // A program that is already over gets a session only to be listed as failed.
    if (entry.stop <= new Date()) capture.close()
  }

  async function stop () {
    clearInterval(reconcileTimer)
    shutdownController.abort()
    await Promise.all([registry.suspendSessions(), latestPlanChange])
  }

  return { start, stop, findSession: registry.findSession }
}
