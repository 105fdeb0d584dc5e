import { paths } from '#app/navigation/paths.js'
import { getButton, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

test('acceptance 3: the player receives the mapped share URL', async ({ page, app, server }) => {
  const recording = await server.addRecording({ relativePath: 'a.ts' })
  const shareMappings = [{ uncPrefix: String.raw`\\nas\tv`, replaceWith: 'smb://nas/tv' }]
  await app.open({ path: paths.recording(recording.id), shareMappings })

  await pressButton(page, 'Play on phone')

  await expect.poll(app.listIntents).toMatchObject([{ url: 'smb://nas/tv/a.ts' }])
})

test('a saved mapping replaces the default share URL', async ({ page, app, server }) => {
  const recording = await server.addRecording({ relativePath: 'a.ts' })
  const shareMappings = [{ uncPrefix: String.raw`\\nas\tv`, replaceWith: 'smb://archive/video' }]
  await app.open({ path: paths.recording(recording.id), shareMappings })

  await pressButton(page, 'Play on phone')

  await expect.poll(app.listIntents).toMatchObject([{ url: 'smb://archive/video/a.ts' }])
})

test('acceptance 4: without a player the install message shows', async ({ page, app, server }) => {
  const recording = await server.addRecording({ relativePath: 'a.ts' })
  const standIns = { videoPlayer: { isInstalled: false } }
  await app.open({ path: paths.recording(recording.id), standIns })

  await pressButton(page, 'Play on phone')

  await expect(
    page.getByText('Install a video player that plays .ts files from network shares')
  ).toBeVisible()
})

test.describe('a recording with a local path', () => {
  let recording

  test.beforeEach(async ({ app, server }) => {
    recording = await server.addRecording({ relativePath: 'a.ts' })
    server.faults.localPaths = true
    await app.open({ path: paths.recording(recording.id) })
  })

  test('acceptance 5: is not cast, and the share message shows', async ({ page, kodi }) => {
    await pressButton(page, 'Play on media center')

    await expect(page.getByText('Server must use network-share paths')).toBeVisible()
    // The status poll runs on every page and calls only getters.
    expect(kodi.requestBodies.flat().filter(({ method }) => !method.includes('.Get'))).toEqual([])
  })

  test('can be streamed to the phone', async ({ page, app }) => {
    await pressButton(page, 'Play on phone')
    await pressButton(page, 'Stream from the server')

    await expect.poll(app.listIntents).toMatchObject([{ url: recording.httpUrl }])
  })

  test('can be streamed to the media center', async ({ page }) => {
    await pressButton(page, 'Play on media center')
    await pressButton(page, 'Stream from the server')

    await expect(page.getByRole('heading', { name: 'Now playing' })).toBeVisible()
  })
})

test.describe('a recording with a saved position', () => {
  let recordingId

  test.beforeEach(async ({ app, server }) => {
    recordingId = (await server.addRecording({ lastPositionSec: 1390 })).id
    await app.open({ path: paths.recording(recordingId) })
  })

  test('resumes there', async ({ page, app }) => {
    await pressButton(page, 'Play on phone')

    await expect.poll(app.listIntents).toMatchObject([{ positionSec: 1390 }])
  })

  test('plays from the start with Resume off', async ({ page, app }) => {
    await page.getByRole('switch', { name: 'Resume from 23:10' }).click()
    await pressButton(page, 'Play on phone')

    await expect.poll(app.listIntents).toMatchObject([{ positionSec: 0 }])
  })

  test('takes the position that the player returns', async ({ page, app }) => {
    await app.setStandIn('videoPlayer', { result: { positionSec: 1800, durationSec: 3480 } })

    await pressButton(page, 'Play on phone')

    await expect(page.getByRole('switch', { name: 'Resume from 30:00' })).toBeVisible()
  })

  test('is marked watched when the player reaches the end', async ({ page, app, server }) => {
    await app.setStandIn('videoPlayer', { result: { positionSec: null, isCompleted: true } })

    await pressButton(page, 'Play on phone')

    await expect.poll(() => server.client.getRecording({ recordingId }))
      .toMatchObject({ isWatched: true, lastPositionSec: 0 })
  })
})

test.describe('in landscape', () => {
  test.use({ viewport: { width: 740, height: 336 } })

  test.beforeEach(async ({ app, server }) => {
    const { id } = await server.addRecording()
    await app.open({ path: paths.recording(id), standIns: { videoPlayer: { isInstalled: false } } })
  })

  test('the primary button shows without scrolling', async ({ page }) => {
    await expect(getButton(page, 'Play on media center')).toBeInViewport()
  })

  test('the install message shows without scrolling', async ({ page }) => {
    await pressButton(page, 'Play on phone')

    await expect(page.getByText('Install a video player')).toBeInViewport({ ratio: 1 })
  })
})
