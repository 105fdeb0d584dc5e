import pLimit from 'p-limit'

import { deleteEndedCancellations } from './cancellation-queries.js'
import { followMovedPrograms } from './follow-moved-programs.js'
import { EMPTY_PLAN_INPUTS, loadMatches, loadPlanInputs } from './plan-inputs.js'
import { planRecordings, willRecord } from './planner/plan-recordings.js'
import { deleteFinishedSchedules } from './queries.js'
import { updateRecordingOwner } from './recording-queries.js'

const REPLAN_INTERVAL_MS = 10 * 60_000
const REPLAN_RETRY_DELAY_MS = 5000

/** Holds the current plan in memory, so that recordings start while the database is down. */
export function createPlanStore ({ database, config, logger }) {
  const runSerially = pLimit(1)
  const listeners = new Set()
  let inputs = EMPTY_PLAN_INPUTS
  let plan = []
  let entriesByProgramId = new Map()
  let hasStalePrograms = true
  let retryTimer = null
  let isStopped = false
  const intervalTimer = setInterval(replanInBackground, REPLAN_INTERVAL_MS).unref()

  function calculatePlan (changedInputs) {
    const { tunerCount } = config
    return planRecordings({ ...inputs, ...changedInputs, tunerCount, now: new Date() })
  }

  async function updatePlan ({ isGuideUnchanged }) {
    if (isStopped) return
    hasStalePrograms ||= !isGuideUnchanged
    if (hasStalePrograms) {
      await deleteFinishedSchedules(database)
      await deleteEndedCancellations(database)
      await followMovedPrograms(database)
    }
    const cachedSchedules = hasStalePrograms ? [] : inputs.schedules
    inputs = await loadPlanInputs(database, { cachedSchedules })
    hasStalePrograms = false

    plan = calculatePlan()
    entriesByProgramId = new Map()
    for (const entry of plan) {
      entriesByProgramId.set(entry.programId, entry)
      if (entry.status === 'recording') entriesByProgramId.set(entry.guideProgramId, entry)
    }
    await saveChangedOwners()
    for (const listener of listeners) listener()
  }

  // A schedule that keeps longer can be saved after a recording has started.
  async function saveChangedOwners () {
    for (const { program, scheduleId } of inputs.activeRecordings) {
      const entry = entriesByProgramId.get(program.id)
      if (entry && entry.scheduleId !== scheduleId) await updateRecordingOwner(database, entry)
    }
  }

  /**
   * Reads the database and plans again. After a failure it rejects and retries in the background.
   * @param {{ isGuideUnchanged?: boolean }} [options] True reuses the programs in memory.
   */
  async function replan ({ isGuideUnchanged = false } = {}) {
    try {
      await runSerially(() => updatePlan({ isGuideUnchanged }))
    } catch (error) {
      clearTimeout(retryTimer)
      retryTimer = setTimeout(replanInBackground, REPLAN_RETRY_DELAY_MS).unref()
      throw error
    }
  }

  function replanInBackground () {
    replan().catch((error) => logger.error({ err: error }, 'Planning failed'))
  }

  /** Returns the plan that saving `schedule` would give. */
  async function previewPlan (schedule) {
    const draft = await loadMatches(database, { ...schedule, lastModified: new Date() })
    const index = inputs.schedules.findIndex(({ id }) => id === draft.id)
    return calculatePlan({
      schedules: index === -1 ? [...inputs.schedules, draft] : inputs.schedules.with(index, draft)
    })
  }

  /** Returns the planned entries that would lose their tuner to a recording extended to `stop`. */
  function findEntriesDisplacedByExtension ({ programId, stop }) {
    const activeRecordings = inputs.activeRecordings.map((recording) =>
      recording.program.id === programId ? { ...recording, extendedStop: stop } : recording
    )
    const conflicts = calculatePlan({ activeRecordings })
      .filter(({ conflictingProgramIds }) => conflictingProgramIds.includes(programId))
    const conflictIds = new Set(conflicts.map((entry) => entry.programId))
    return plan.filter((entry) => willRecord(entry) && conflictIds.has(entry.programId))
  }

  /** Calls `listener` after each replan. Returns the function that unsubscribes it. */
  function subscribe (listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  async function stop () {
    isStopped = true
    clearInterval(intervalTimer)
    clearTimeout(retryTimer)
    await runSerially(() => listeners.clear())
  }

  return {
    getPlan: () => plan,
    findEntry: (programId) => entriesByProgramId.get(programId),
    replan,
    previewPlan,
    findEntriesDisplacedByExtension,
    subscribe,
    stop
  }
}
