import { paths } from '#app/navigation/paths.js'
import { pressChannel, tuneChannel } from '#test/fixtures/live-tv.js'
import { test } from '#test/fixtures/test.js'
import { rotateViewport } from './page-actions.js'

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click()

test.use({ hasDemoData: false })

test('watching', async ({ page, app, saveScreenshot }) => {
  await app.open({ path: paths.liveTv, standIns: { videoPlayer: { isInstalled: false } } })
  await tuneChannel(page, 'Meridian')
  await saveScreenshot('live-tv-tuned')

  await app.openTab('Guide')
  await saveScreenshot('live-tv-leave')
  await pressButton(page, 'Stay')

  await pressButton(page, 'Watch on phone')
  await page.getByText('No player found').waitFor()
  await saveScreenshot('live-tv-no-player')
  await pressButton(page, 'Close')

  await pressButton(page, 'Send to media center')
  await page.getByRole('heading', { name: 'Remote' }).waitFor()
  await app.openTab('Live TV')
  await saveScreenshot('live-tv-casting')

  await app.openTab('Guide')
  await saveScreenshot('live-tv-leave-playing')
})

test('landscape', async ({ page, app, saveScreenshot }) => {
  await rotateViewport(page)
  await app.open({ path: paths.liveTv })
  await tuneChannel(page, 'Meridian')
  await saveScreenshot('live-tv-landscape')
})

test('tuning', async ({ page, app, server, tuner, saveScreenshot }) => {
  tuner.switches.hasSignal = false
  await app.open({ path: paths.liveTv })
  await pressChannel(page, 'Meridian')
  await page.getByText('No signal').waitFor()
  await saveScreenshot('live-tv-no-signal')

  await pressButton(page, 'Close')
  await page.getByText('Meridian').hover()
  await page.mouse.wheel(0, 5000)
  await page.getByText('Town Hall').waitFor()
  await saveScreenshot('live-tv-list-end')

  server.faults.noAnswer = true
  await pressChannel(page, 'Atlas')
  await saveScreenshot('live-tv-tuning')
})

test('list states', async ({ page, app, server, saveScreenshot }) => {
  server.faults.noAnswer = true
  await app.open({ path: paths.liveTv })
  await saveScreenshot('live-tv-loading')

  Object.assign(server.faults, { noAnswer: false, droppedConnection: true })
  await app.restart()
  await page.getByText('Server not reachable').first().waitFor()
  await saveScreenshot('live-tv-offline-empty')

  Object.assign(server.faults, { droppedConnection: false, internalError: true })
  await app.restart()
  await page.getByText('See its log').waitFor()
  await saveScreenshot('live-tv-error')

  server.faults.internalError = false
  await app.restart()
  await page.getByText('Meridian').waitFor()
  server.faults.internalError = true
  await app.restart()
  await page.getByText('Could not refresh').waitFor()
  await saveScreenshot('live-tv-programs-error')

  Object.assign(server.faults, { internalError: false, droppedConnection: true })
  await app.restart()
  await page.getByText('Showing saved data').waitFor()
  await saveScreenshot('live-tv-offline')
})

test('no channels', async ({ page, app, argus, saveScreenshot }) => {
  Object.assign(argus.state, { channels: [], programs: [] })
  await app.open({ path: paths.liveTv, serverKinds: ['argus'] })
  await page.getByText('No channels yet').waitFor()
  await saveScreenshot('live-tv-empty')
})

test.describe('with every tuner recording', () => {
  test.use({ hasDemoData: true, tunerCount: 2 })

  test('list and no tuner', async ({ page, app, saveScreenshot }) => {
    await app.open({ path: paths.liveTv })
    await page.getByText('Meridian').waitFor()
    await saveScreenshot('live-tv-list')

    await pressChannel(page, 'Meridian')
    await page.getByText('Recording Cup Night').waitFor()
    await saveScreenshot('live-tv-no-tuner')
  })
})
