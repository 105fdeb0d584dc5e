import { useCallback, useRef } from 'react'

import { isTabPath } from '#app/navigation/tabs.js'
import { useGoBack } from './use-go-back.js'

/**
 * Returns `shouldBlock` for a `DiscardChangesDialog`, and `closePage`, which goes back without
 * that dialog after a save or a deletion.
 * @param {boolean} isDirty Whether the page holds unsaved input.
 */
export function useDiscardGuard (isDirty) {
  const goBack = useGoBack()
  const isClosingRef = useRef(false)

  const shouldBlock = useCallback(({ historyAction, nextLocation }) => {
    const staysMounted = historyAction === 'PUSH' && !isTabPath(nextLocation.pathname)
    return isDirty && !staysMounted && !isClosingRef.current
  }, [isDirty])

  const closePage = useCallback(() => {
    isClosingRef.current = true
    goBack()
  }, [goBack])

  return { shouldBlock, closePage }
}
