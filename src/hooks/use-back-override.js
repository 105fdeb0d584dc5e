import { useEffect, useEffectEvent } from 'react'

import { useDeviceAdapters } from './use-device-adapters.js'
import { useIsPageVisible } from './use-is-page-visible.js'

/** While `isEnabled` on the visible page, Android's Back calls `onBack` and does not navigate. */
export function useBackOverride ({ isEnabled, onBack }) {
  const { backButton } = useDeviceAdapters()
  const isPageVisible = useIsPageVisible()

  const handleBackPress = useEffectEvent(() => {
    onBack()
    return true
  })

  useEffect(() => {
    if (isEnabled && isPageVisible) return backButton.subscribe(() => handleBackPress())
  }, [backButton, isEnabled, isPageVisible])
}
