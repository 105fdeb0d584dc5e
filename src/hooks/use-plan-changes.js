import { useMemo } from 'react'
import { useDispatch } from 'react-redux'

import { findNewConflictIds } from '#app/schedules/conflicts.js'
import { fetchAiringsById } from '#app/store/schedule-checks.js'
import {
  useCreateScheduleMutation, useRestoreProgramMutation, useUpdateScheduleMutation
} from '#app/store/schedules.js'
import { usePrompt } from './use-prompt.js'

/**
 * Returns the changes that can leave a program without a tuner. Each resolves once the user has
 * closed the `ConflictDialog`, which takes `conflictPrompt`, and rejects with the request's error.
 *
 * - `createSchedule({ schedule })`, `updateSchedule({ schedule, changes })`: the saved schedule
 * - `restoreProgram({ programId })`
 * - `resolveConflicts({ conflictIds, airingsById })`: opens the dialog for existing conflicts
 */
export function usePlanChanges () {
  const dispatch = useDispatch()
  const [createSchedule] = useCreateScheduleMutation()
  const [updateSchedule] = useUpdateScheduleMutation()
  const [restoreProgram] = useRestoreProgramMutation()
  const conflictPrompt = usePrompt()
  const openPrompt = conflictPrompt.open

  const planChanges = useMemo(() => {
    async function resolveConflicts ({ conflictIds, airingsById }) {
      if (conflictIds.length > 0) await openPrompt({ conflictIds, airingsById })
    }

    async function changePlan (runMutation, args) {
      const previousAiringsById = await dispatch(fetchAiringsById())
      const result = await runMutation(args).unwrap()
      const airingsById = await dispatch(fetchAiringsById())
      const conflictIds = findNewConflictIds({ previousAiringsById, airingsById })
      await resolveConflicts({ conflictIds, airingsById })
      return result
    }

    return {
      createSchedule: (args) => changePlan(createSchedule, args),
      updateSchedule: (args) => changePlan(updateSchedule, args),
      restoreProgram: (args) => changePlan(restoreProgram, args),
      resolveConflicts
    }
  }, [dispatch, openPrompt, createSchedule, updateSchedule, restoreProgram])

  return { ...planChanges, conflictPrompt }
}
