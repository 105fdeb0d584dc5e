import { paths } from '#app/navigation/paths.js'
import { fillConnection } from '#test/fixtures/connection-form.js'
import { pressChannel, tuneChannel } from '#test/fixtures/live-tv.js'
import { getButton, getRow, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

const openWithArgus = (app, path) => app.open({ path, serverKinds: ['argus'] })

test('Test detects the kind from only the host and port', async ({ page, app, argus }) => {
  await app.open({ isFirstLaunch: true })

  await fillConnection(page, { host: argus.host, port: argus.port })
  await pressButton(page, 'Test')

  await expect(getRow(page, 'Night Ferry').first()).toBeVisible()
  await pressButton(page, 'Settings')
  await expect(page.getByRole('main')).toContainText('ARGUS TV')
})

test('a recording is cast from its share', async ({ page, app, argus, kodi }) => {
  const { RecordingId, RecordingFileName } = argus.state.recordings[0]
  await openWithArgus(app, paths.recording(RecordingId))

  await pressButton(page, 'Play on media center')

  await expect(page.getByRole('heading', { name: 'Remote' })).toBeVisible()
  expect(kodi.getPlayback().file).toBe(`smb:${RecordingFileName.replaceAll('\\', '/')}`)
})

test('a series is scheduled from Program Detail', async ({ page, app, argus }) => {
  await openWithArgus(app, paths.search)
  await page.getByLabel('Search programs').fill('Bread')
  await getRow(page, 'The Bread Hour').nth(1).click()

  await pressButton(page, 'Record series')

  await expect(getButton(page, 'Cancel this episode')).toBeVisible()
  expect(argus.state.schedules.at(-1).Rules)
    .toContainEqual({ Type: 'TitleEquals', Arguments: ['The Bread Hour'] })
})

test.describe('live TV', () => {
  test.beforeEach(async ({ page, app }) => {
    await page.clock.install()
    await openWithArgus(app, paths.liveTv)
  })

  test('the player receives the RTSP URL', async ({ page, app }) => {
    await tuneChannel(page, 'Metro One')

    await pressButton(page, 'Watch on phone')

    await expect.poll(app.listIntents)
      .toMatchObject([{ url: expect.stringMatching(/^rtsp:\/\/127\.0\.0\.1:554\/stream/) }])
  })

  test('the stream is kept alive behind Kodi', async ({ page, argus }) => {
    const countKeepAlives = () =>
      argus.requests.filter(({ url }) => url.includes('KeepStreamAlive')).length
    await tuneChannel(page, 'Metro One')
    await pressButton(page, 'Send to media center')
    await page.getByRole('heading', { name: 'Remote' }).waitFor()
    const initialCount = countKeepAlives()

    await page.clock.fastForward(10_000)

    await expect.poll(countKeepAlives).toBeGreaterThan(initialCount)
  })

  test('Stop in the notification releases the stream', async ({ page, app, argus }) => {
    await tuneChannel(page, 'Metro One')
    await pressButton(page, 'Watch on phone')
    await expect.poll(app.listIntents).toHaveLength(1)

    await page.evaluate(() => window.standIns.foregroundService.activeOptions.onStopPress())

    expect(argus.state.liveStreams).toEqual([])
  })

  test('a scrambled channel is reported as such', async ({ page, argus }) => {
    argus.switches.isScrambled = true

    await pressChannel(page, 'Metro One')

    await expect(page.getByRole('alert')).toContainText('Channel scrambled')
  })
})

test.describe('unsupported controls', () => {
  test('an active recording has no Extend', async ({ page, app }) => {
    await openWithArgus(app)

    await getRow(page, /Deep Time.*left/).first().click()

    await expect(getButton(page, 'Stop recording')).toBeVisible()
    await expect(getButton(page, 'Extend')).toBeHidden()
  })

  test('the server status has no guide update', async ({ page, app }) => {
    await openWithArgus(app, paths.serverStatus)

    await expect(page.getByRole('heading', { name: 'Tuners in use' })).toBeVisible()
    await expect(getButton(page, 'Update guide now')).toBeHidden()
  })

  test('the schedule editor has no preview', async ({ page, app }) => {
    await openWithArgus(app, paths.newSchedule)

    await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible()
    await expect(page.getByText('No preview yet')).toBeHidden()
  })
})
