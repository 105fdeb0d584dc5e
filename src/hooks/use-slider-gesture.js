import { useRef, useState } from 'react'

import { clamp } from '#app/utils/clamp.js'

/**
 * Tracks a tap or drag across the view that receives `responderProps`; its children must ignore
 * touches. `fraction` runs from 0 to 1 from the touch until the promise of `onRelease(fraction)`
 * settles, and is null otherwise.
 */
export function useSliderGesture (onRelease) {
  const [fraction, setFraction] = useState(null)
  const boundsRef = useRef({ left: 0, width: 1 })

  function getFraction ({ nativeEvent: { pageX } }) {
    const { left, width } = boundsRef.current
    return clamp((pageX - left) / width, 0, 1)
  }

  function handleLayout ({ nativeEvent: { layout } }) {
    boundsRef.current.width = layout.width
  }

  function handleGrant (event) {
    boundsRef.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX
    setFraction(getFraction(event))
    // On Android, true stops an enclosing ScrollView from taking over the touch.
    return true
  }

  async function handleRelease (event) {
    const releasedFraction = getFraction(event)
    setFraction(releasedFraction)
    await onRelease(releasedFraction)
    // Another touch may have started in the meantime.
    setFraction((current) => current === releasedFraction ? null : current)
  }

  const responderProps = {
    onLayout: handleLayout,
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: handleGrant,
    onResponderMove: (event) => setFraction(getFraction(event)),
    onResponderRelease: handleRelease,
    onResponderTerminate: () => setFraction(null)
  }

  return { fraction, responderProps }
}
