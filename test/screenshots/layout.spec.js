import { paths } from '#app/navigation/paths.js'
import { expect, test } from '#test/fixtures/test.js'
import { rotateViewport } from './page-actions.js'

test('landscape', async ({ app, page, saveScreenshot }) => {
  await rotateViewport(page)
  await app.open()
  await expect(page.getByRole('heading', { name: 'Active now' })).toBeVisible()
  await saveScreenshot('landscape-tabs')

  await page.getByRole('button', { name: 'The Lighthouse Keepers' }).click()
  await page.getByRole('button', { name: 'The Long Fog' }).click()
  await expect(page.getByRole('button', { name: 'Play on phone' })).toBeVisible()
  await saveScreenshot('landscape-recording')

  await app.pressBack()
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

test('a page that throws while rendering', async ({ app, page, saveScreenshot }) => {
  // React and the router log the caught error, which would fail the test.
  await page.addInitScript(() => { console.error = () => {} })
  await page.route('**/api/v1/status', async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { tuners: null } })
  })

  await app.open({ path: paths.serverStatus })

  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible()
  await saveScreenshot('crash')
})
