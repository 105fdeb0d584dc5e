import { useEffect, useRef } from 'react'

const REPEAT_DELAY_MS = 400
const REPEAT_INTERVAL_MS = 120

/**
 * Returns the props of a pressable that calls `sendKey` on a tap, and repeatedly while it is held.
 * A repeat waits for the previous call, so no keys are left queued after the release.
 * @param {() => Promise<boolean>} sendKey Resolves with false to end the repetition.
 */
export function useKeyRepeat (sendKey, { canRepeat = true } = {}) {
  const isHeldRef = useRef(false)

  function releaseKey () {
    isHeldRef.current = false
  }

  async function holdKey () {
    isHeldRef.current = true
    while (isHeldRef.current && await sendKey()) {
      await new Promise((resolve) => setTimeout(resolve, REPEAT_INTERVAL_MS))
    }
  }

  useEffect(() => releaseKey, [])

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: sendKey,
    onLongPress: canRepeat ? holdKey : undefined,
    onPressOut: releaseKey
  }
}
