import { paths } from '#app/navigation/paths.js'
import { pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

test.use({ hasDemoData: false })

test('media center editor', async ({ page, app, secondKodi, saveScreenshot }) => {
  await app.open({ path: paths.settings, mediaCenterCount: 2 })
  await page.getByText('Kodi 20.1').waitFor()
  await saveScreenshot('media-centers-section')

  await page.getByRole('button', { name: 'Bedroom' }).click()
  await pressButton(page, 'Test')
  await page.getByText('Connected to Kodi').waitFor()
  await saveScreenshot('media-center-editor')

  secondKodi.switches.isConnectionDropped = true
  await pressButton(page, 'Test')
  await page.getByText('Media center not reachable').waitFor()
  await saveScreenshot('media-center-editor-unreachable')

  await pressButton(page, 'Delete media center')
  await saveScreenshot('media-center-delete')
})

test('cast', async ({ page, app, server, kodi, saveScreenshot }) => {
  const recording = await server.addRecording()
  kodi.switches.isFileMissing = true
  await app.open({ path: paths.recording(recording.id), mediaCenterCount: 2 })
  await pressButton(page, 'Play on media center')
  await saveScreenshot('cast-picker')

  // Only `Player.Open` has a timeout long enough to stay pending during a screenshot.
  let openRoute
  await page.route('**/jsonrpc', (route, request) => {
    if (request.postDataJSON().method !== 'Player.Open') return route.fallback()
    openRoute = route
  })
  await page.getByRole('menuitem', { name: 'Living room' }).click()
  await expect.poll(() => openRoute !== undefined).toBe(true)
  await saveScreenshot('cast-starting')

  await openRoute.fallback()
  await page.getByText('could not play').waitFor()
  await saveScreenshot('cast-failed')
})

test('cast without a media center', async ({ page, app, server, saveScreenshot }) => {
  const recording = await server.addRecording()
  await app.open({ path: paths.recording(recording.id), mediaCenterCount: 0 })
  await pressButton(page, 'Play on media center')
  await saveScreenshot('cast-no-media-center')

  await pressButton(page, 'Add one')
  await page.getByRole('textbox', { name: 'Host' }).waitFor()
  await saveScreenshot('media-center-editor-new')
})
