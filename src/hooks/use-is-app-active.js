import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/** Returns true while the app is in the foreground. */
export function useIsAppActive () {
  return useSyncExternalStore(subscribeToAppState, isAppActive)
}

function subscribeToAppState (listener) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

function isAppActive () {
  return AppState.currentState !== 'background'
}
