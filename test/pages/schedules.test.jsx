import { fireEvent, screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { buildSchedule, buildUpcomingRecording } from '#test/helpers/api-factories.js'
import { renderApp } from '#test/helpers/render-app.jsx'
import { rejectWith } from '#test/helpers/responses.js'
import { pressButton, pullToRefresh } from '#test/helpers/screen.js'

const schedule = buildSchedule({ name: 'Harbour Street' })

function renderSchedules (client) {
  const listSchedules = () => [schedule]
  return renderApp({ path: paths.schedules, client: { listSchedules, ...client } })
}

test('the accessibility action deletes a schedule after confirmation', async () => {
  const { client } = await renderSchedules({ deleteSchedule: () => null })
  const row = await screen.findByText('Harbour Street')

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
  expect(client.deleteSchedule).not.toHaveBeenCalled()
  await pressButton('Delete')

  expect(client.deleteSchedule).toHaveBeenCalledWith({ scheduleId: schedule.id })
})

test('pull to refresh removes a schedule that was deleted elsewhere', async () => {
  const { client } = await renderSchedules()
  await screen.findByText('Harbour Street')
  client.listSchedules.mockResolvedValue([])

  await pullToRefresh()

  expect(await screen.findByText('No schedules yet')).toBeOnTheScreen()
})

test('a toggle that the server refuses says why and returns to its state', async () => {
  const updateSchedule = rejectWith('internal_error', 'The server failed')
  const { user } = await renderSchedules({ updateSchedule })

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
