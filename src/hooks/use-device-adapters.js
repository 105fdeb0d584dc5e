import { createContext, useContext } from 'react'

export const DeviceAdaptersContext = createContext(null)

/** Returns the object that the entry point passed to `<App deviceAdapters>`. */
export function useDeviceAdapters () {
  return useContext(DeviceAdaptersContext)
}
