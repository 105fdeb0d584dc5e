import { getButton, getRow, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

const getBanner = (page) => page.getByRole('main').getByText('Showing saved data')

test.beforeEach(async ({ page, app, server }) => {
  await server.addRecording({ title: 'Night Tram', relativePath: 'a.ts' })
  await app.open()
  await getRow(page, 'Night Tram').waitFor()
})

test('shows the banner when a request times out', async ({ page, app, server }) => {
  server.faults.noAnswer = true

  await app.restart()

  await expect(getBanner(page)).toBeVisible({ timeout: 30_000 })
})

test.describe('after a launch without a connection', () => {
  test.beforeEach(async ({ page, app, server }) => {
    server.faults.droppedConnection = true
    await app.restart()
    await getRow(page, 'Night Tram').click()
    await getBanner(page).waitFor()
  })

  test('writes are disabled', async ({ page }) => {
    await expect(getButton(page, 'Delete')).toBeDisabled()
    await expect(getButton(page, 'Mark watched')).toBeDisabled()
  })

  test('a saved recording still plays', async ({ page, app }) => {
    await pressButton(page, 'Play on phone')

    await expect.poll(app.listIntents).toMatchObject([{ url: 'smb://nas/tv/a.ts' }])
  })

  test('the app recovers when the network returns', async ({ page, server }) => {
    server.faults.droppedConnection = false

    await expect(getBanner(page)).toBeHidden()
    await expect(getButton(page, 'Delete')).toBeEnabled()
  })
})
