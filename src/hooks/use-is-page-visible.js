import { createContext, useContext } from 'react'

export const PageVisibilityContext = createContext(true)

/** Returns false while the calling page is mounted behind another tab or page. */
export function useIsPageVisible () {
  return useContext(PageVisibilityContext)
}
