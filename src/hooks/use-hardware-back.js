import { useEffect, useEffectEvent } from 'react'
import { useLocation, useNavigate } from 'react-router-native'

import { paths } from '#app/navigation/paths.js'
import { isTabPath } from '#app/navigation/tabs.js'
import { useDeviceAdapters } from './use-device-adapters.js'

const EXIT_PATHS = [paths.recordings, paths.onboarding]

/** Makes Android's Back close the top page, then select the first tab, then leave the app. */
export function useHardwareBack () {
  const { backButton } = useDeviceAdapters()
  const { pathname } = useLocation()
  const navigate = useNavigate()

  const handleBackPress = useEffectEvent(() => {
    if (EXIT_PATHS.includes(pathname)) return false
    if (isTabPath(pathname)) {
      navigate(paths.recordings, { replace: true })
    } else {
      navigate(-1)
    }
    return true
  })

  // Android calls the newest listener first; one lasting subscription keeps this one last.
  useEffect(() => backButton.subscribe(() => handleBackPress()), [backButton])
}
