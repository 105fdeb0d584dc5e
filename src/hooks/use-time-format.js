import { useMemo } from 'react'

import { createTimeFormat } from '#app/formatting/times.js'
import { useDeviceAdapters } from './use-device-adapters.js'

/** Returns the functions of `createTimeFormat` for the device's 12- or 24-hour clock. */
export function useTimeFormat () {
  const { clock } = useDeviceAdapters()
  return useMemo(() => createTimeFormat({ uses24HourClock: clock.uses24HourClock() }), [clock])
}
