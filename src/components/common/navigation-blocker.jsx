import { useBlocker } from 'react-router-native'

/**
 * Passes the result of `useBlocker(shouldBlock)` to the `children` function. The router supports
 * one blocker at a time, so a page mounts this only while it is visible.
 */
export function NavigationBlocker ({ shouldBlock, children }) {
  return children(useBlocker(shouldBlock))
}
