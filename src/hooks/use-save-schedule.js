import { useDispatch } from 'react-redux'

import { findChanges } from '#app/schedules/form-values.js'
import { isStricterKeepPolicy } from '#app/schedules/keep-policy.js'
import { countExpiringRecordings } from '#app/store/schedule-checks.js'
import { showToast } from '#app/store/toast.js'
import { useCapabilities } from './use-capabilities.js'
import { useFormAction } from './use-form-action.js'
import { usePlanChanges } from './use-plan-changes.js'
import { usePrompt } from './use-prompt.js'

/**
 * Returns the action that saves the editor's values, and the two prompts that it can open.
 * The server's field errors go to `form`; any other failure becomes the action's `error`.
 */
export function useSaveSchedule ({ schedule, form, onSaved }) {
  const dispatch = useDispatch()
  const { canPreviewSchedule } = useCapabilities()
  const { createSchedule, updateSchedule, conflictPrompt } = usePlanChanges()
  const expiryPrompt = usePrompt()

  async function confirmKeepPolicy (editedSchedule) {
    if (!isStricterKeepPolicy({ previous: schedule, next: editedSchedule })) return true
    const recordingCount = await dispatch(
      countExpiringRecordings({ schedule: editedSchedule, canPreviewSchedule })
    )
    if (recordingCount === 0) return true
    return expiryPrompt.open({ recordingCount, isExactCount: canPreviewSchedule })
  }

  async function saveChanges (changes) {
    if (!schedule.id) {
      await createSchedule({ schedule: { ...schedule, ...changes } })
    } else if (Object.keys(changes).length > 0) {
      if (!(await confirmKeepPolicy({ ...schedule, ...changes }))) return
      await updateSchedule({ schedule, changes })
    }
    dispatch(showToast('Schedule saved'))
    onSaved()
  }

  const save = useFormAction(form, async (values) => {
    try {
      await saveChanges(findChanges(schedule, values))
    } catch (error) {
      const fieldErrors = error.fieldErrors?.filter(({ field }) => field in values) ?? []
      if (fieldErrors.length === 0) throw error
      fieldErrors.forEach(({ field, message }, index) => {
        form.setError(field, { message }, { shouldFocus: index === 0 })
      })
    }
  })

  return { save, conflictPrompt, expiryPrompt }
}
