import { screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { buildProgram, buildUpcomingRecording } from '#test/helpers/api-factories.js'
import { renderApp } from '#test/helpers/render-app.jsx'
import { neverRespond, rejectWith } from '#test/helpers/responses.js'
import { findButton, pressButton } from '#test/helpers/screen.js'

const program = buildProgram({ title: 'Deep Forest', start: '2027-01-08T20:00:00Z' })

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
  const { client } = await renderDetail({ client: { createSchedule: neverRespond } })

  await pressButton('Record once')
  await pressButton('Record series')

  expect(client.createSchedule).toHaveBeenCalledTimes(1)
})

test('shows why the server refused a schedule', async () => {
  const createSchedule = rejectWith('validation_failed', 'This program has already ended')
  await renderDetail({ client: { createSchedule } })

  await pressButton('Record once')

  expect(await screen.findByText('This program has already ended')).toBeOnTheScreen()
})

test('asks before it cancels an episode that is recording', async () => {
  const airing = buildUpcomingRecording({ programId: program.id, status: 'recording' })
  const { client } = await renderDetail({
    client: { listUpcomingRecordings: () => [airing], cancelProgram: () => null }
  })

  await pressButton('Cancel this episode')
  expect(client.cancelProgram).not.toHaveBeenCalled()

  await pressButton('Stop')
  expect(client.cancelProgram).toHaveBeenCalledWith({ programId: program.id })
})
