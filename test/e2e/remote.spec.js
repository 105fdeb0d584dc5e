import { paths } from '#app/navigation/paths.js'
import { KODI_LOGIN } from '#dev/logins.js'
import { fillConnection } from '#test/fixtures/connection-form.js'
import { getButton, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

const PLAYBACK = { file: 'smb://nas/tv/a.ts', positionSec: 600, durationSec: 3600, isPaused: true }

test('three quick taps of +30 s at 10:00 show 11:30', async ({ page, app, kodi }) => {
  kodi.startPlayback(PLAYBACK)
  await app.open({ path: paths.remote })

  await getButton(page, 'Forward 30 seconds').click({ clickCount: 3 })

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '11:30 of 1:00:00')
})

test('dragging the seek bar seeks once, to where it is released', async ({ page, app, kodi }) => {
  kodi.startPlayback(PLAYBACK)
  await app.open({ path: paths.remote })
  const slider = page.getByRole('slider')
  await expect(slider).toHaveAttribute('aria-valuetext', '10:00 of 1:00:00')
  const { x, y, width, height } = await slider.boundingBox()

  await page.mouse.move(x + width / 4, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 })
  await page.mouse.up()

  await expect.poll(() => kodi.getPlayback().positionSec).toBeCloseTo(1800, -2)
  expect(kodi.listCalls('Player.Seek')).toHaveLength(1)
})

test('the controls gray out while the connection is down', async ({ page, app, kodi }) => {
  await app.open({ path: paths.remote })
  await expect(getButton(page, 'OK')).toBeEnabled()

  kodi.switches.isConnectionDropped = true
  await expect(getButton(page, 'OK')).toBeDisabled()

  kodi.switches.isConnectionDropped = false
  await expect(getButton(page, 'OK')).toBeEnabled()
})

test('a recording that plays at launch is shown by its title', async ({
  page, app, server, kodi
}) => {
  await server.addRecording({ title: 'Night Tram', relativePath: 'a.ts' })
  kodi.startPlayback(PLAYBACK)

  await app.open({ path: paths.remote })

  await expect(page.getByRole('main')).toContainText('Night Tram')
})

test('a media center added from the remote is tested, saved and connected', async ({
  page, app, kodi
}) => {
  await app.open({ path: paths.remote, mediaCenterCount: 0 })
  await pressButton(page, 'Add media center')
  await fillConnection(page, { host: ` HTTP://${kodi.host}:${kodi.port}/ `, ...KODI_LOGIN })

  await pressButton(page, 'Test')
  await expect(page.getByRole('main')).toContainText('Connected to Kodi 20.1')
  await pressButton(page, 'Save')

  await expect(page.getByRole('main')).toContainText('Nothing playing')
})
