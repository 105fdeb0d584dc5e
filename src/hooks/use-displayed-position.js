import { useEffect, useState } from 'react'

/** Returns the position of a Kodi `player` in seconds, counting the second between two polls. */
export function useDisplayedPosition (player) {
  const [advancedPlayer, setAdvancedPlayer] = useState(null)

  useEffect(() => {
    if (player.isPaused) return
    const timeoutId = setTimeout(() => setAdvancedPlayer(player), 1000)
    return () => clearTimeout(timeoutId)
  }, [player])

  return advancedPlayer === player ? player.positionSec + 1 : player.positionSec
}
