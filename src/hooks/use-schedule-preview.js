import { useMemo } from 'react'
import { useWatch } from 'react-hook-form'

import { createPreviewInput } from '#app/schedules/form-validation.js'
import { previewSchedule } from '#app/store/schedules.js'
import { useDebouncedValue } from './use-debounced-value.js'

const DEBOUNCE_DELAY_MS = 400

/** Previews the editor's values. The previous `preview` stays until the next one has loaded. */
export function useSchedulePreview ({ schedule, control }) {
  const values = useDebouncedValue(useWatch({ control }), DEBOUNCE_DELAY_MS)
  const input = useMemo(() => createPreviewInput(schedule, values), [schedule, values])
  const hasRule = input !== null
  const { data, error } = previewSchedule.useQuery({ schedule: input }, { skip: !hasRule })

  return { hasRule, error, preview: hasRule && !error ? data : undefined }
}
