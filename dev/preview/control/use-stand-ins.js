import { useEffect, useState } from 'react'

import { useNow } from '#app/hooks/use-now.js'

const RENDER_INTERVAL_MS = 500
const DEFAULT_PHONE_SWITCHES = { hasPlayer: true, hasPermission: true, is24Hour: true }

/** Returns the stand-ins of the embedded preview, and switches that outlast its restarts. */
export function useStandIns () {
  const [standIns, setStandIns] = useState(null)
  const [phoneSwitches, setPhoneSwitches] = useState(DEFAULT_PHONE_SWITCHES)
  // The stand-ins record their calls in place, without an event.
  useNow(RENDER_INTERVAL_MS)

  useEffect(() => {
    function handleCreation ({ detail: createdStandIns }) {
      applySwitches(createdStandIns, phoneSwitches)
      setStandIns(createdStandIns)
    }
    window.addEventListener('standinscreated', handleCreation)
    return () => window.removeEventListener('standinscreated', handleCreation)
  }, [phoneSwitches])

  function updatePhoneSwitches (changes) {
    const nextSwitches = { ...phoneSwitches, ...changes }
    applySwitches(standIns, nextSwitches)
    setPhoneSwitches(nextSwitches)
  }

  return { standIns, phoneSwitches, updatePhoneSwitches }
}

function applySwitches (standIns, { hasPlayer, hasPermission, is24Hour }) {
  standIns.videoPlayer.isInstalled = hasPlayer
  standIns.notifications.isPermissionGranted = hasPermission
  standIns.clock.is24Hour = is24Hour
}
