import { useState } from 'react'
import { useLocation, useNavigationType } from 'react-router-native'

import { applyNavigation, NO_MOUNTED_PAGES } from '#app/navigation/mounted-pages.js'

/** Returns the visited tabs and the stack of pages that covers them. */
export function useMountedPages () {
  const location = useLocation()
  const navigationType = useNavigationType()
  const [pages, setPages] = useState(NO_MOUNTED_PAGES)

  if (pages.location !== location) setPages(applyNavigation(pages, { location, navigationType }))
  return pages
}
