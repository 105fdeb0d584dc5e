import { BackHandler } from 'react-native'

export const backButton = {
  /** `handler` returns true when it has handled the press. Returns the unsubscribe function. */
  subscribe (handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler)
    return () => subscription.remove()
  }
}
