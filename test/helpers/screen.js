import { act, screen, userEvent } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

export function getButton (name) {
  return screen.getByRole('button', { name })
}

export function findButton (name) {
  return screen.findByRole('button', { name })
}

/** Waits for the button `name` and presses it. */
export async function pressButton (name) {
  await userEvent.press(await findButton(name))
}

export function pullToRefresh () {
  return act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
}
