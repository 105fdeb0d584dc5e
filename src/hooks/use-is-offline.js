import { useSelector } from 'react-redux'

import { selectIsOffline } from '#app/store/connection.js'

/** Returns true while the active server is unreachable, which disables write controls. */
export function useIsOffline () {
  return useSelector(selectIsOffline)
}
