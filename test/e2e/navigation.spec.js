import { paths } from '#app/navigation/paths.js'
import { expect, test } from '#test/fixtures/test.js'

test.use({
  hasDemoData: true,
  viewport: { width: 360, height: 400 },
  contextOptions: { reducedMotion: 'reduce' }
})

test('a tab keeps its scroll position behind another tab and a page', async ({ app, page }) => {
  await app.open({ path: paths.schedules })
  const scheduleSwitch = page.getByRole('switch').nth(3)
  await scheduleSwitch.waitFor()
  await expect(scheduleSwitch).not.toBeInViewport()
  await scheduleSwitch.scrollIntoViewIfNeeded()
  const initialBounds = await scheduleSwitch.boundingBox()

  await app.openTab('Remote')
  await page.getByRole('button', { name: 'Settings', exact: true }).click()
  await app.pressBack()
  await app.openTab('Schedules')

  await expect.poll(() => scheduleSwitch.boundingBox()).toEqual(initialBounds)
})

test('a page keeps its scroll position behind another page', async ({ app, page }) => {
  await app.open({ path: paths.settings })
  const addMappingButton = page.getByRole('button', { name: 'Add mapping' })
  await addMappingButton.waitFor()
  await expect(addMappingButton).not.toBeInViewport()

  await addMappingButton.click()
  await page.getByRole('button', { name: 'Go back' }).click()

  await expect(addMappingButton).toBeInViewport()
})
