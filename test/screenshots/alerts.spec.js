import { paths } from '#app/navigation/paths.js'
import { test } from '#test/fixtures/test.js'

test.use({ hasDemoData: false })

function scrollToAlerts (page) {
  return page.getByRole('heading', { name: 'Alerts' }).evaluate((title) => title.scrollIntoView())
}

test('alert and privacy settings', async ({ page, app, saveScreenshot }) => {
  await app.open({ path: paths.settings })
  await scrollToAlerts(page)
  await saveScreenshot('alerts-off')

  await page.getByRole('switch', { name: 'Recording starts' }).click()
  await page.getByRole('switch', { name: 'Recording ends' }).click()
  await page.getByRole('switch', { name: 'Usage statistics' }).click()
  await page.getByText('Failed requests').waitFor()
  await scrollToAlerts(page)
  await saveScreenshot('alerts-on')

  await page.getByRole('button', { name: 'Check every' }).click()
  await page.getByRole('dialog').waitFor()
  await saveScreenshot('alerts-interval')
  await page.getByRole('menuitem', { name: '10 min' }).click()

  await app.setStandIn('notifications', { isPermissionGranted: false })
  await page.getByRole('switch', { name: 'Schedule changes' }).click()
  await page.getByText('Notifications are off').waitFor()
  await scrollToAlerts(page)
  await saveScreenshot('alerts-permission-denied')
})
