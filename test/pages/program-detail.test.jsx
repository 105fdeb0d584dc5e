import { screen } from '@testing-library/react-native'

import { ApiError } from '#app/api/api-error.js'
import { paths } from '#app/navigation/paths.js'
import { buildProgram, buildUpcomingRecording } from '#test/helpers/api-factories.js'
import { renderApp } from '#test/helpers/render-app.jsx'

const program = buildProgram({ title: 'Deep Forest', start: '2027-01-08T20:00:00Z' })

const neverRespond = () => new Promise(() => {})
const rejectWith = (code, message = code) => () => Promise.reject(new ApiError({ code, message }))
const findButton = (name) => screen.findByRole('button', { name })

function renderDetail ({ client, state = { program } }) {
  jest.setSystemTime(new Date('2027-01-08T12:00:00Z'))
  return renderApp({
    path: { pathname: paths.program(program.id), state },
    client: { getProgram: () => program, ...client }
  })
}

test('shows the list entry before the server answers', async () => {
  await renderDetail({ client: { getProgram: neverRespond } })

  expect(screen.getByText('Deep Forest')).toBeOnTheScreen()
})

test('says so when the program has left the guide', async () => {
  await renderDetail({ client: { getProgram: rejectWith('not_found') } })

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen()
})

test('can still cancel a planned program that has left the guide', async () => {
  await renderDetail({
    state: null,
    client: {
      getProgram: rejectWith('not_found'),
      listUpcomingRecordings: () => [buildUpcomingRecording({ programId: program.id })]
    }
  })

  expect(await findButton('Cancel this episode')).toBeEnabled()
})

test('sends one request while a schedule is being created', async () => {
  const { user, client } = await renderDetail({ client: { createSchedule: neverRespond } })

  await user.press(await findButton('Record once'))
  await user.press(await findButton('Record series'))

  expect(client.createSchedule).toHaveBeenCalledTimes(1)
})

test('shows why the server refused a schedule', async () => {
  const createSchedule = rejectWith('validation_failed', 'This program has already ended')
  const { user } = await renderDetail({ client: { createSchedule } })

  await user.press(await findButton('Record once'))

  expect(await screen.findByText('This program has already ended')).toBeOnTheScreen()
})

test('asks before it cancels an episode that is recording', async () => {
  const airing = buildUpcomingRecording({ programId: program.id, status: 'recording' })
  const { user, client } = await renderDetail({
    client: { listUpcomingRecordings: () => [airing], cancelProgram: () => null }
  })

  await user.press(await findButton('Cancel this episode'))
  expect(client.cancelProgram).not.toHaveBeenCalled()

  await user.press(await findButton('Stop'))
  expect(client.cancelProgram).toHaveBeenCalledWith({ programId: program.id })
})
