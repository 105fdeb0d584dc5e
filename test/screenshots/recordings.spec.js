import { paths } from '#app/navigation/paths.js'
import { test } from '#test/fixtures/test.js'
import { pressFirstButton } from './page-actions.js'

test('list', async ({ page, app, server, saveScreenshot }) => {
  await app.open()
  await page.getByText('Active now').waitFor()
  await pressFirstButton(page, 'The Lighthouse Keepers')
  await saveScreenshot('recordings-list')

  await page.getByText('Sunday Bake').hover()
  await page.mouse.wheel(0, 5000)
  await saveScreenshot('recordings-list-end')

  await pressFirstButton(page, 'Filter recordings')
  await page.getByRole('textbox').fill('regatta final')
  await page.getByText('No matching recordings').waitFor()
  await saveScreenshot('recordings-no-match')

  server.faults.internalError = true
  await app.restart()
  await page.getByText('Could not refresh').waitFor()
  await saveScreenshot('recordings-refresh-error')

  server.faults.droppedConnection = true
  await app.restart()
  await page.getByText('Showing saved data').waitFor()
  await saveScreenshot('recordings-offline')
})

test('detail', async ({ page, app, saveScreenshot }) => {
  await app.open({ standIns: { videoPlayer: { isInstalled: false } } })
  await pressFirstButton(page, 'The Lighthouse Keepers')
  await pressFirstButton(page, 'The Long Fog')
  await page.getByText('Schedule', { exact: true }).waitFor()
  await saveScreenshot('recording-detail')

  await pressFirstButton(page, 'Delete')
  await page.getByRole('switch', { name: 'Also delete file' }).click()
  await saveScreenshot('recording-delete')
  await pressFirstButton(page, 'Cancel')

  await pressFirstButton(page, 'Play on phone')
  await page.getByText('No player found').waitFor()
  await saveScreenshot('player-handoff-no-player')

  await app.setStandIn('videoPlayer', { isInstalled: true, staysOpen: true })
  await pressFirstButton(page, 'Try again')
  await saveScreenshot('player-handoff-opening')
})

test('active recording', async ({ page, app, saveScreenshot }) => {
  await app.open()
  await pressFirstButton(page, /Cup Night.*left/)
  await page.getByText('Recording now').waitFor()
  await saveScreenshot('recording-active')

  await pressFirstButton(page, 'Stop recording')
  await saveScreenshot('recording-stop')
  await pressFirstButton(page, 'Keep recording')

  await pressFirstButton(page, 'Extend')
  await saveScreenshot('recording-extend')
})

test.describe('without demo data', () => {
  test.use({ hasDemoData: false })

  test('list states', async ({ page, app, server, saveScreenshot }) => {
    server.faults.noAnswer = true
    await app.open()
    await saveScreenshot('recordings-loading')

    Object.assign(server.faults, { noAnswer: false, droppedConnection: true })
    await app.restart()
    await page.getByRole('button', { name: 'Try again' }).waitFor()
    await saveScreenshot('recordings-offline-unsaved')

    Object.assign(server.faults, { droppedConnection: false, internalError: true })
    await app.restart()
    await page.getByRole('button', { name: 'Try again' }).waitFor()
    await saveScreenshot('recordings-error')

    server.faults.internalError = false
    await pressFirstButton(page, 'Try again')
    await page.getByText('No recordings yet').waitFor()
    await saveScreenshot('recordings-empty')
  })

  test('partial recording with a local path', async ({ page, app, server, saveScreenshot }) => {
    const recording = await server.addRecording({
      title: 'Северное сияние: 極北の空 and the Longest Night of the Northern Winter',
      hasThumbnail: false,
      status: 'partial',
      failureReason: 'The signal was lost (2 min missing).'
    })
    server.faults.localPaths = true
    await app.open({ path: paths.recording(recording.id) })
    await page.getByRole('heading', { name: 'Details' }).waitFor()
    await saveScreenshot('recording-partial')

    await pressFirstButton(page, 'Play on media center')
    await saveScreenshot('recording-local-path')
  })

  test('failed recording', async ({ page, app, server, saveScreenshot }) => {
    const failureReason = 'The channel sent no video.'
    const recording = await server.addRecording({ status: 'failed', failureReason })
    await app.open({ path: paths.recording(recording.id) })
    await page.getByText(failureReason).waitFor()
    await saveScreenshot('recording-failed')

    await pressFirstButton(page, 'Find it in the guide')
    await page.getByRole('button', { name: `Record titles with “${recording.title}”` }).waitFor()
    await saveScreenshot('search-failed-recording')
  })

  test('recording that is not in the list', async ({ page, app, server, saveScreenshot }) => {
    server.faults.noAnswer = true
    await app.open({ path: paths.recording('unknown-id') })
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor()
    await saveScreenshot('recording-loading')

    server.faults.noAnswer = false
    await app.restart()
    await page.getByText('Recording deleted').waitFor()
    await saveScreenshot('recording-not-found')
  })
})
