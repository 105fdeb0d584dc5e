import { paths } from '#app/navigation/paths.js'
import { getButton, pressButton } from '#test/fixtures/locators.js'
import { addSeries } from '#test/fixtures/schedules.js'
import { expect, test } from '#test/fixtures/test.js'

test.use({ viewport: { width: 360, height: 400 }, contextOptions: { reducedMotion: 'reduce' } })

test('a tab keeps its scroll position behind another tab and a page', async ({
  app, page, server
}) => {
  for (const index of [1, 2, 3, 4, 5, 6]) await addSeries(server, `Series ${index}`)
  await app.open({ path: paths.schedules })
  const scheduleSwitch = page.getByRole('switch').nth(5)
  await scheduleSwitch.waitFor()
  await expect(scheduleSwitch).not.toBeInViewport()
  await scheduleSwitch.scrollIntoViewIfNeeded()
  const initialBounds = await scheduleSwitch.boundingBox()

  await app.openTab('Remote')
  await pressButton(page, 'Settings')
  await app.pressBack()
  await app.openTab('Schedules')

  await expect.poll(() => scheduleSwitch.boundingBox()).toEqual(initialBounds)
})

test('a page keeps its scroll position behind another page', async ({ app, page }) => {
  await app.open({ path: paths.settings })
  const addMappingButton = getButton(page, 'Add mapping')
  await addMappingButton.waitFor()
  await expect(addMappingButton).not.toBeInViewport()

  await addMappingButton.click()
  await pressButton(page, 'Go back')

  await expect(addMappingButton).toBeInViewport()
})
