import { fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { ApiError } from '#app/api/api-error.js'
import { paths } from '#app/navigation/paths.js'
import { buildSchedule, buildUpcomingRecording } from '#test/helpers/api-factories.js'
import { renderApp } from '#test/helpers/render-app.jsx'

const schedule = buildSchedule({ name: 'Harbour Street' })

function renderSchedules (client) {
  const listSchedules = () => [schedule]
  return renderApp({ path: paths.schedules, client: { listSchedules, ...client } })
}

test('the accessibility action deletes a schedule after confirmation', async () => {
  const { user, client } = await renderSchedules({ deleteSchedule: () => null })
  const row = await screen.findByText('Harbour Street')

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  expect(client.deleteSchedule).not.toHaveBeenCalled()
  await user.press(screen.getByRole('button', { name: 'Delete' }))

  expect(client.deleteSchedule).toHaveBeenCalledWith({ scheduleId: schedule.id })
})

test('pull to refresh removes a schedule that was deleted elsewhere', async () => {
  const { client } = await renderSchedules()
  await screen.findByText('Harbour Street')
  client.listSchedules.mockResolvedValue([])

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')

  expect(await screen.findByText('No schedules yet')).toBeOnTheScreen()
})

test('a toggle that the server refuses says why and returns to its state', async () => {
  const error = new ApiError({ code: 'internal_error', message: 'The server failed' })
  const { user } = await renderSchedules({ updateSchedule: () => Promise.reject(error) })

  await user.press(await screen.findByRole('switch', { name: 'Harbour Street active' }))

  expect(await screen.findByText('The server failed')).toBeOnTheScreen()
  expect(screen.getByRole('switch', { name: 'Harbour Street active' })).toBeChecked()
})

test.each([
  { replacementProgramId: null, expectedText: /^No tuner free/ },
  { replacementProgramId: 'repeat', expectedText: 'Another airing records' }
])('a once schedule in conflict says $expectedText', async (testCase) => {
  const { replacementProgramId, expectedText } = testCase
  const once = buildSchedule({ type: 'once', programId: 'film', nextRunAt: null })
  const airing = buildUpcomingRecording({
    programId: 'film', scheduleId: 'series', status: 'conflict', replacementProgramId
  })

  await renderSchedules({ listSchedules: () => [once], listUpcomingRecordings: () => [airing] })

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})
