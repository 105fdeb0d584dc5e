import { useSelector } from 'react-redux'

import { SERVER_KINDS } from '#app/api/recording-client.js'
import { selectActiveServer } from '#app/store/servers.js'

const NO_CAPABILITIES = {}

/** Returns what the active server can do, so that pages hide controls without testing its kind. */
export function useCapabilities () {
  const kind = useSelector((state) => selectActiveServer(state)?.kind)
  return SERVER_KINDS[kind]?.capabilities ?? NO_CAPABILITIES
}
