import { act, screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { countUsage } from '#app/store/preferences.js'
import { renderApp } from '#test/helpers/render-app.jsx'

const OPTED_IN_SETTINGS = {
  preferences: { analyticsOptIn: true },
  usageCounts: { plays: 12, casts: 3, failedRequests: 0 }
}

const getSwitch = () => screen.getByRole('switch', { name: 'Usage statistics' })

test('usage statistics are off by default', async () => {
  await renderApp({ path: paths.settings })

  expect(getSwitch()).not.toBeChecked()
  expect(screen.queryByText('Played on phone')).toBeNull()
})

test('shows the current counts after an opt-in', async () => {
  const { store } = await renderApp({ path: paths.settings, settings: OPTED_IN_SETTINGS })

  await act(() => store.dispatch(countUsage('casts')))

  expect(screen.getByLabelText('Played on the TV: 4')).toBeOnTheScreen()
})

test('an opt-out deletes the counts', async () => {
  const { user } = await renderApp({ path: paths.settings, settings: OPTED_IN_SETTINGS })

  await user.press(getSwitch())
  await user.press(getSwitch())

  expect(screen.getByLabelText('Played on phone: 0')).toBeOnTheScreen()
})
