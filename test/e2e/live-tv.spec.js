import { addMinutes } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { pressChannel, tuneChannel, waitUntilLive } from '#test/fixtures/live-tv.js'
import { getButton, getRow, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

async function listTunedChannels ({ client }) {
  const { tuners } = await client.getStatus()
  return tuners.map(({ channelName }) => channelName)
}

test.use({ tunerCount: 1 })

test('a channel shows its current and next program', async ({ page, app, server }) => {
  const [start, stop] = [addMinutes(new Date(), -20), addMinutes(new Date(), 40)]
  await server.addPrograms([
    { title: 'Cup Final', channelKey: 'arena', start, stop },
    { title: 'Match Report', channelKey: 'arena', start: stop }
  ])

  await app.open({ path: paths.liveTv })

  await expect(getRow(page, '· Arena')).toContainText(/min left.*Cup Final.*Match Report/)
})

test('a group lists only its channels', async ({ page, app }) => {
  await app.open({ path: paths.liveTv })

  await pressButton(page, 'Channel group: All channels')
  await page.getByRole('menuitem', { name: 'Sport' }).click()

  await expect(getRow(page, '· Arena')).toBeVisible()
  await expect(getRow(page, '· Meridian')).toBeHidden()
})

test('Watch live on Program Detail shows its channel tuned', async ({ page, app, server }) => {
  const [program] = await server.addPrograms([
    { title: 'Encore', channelKey: 'tempo', start: addMinutes(new Date(), -5) }
  ])
  await app.open({ path: paths.program(program.id) })

  await pressButton(page, 'Watch live')

  await waitUntilLive(page, 'Tempo')
  await expect(getRow(page, '· Tempo')).toBeInViewport({ ratio: 0.9 })
})

test('the panel does not hide the row that was pressed', async ({ page, app }) => {
  await app.open({ path: paths.liveTv })

  await tuneChannel(page, 'Kite')

  await expect(getRow(page, '· Kite')).toBeInViewport({ ratio: 0.9 })
})

test('a channel without a signal can be tuned again', async ({ page, app, tuner }) => {
  tuner.switches.hasSignal = false
  await app.open({ path: paths.liveTv })
  await pressChannel(page, 'Terra')
  await expect(page.getByRole('alert')).toContainText('No signal')

  tuner.switches.hasSignal = true
  await pressButton(page, 'Tune again')

  await expect(getButton(page, 'Watch on phone')).toBeEnabled()
})

test('without a free tuner, one tap tunes the channel being recorded', async ({
  page, app, server
}) => {
  await server.startRecording({ title: 'Cup Final', channelKey: 'arena' })
  await app.open({ path: paths.liveTv })
  await pressChannel(page, 'Terra')

  const sheet = page.getByRole('dialog', { name: 'No tuner available' })
  await getRow(sheet, 'Recording Cup Final').click()

  await expect(page.getByRole('heading', { name: 'Live · Arena' })).toBeVisible()
})

test('offline, the saved channels are listed but cannot be tuned', async ({
  page, app, server
}) => {
  const row = getRow(page, '· Terra')
  await app.open({ path: paths.liveTv })
  await row.waitFor()

  server.faults.droppedConnection = true
  await app.restart()

  await expect(page.getByText('Showing saved data')).toBeVisible()
  await expect(row).toBeDisabled()
})

test.describe('with a tuned channel', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.open({ path: paths.liveTv })
    await tuneChannel(page, 'Terra')
  })

  test('the phone receives a URL that serves MPEG-TS', async ({ page, app }) => {
    await pressButton(page, 'Watch on phone')

    await expect.poll(app.listIntents).toMatchObject([{ title: 'Terra · Live TV' }])
    const [{ url }] = await app.listIntents()
    const reader = (await fetch(url)).body.getReader()
    const { value: [syncByte] } = await reader.read()
    await reader.cancel()
    expect(syncByte).toBe(0x47)
  })

  test('a phone without a player shows the install message', async ({ page, app }) => {
    await app.setStandIn('videoPlayer', { isInstalled: false })

    await pressButton(page, 'Watch on phone')

    await expect(page.getByRole('dialog'))
      .toContainText('Install a video player that plays .ts files from network shares')
  })

  test('a cast opens the remote without a prompt', async ({ page, kodi }) => {
    await pressButton(page, 'Send to media center')

    await expect(page.getByRole('heading', { name: 'Remote' })).toBeVisible()
    expect(kodi.getPlayback().file).toMatch(/\/live\.ts$/)
  })

  test('Stop frees the tuner', async ({ page, server }) => {
    await pressButton(page, 'Stop')

    await expect.poll(() => listTunedChannels(server)).toEqual([])
  })

  test('a channel change reuses the only tuner', async ({ page, server }) => {
    await tuneChannel(page, 'Meridian')

    expect(await listTunedChannels(server)).toEqual(['Meridian'])
  })

  test('the app says that a recording took the tuner', async ({ page, server }) => {
    await server.startRecording({ title: 'Cup Final', channelKey: 'arena' })

    await expect(page.getByRole('alert')).toContainText('A recording needed the tuner')
  })

  test('leaving a stream that nothing plays stops it', async ({ page, app, server }) => {
    const prompt = page.getByRole('dialog', { name: 'Stop live TV?' })
    await app.openTab('Schedules')
    await expect(prompt.getByRole('button')).toHaveText(['Stay', 'Stop'])

    await pressButton(prompt, 'Stop')

    await expect(page.getByRole('tab', { name: 'Schedules', selected: true })).toBeVisible()
    await expect.poll(() => listTunedChannels(server)).toEqual([])
  })

  test('Keep playing leaves the stream with its player', async ({ page, app, server }) => {
    await pressButton(page, 'Watch on phone')
    await app.pressBack()

    await pressButton(page, 'Keep playing')

    await expect(page.getByRole('tab', { name: 'Recordings', selected: true })).toBeVisible()
    expect(await listTunedChannels(server)).toEqual(['Terra'])
  })
})
