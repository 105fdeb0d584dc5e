import { useEffect, useRef } from 'react'

const REPEAT_DELAY_MS = 400
const REPEAT_INTERVAL_MS = 120

/**
 * Returns the props of a pressable that calls `sendKey` on a tap, and repeatedly while it is held.
 * A repeat waits for the previous call, so no keys are left queued after the release.
 * @param {(options: { isRepeat: boolean }) => Promise<boolean>} sendKey Resolves with false to end
 *   the repetition.
 */
export function useKeyRepeat (sendKey) {
  const isHeldRef = useRef(false)

  function releaseKey () {
    isHeldRef.current = false
  }

  async function holdKey () {
    isHeldRef.current = true
    let isRepeat = false
    while (isHeldRef.current && await sendKey({ isRepeat })) {
      isRepeat = true
      await new Promise((resolve) => setTimeout(resolve, REPEAT_INTERVAL_MS))
    }
  }

  useEffect(() => releaseKey, [])

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: () => sendKey({ isRepeat: false }),
    onLongPress: holdKey,
    onPressOut: releaseKey
  }
}
