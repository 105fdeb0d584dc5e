import { screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { buildUpcomingRecording } from '#test/helpers/api-factories.js'
import { renderApp } from '#test/helpers/render-app.jsx'
import { rejectWith } from '#test/helpers/responses.js'
import { pressButton } from '#test/helpers/screen.js'

const cup = buildUpcomingRecording({ programId: 'cup', title: 'Cup Night' })
const [film, quiz] = ['Film', 'Quiz'].map((title) => buildUpcomingRecording({
  programId: title, title, status: 'conflict', conflictingProgramIds: ['cup']
}))

async function openConflictDialog (cancelProgram) {
  const listUpcomingRecordings = () => [cup, film, quiz]
  const client = { listUpcomingRecordings, cancelProgram }
  const app = await renderApp({ path: paths.schedules, client })
  await app.user.press(await screen.findByRole('radio', { name: 'Upcoming 3' }))
  await pressButton('Resolve')
  return app
}

test('cancelling one airing leads to the next conflict', async () => {
  const { client } = await openConflictDialog(() => null)
  client.listUpcomingRecordings.mockResolvedValue([cup, { ...film, status: 'cancelled' }, quiz])

  await pressButton('Do not record')

  expect(client.cancelProgram).toHaveBeenCalledWith({ programId: 'Film' })
  expect(await screen.findByText(/^Quiz .* cannot be recorded/)).toBeOnTheScreen()
})

test('a failed cancellation is reported and keeps the choice open', async () => {
  await openConflictDialog(rejectWith('internal_error', 'The server failed'))

  await pressButton('Do not record')

  expect(await screen.findByText('The server failed')).toBeOnTheScreen()
  expect(screen.getByText(/^Film .* cannot be recorded/)).toBeOnTheScreen()
})
