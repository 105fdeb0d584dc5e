import { expect, test } from '#test/fixtures/test.js'

const getRow = (page) => page.getByRole('button', { name: 'Night Tram' })
const getBanner = (page) => page.getByRole('main').getByText('Showing saved data')

test.beforeEach(async ({ page, app, server }) => {
  await server.addRecording({ title: 'Night Tram', relativePath: 'a.ts' })
  await app.open()
  await getRow(page).waitFor()
})

test('draws the saved list at launch before any response', async ({ page, app, server }) => {
  server.faults.noAnswer = true

  await app.restart()

  await expect(getRow(page)).toBeVisible()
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
    await getRow(page).click()
    await getBanner(page).waitFor()
  })

  test('writes are disabled', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Delete' })).toBeDisabled()
    await expect(page.getByRole('button', { name: 'Mark watched' })).toBeDisabled()
  })

  test('a saved recording still plays', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Play on phone' }).click()

    await expect.poll(app.listIntents).toMatchObject([{ url: 'smb://nas/tv/a.ts' }])
  })

  test('the app recovers when the network returns', async ({ page, server }) => {
    server.faults.droppedConnection = false

    await expect(getBanner(page)).toBeHidden()
    await expect(page.getByRole('button', { name: 'Delete' })).toBeEnabled()
  })
})
