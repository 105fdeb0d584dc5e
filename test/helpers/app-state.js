import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'

beforeEach(() => {
  AppState.currentState = 'active'
  AppState.addEventListener.mockClear()
})

/** Moves the app to 'active' or 'background' and notifies the listeners of the mocked AppState. */
export function setAppState (appState) {
  return act(async () => {
    AppState.currentState = appState
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState)
  })
}
