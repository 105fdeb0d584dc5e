import { expect, test } from '#test/fixtures/test.js'

test('landscape', async ({ app, page, saveScreenshot }) => {
  const { width, height } = page.viewportSize()
  await page.setViewportSize({ width: height, height: width })
  await app.open()
  await expect(page.getByRole('heading', { name: 'Active now' })).toBeVisible()
  await saveScreenshot('landscape-tabs')

  await page.getByRole('button', { name: 'Settings' }).click()
  await saveScreenshot('landscape-settings')
})

test('unreadable settings', async ({ app, page, saveScreenshot }) => {
  await app.open({ isFirstLaunch: true })
  await page.evaluate(() => window.standIns.keyValueStorage.setItem('settings', '{"truncated'))

  await app.restart()

  await expect(page.getByRole('heading', { name: 'Could not start' })).toBeVisible()
  await saveScreenshot('startup-failure')
})
