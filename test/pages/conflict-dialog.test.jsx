import { screen } from '@testing-library/react-native'

import { ApiError } from '#app/api/api-error.js'
import { paths } from '#app/navigation/paths.js'
import { buildUpcomingRecording } from '#test/helpers/api-factories.js'
import { renderApp } from '#test/helpers/render-app.jsx'

const cup = buildUpcomingRecording({ programId: 'cup', title: 'Cup Night' })
const [film, quiz] = ['Film', 'Quiz'].map((title) => buildUpcomingRecording({
  programId: title, title, status: 'conflict', conflictingProgramIds: ['cup']
}))

async function openConflictDialog (cancelProgram) {
  const listUpcomingRecordings = () => [cup, film, quiz]
  const client = { listUpcomingRecordings, cancelProgram }
  const app = await renderApp({ path: paths.schedules, client })
  await app.user.press(await screen.findByRole('radio', { name: 'Upcoming 3' }))
  await app.user.press(screen.getByRole('button', { name: 'Resolve' }))
  return app
}

test('giving up one airing leads to the next conflict', async () => {
  const { user, client } = await openConflictDialog(() => null)
  client.listUpcomingRecordings.mockResolvedValue([cup, { ...film, status: 'cancelled' }, quiz])

  await user.press(screen.getByRole('button', { name: 'Give up' }))

  expect(client.cancelProgram).toHaveBeenCalledWith({ programId: 'Film' })
  expect(await screen.findByText(/^Quiz .* cannot be recorded/)).toBeOnTheScreen()
})

test('a failed cancellation is reported and keeps the choice open', async () => {
  const error = new ApiError({ code: 'internal_error', message: 'The server failed' })
  const { user } = await openConflictDialog(() => Promise.reject(error))

  await user.press(screen.getByRole('button', { name: 'Give up' }))

  expect(await screen.findByText('The server failed')).toBeOnTheScreen()
  expect(screen.getByText(/^Film .* cannot be recorded/)).toBeOnTheScreen()
})
