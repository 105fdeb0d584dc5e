import { useCallback, useLayoutEffect, useRef } from 'react'
import { useNavigate } from 'react-router-native'

import { useIsPageVisible } from './use-is-page-visible.js'

/**
 * Returns a function that closes the calling page. It does nothing once the user has left that
 * page, so a request that completes late cannot close another one.
 */
export function useGoBack () {
  const navigate = useNavigate()
  const isPageVisible = useIsPageVisible()
  const canGoBackRef = useRef(isPageVisible)

  useLayoutEffect(() => {
    canGoBackRef.current = isPageVisible
    return () => { canGoBackRef.current = false }
  }, [isPageVisible])

  return useCallback(() => {
    if (canGoBackRef.current) navigate(-1)
  }, [navigate])
}
