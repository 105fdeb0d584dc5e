import { useState } from 'react'

import { Switch } from '#app/components/common/switch.jsx'

/** Shows the requested state, and ignores presses, until the promise of `onToggle` resolves. */
export function ScheduleSwitch ({ schedule, disabled, onToggle }) {
  const [requestedValue, setRequestedValue] = useState(null)

  async function toggleSchedule (isActive) {
    if (requestedValue !== null) return
    setRequestedValue(isActive)
    await onToggle(schedule, isActive)
    setRequestedValue(null)
  }

  return (
    <Switch
      label={`${schedule.name} active`}
      value={requestedValue ?? schedule.isActive}
      disabled={disabled}
      onValueChange={toggleSchedule}
    />
  )
}
