import { useEffect, useRef, useState } from 'react'
import { useForm } from 'react-hook-form'

import { findFormErrors } from '#app/schedules/form-validation.js'
import { findChanges, toFormValues } from '#app/schedules/form-values.js'

/**
 * Returns the form that edits `schedule`. When a newer version of the schedule arrives, the form
 * takes its values except in the fields that the user has changed, and sets `wasChangedElsewhere`.
 */
export function useScheduleForm (schedule) {
  const form = useForm({
    defaultValues: toFormValues(schedule),
    resolver: (values) => ({ values, errors: findFormErrors(schedule, values) })
  })
  const [wasChangedElsewhere, setWasChangedElsewhere] = useState(false)
  const previousScheduleRef = useRef(schedule)
  const { getValues, reset } = form

  useEffect(() => {
    const previousSchedule = previousScheduleRef.current
    const storedValues = toFormValues(schedule)
    previousScheduleRef.current = schedule
    if (listChangedFields(previousSchedule, storedValues).length === 0) return

    const mergedValues = { ...storedValues }
    for (const field of listChangedFields(previousSchedule, getValues())) {
      mergedValues[field] = getValues(field)
    }
    reset(storedValues)
    reset(mergedValues, { keepDefaultValues: true })
    // After this device's own save, nothing differs.
    setWasChangedElsewhere(listChangedFields(schedule, mergedValues).length > 0)
  }, [schedule, getValues, reset])

  return { form, wasChangedElsewhere, acknowledgeChange: () => setWasChangedElsewhere(false) }
}

function listChangedFields (schedule, values) {
  return Object.keys(findChanges(schedule, values))
}
