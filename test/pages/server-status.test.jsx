import { screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { rejectWith } from '#test/helpers/responses.js'

function renderStatus (status) {
  const getStatus = () => ({ diskUsage: null, tunerCount: 2, tuners: [], guide: null, ...status })
  return renderApp({ path: paths.serverStatus, client: { getStatus } })
}

test('shows what holds a tuner', async () => {
  const tuner = { channelId: '4', channelName: 'Arena', recordingTitles: ['Cup Night'] }

  await renderStatus({ tuners: [{ ...tuner, liveStreamCount: 2 }] })

  expect(await screen.findByText('Recording Cup Night · 2 live viewers')).toBeOnTheScreen()
})

test('warns when the disk is almost full', async () => {
  await renderStatus({ diskUsage: { totalBytes: 2e12, freeBytes: 4e9 } })

  expect(await screen.findByText(/Almost full/)).toBeOnTheScreen()
})

test('polls while it is visible', async () => {
  const { client } = await renderStatus()
  client.getStatus.mockClear()

  await advanceTime(4000)

  expect(client.getStatus).toHaveBeenCalledTimes(1)
})

test('stops polling while another page covers it', async () => {
  const { client, navigate } = await renderStatus()
  await navigate(paths.server('home'))
  client.getStatus.mockClear()

  await advanceTime(10_000)

  expect(client.getStatus).not.toHaveBeenCalled()
})

test('stops polling once the server refuses the login', async () => {
  const { client } = await renderStatus()
  client.getStatus.mockImplementation(rejectWith('unauthorized'))
  await advanceTime(4000)
  client.getStatus.mockClear()

  await advanceTime(10_000)

  expect(client.getStatus).not.toHaveBeenCalled()
})

test('does not claim to show saved data when it has none', async () => {
  const client = { getStatus: rejectWith('unreachable'), pingServer: rejectWith('unreachable') }

  await renderApp({ path: paths.serverStatus, client })

  expect(await screen.findByText('No connection')).toBeOnTheScreen()
  expect(screen.queryByText('Showing saved data')).toBeNull()
})
