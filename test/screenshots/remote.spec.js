import { paths } from '#app/navigation/paths.js'
import { pressButton, waitForText } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

test.use({ hasDemoData: false })

async function playRecording ({ server, kodi }) {
  const episode = { episodeTitle: 'The Long Fog', seasonNumber: 2, episodeNumber: 5 }
  await server.addRecording({ relativePath: 'a.ts', ...episode })
  kodi.startPlayback({ file: 'smb://nas/tv/a.ts', positionSec: 1390 })
}

test('remote while playing', async ({ page, app, server, kodi, saveScreenshot }) => {
  await playRecording({ server, kodi })
  await app.open({ path: paths.remote, mediaCenterCount: 2 })
  await waitForText(page, 'The Long Fog')
  await saveScreenshot('remote-playing')

  await pressButton(page, 'Subtitles and audio')
  await page.getByRole('radio', { name: 'Off' }).waitFor()
  await saveScreenshot('remote-tracks')
  await pressButton(page, 'Close')

  await pressButton(page, 'Media center: Living room')
  await saveScreenshot('remote-media-center-picker')
  await pressButton(page, 'Close')

  await app.openTab('Recordings')
  await waitForText(page, 'The Lighthouse Keepers')
  await saveScreenshot('now-playing-bar')
})

test('remote on small screens', async ({ page, app, server, kodi, saveScreenshot }) => {
  const { width, height } = page.viewportSize()
  await playRecording({ server, kodi })
  await app.open({ path: paths.remote })
  await waitForText(page, 'The Long Fog')

  await page.setViewportSize({ width, height: 616 })
  await saveScreenshot('remote-small')

  await page.setViewportSize({ width: height, height: width })
  await expect(page.getByRole('button', { name: 'Volume up' })).toBeInViewport()
  await saveScreenshot('remote-landscape')
})

test('remote with other media', async ({ page, app, server, kodi, saveScreenshot }) => {
  const title = 'Путешествие по Транссибирской магистрали от Москвы до Владивостока'
  const episodeTitle = '世界の車窓から: a very long episode title that does not fit'
  await server.addRecording({ relativePath: 'b.ts', title, episodeTitle })
  kodi.startPlayback({ file: 'smb://nas/tv/b.ts', positionSec: 3000, isPaused: true })
  Object.assign(kodi.state, { isMuted: true, isFullscreen: false })
  await app.open({ path: paths.remote })
  await waitForText(page, title)
  await saveScreenshot('remote-paused')

  kodi.startPlayback({ file: 'rtsp://nas/Meridian', positionSec: 75 })
  await waitForText(page, 'Meridian')
  await saveScreenshot('remote-live')
})

test('remote without playback', async ({ page, app, kodi, saveScreenshot }) => {
  await app.open({ path: paths.remote })
  await waitForText(page, 'Nothing playing')
  await saveScreenshot('remote-idle')

  kodi.openKeyboard()
  await pressButton(page, 'Type on the TV')
  await page.getByRole('textbox').fill('lighthouse')
  await page.getByText('Kodi is waiting for text.').waitFor()
  await saveScreenshot('remote-text-entry')
  await pressButton(page, 'Cancel')

  kodi.switches.isConnectionDropped = true
  await waitForText(page, 'Trying again in')
  await saveScreenshot('remote-disconnected')

  Object.assign(kodi.switches, { isConnectionDropped: false, version: 12 })
  await waitForText(page, 'Media center 13 or later required')
  await saveScreenshot('remote-old-version')

  Object.assign(kodi.switches, { isLoginRejected: true, version: 20 })
  await pressButton(page, 'Try again')
  await waitForText(page, 'Wrong username or password')
  await saveScreenshot('remote-wrong-password')
})

test('remote while connecting', async ({ page, app, saveScreenshot }) => {
  await app.open({ path: paths.remote, mediaCenterCount: 2 })
  // A pending request would time out after 5 s. A pending password read does not.
  await page.evaluate(() => {
    window.standIns.secureStorage.getPassword = () => new Promise(() => {})
  })
  await pressButton(page, 'Media center: Living room')
  await page.getByRole('menuitem', { name: 'Bedroom' }).click()
  await waitForText(page, 'Connecting')
  await saveScreenshot('remote-connecting')
})

test('remote without a media center', async ({ page, app, saveScreenshot }) => {
  await app.open({ path: paths.remote, mediaCenterCount: 0 })
  await waitForText(page, 'Add a media center in Settings')
  await saveScreenshot('remote-no-media-center')
})
