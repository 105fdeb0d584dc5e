import { paths } from '#app/navigation/paths.js'
import { tuneChannel } from '#test/fixtures/live-tv.js'
import { getButton, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

/** Pauses the clock first, so that a slow machine cannot separate the two taps. */
async function doubleTapButton (page, name) {
  const button = getButton(page, name)
  await button.hover()
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000))
  await button.dblclick({ delay: 100 })
  await page.clock.resume()
}

test.beforeEach(({ page }) => page.clock.install())

test('a double tap on Go back closes one page', async ({ page, app }) => {
  await app.open({ path: paths.settings })
  await pressButton(page, 'Add server')

  await doubleTapButton(page, 'Go back')

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
})

test('a double tap on Stop does not tune the channel behind it', async ({ page, app }) => {
  await app.open({ path: paths.liveTv })
  await tuneChannel(page, 'Meridian')

  await doubleTapButton(page, 'Stop')

  await expect(getButton(page, 'Watch on phone')).toBeHidden()
})
