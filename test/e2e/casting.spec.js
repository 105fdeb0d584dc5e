import { paths } from '#app/navigation/paths.js'
import { getButton, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

const getRemoteHeading = (page) => page.getByRole('heading', { name: 'Remote' })

test('acceptance 6: a media center with version 12 is refused', async ({
  page, app, server, kodi
}) => {
  kodi.switches.version = 12
  const recording = await server.addRecording()
  await app.open({ path: paths.recording(recording.id) })

  await pressButton(page, 'Play on media center')

  await expect(page.getByRole('alert')).toContainText('Media center 13 or later required')
  expect(kodi.listCalls('Player.Open')).toEqual([])
})

test('a cast sends the unencoded share URL and opens the remote', async ({
  page, app, server, kodi
}) => {
  const recording = await server.addRecording({ title: 'Night Tram', relativePath: 'Tram #1.ts' })
  await app.open({ path: paths.recording(recording.id) })

  await pressButton(page, 'Play on media center')

  await expect(getRemoteHeading(page)).toBeVisible()
  await expect(page.getByRole('main')).toContainText('Night Tram')
  expect(kodi.getPlayback().file).toBe('smb://nas/tv/Tram #1.ts')
})

test('a cast resumes at the saved position', async ({ page, app, server, kodi }) => {
  const recording = await server.addRecording({ lastPositionSec: 1390 })
  await app.open({ path: paths.recording(recording.id) })

  await pressButton(page, 'Play on media center')

  await expect(getRemoteHeading(page)).toBeVisible()
  expect(kodi.getPlayback().positionSec).toBeGreaterThanOrEqual(1390)
})

test('a file that Kodi cannot open gives an error with its address and no remote', async ({
  page, app, server, kodi
}) => {
  kodi.switches.isFileMissing = true
  const recording = await server.addRecording({ relativePath: 'a.ts' })
  await app.open({ path: paths.recording(recording.id) })

  await pressButton(page, 'Play on media center')

  await expect(page.getByRole('alert')).toContainText('could not play smb://nas/tv/a.ts')
  await pressButton(page, 'Close')
  await expect(getButton(page, 'Play on media center')).toBeVisible()
})

test('with two media centers the picked one plays', async ({
  page, app, server, kodi, secondKodi
}) => {
  const recording = await server.addRecording()
  await app.open({ path: paths.recording(recording.id), mediaCenterCount: 2 })

  await pressButton(page, 'Play on media center')
  await page.getByRole('menuitem', { name: 'Bedroom' }).click()

  await expect(getButton(page, 'Media center: Bedroom')).toBeVisible()
  expect(secondKodi.getPlayback()).not.toBeNull()
  expect(kodi.getPlayback()).toBeNull()
})

test('without a media center a cast says where to add one', async ({ page, app, server }) => {
  const recording = await server.addRecording()
  await app.open({ path: paths.recording(recording.id), mediaCenterCount: 0 })

  await pressButton(page, 'Play on media center')

  await expect(page.getByRole('dialog')).toContainText('Add a media center in Settings')
})

test('the position of a cast is saved on the server', async ({ page, app, server, kodi }) => {
  const { id: recordingId } = await server.addRecording()
  await app.open({ path: paths.recording(recordingId) })
  await pressButton(page, 'Play on media center')
  await getRemoteHeading(page).waitFor()

  Object.assign(kodi.getPlayback(), { positionSec: 1200, isPaused: true })

  await expect.poll(() => server.client.getRecording({ recordingId }))
    .toMatchObject({ lastPositionSec: 1200 })
})
