import { useSelector } from 'react-redux'

import { selectCapabilities } from '#app/store/servers.js'

/** Returns what the active server can do, so that pages hide controls without testing its kind. */
export function useCapabilities () {
  return useSelector(selectCapabilities)
}
