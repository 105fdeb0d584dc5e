import { useState } from 'react'
import { TimePicker } from 'react-native-paper-dates'

import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { formatWindowTime, parseWindowTime } from '#app/schedules/time-window.js'

/**
 * A clock face for an `HH:mm` time. The library's keyboard mode is not used: its inputs have no
 * labels, and they keep a leading zero on focus, so that typing 30 gives 03.
 */
export function ClockPicker ({ time, onChange }) {
  const { uses24HourClock } = useTimeFormat()
  const [focusedPart, setFocusedPart] = useState('hours')

  function changeTime ({ hours, minutes, focused }) {
    onChange(formatWindowTime({ hours, minutes }))
    if (focused) setFocusedPart(focused)
  }

  return (
    <TimePicker
      inputType='picker'
      use24HourClock={uses24HourClock}
      focused={focusedPart}
      onFocusInput={setFocusedPart}
      onChange={changeTime}
      {...parseWindowTime(time)}
    />
  )
}
