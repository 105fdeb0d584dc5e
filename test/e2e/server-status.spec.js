import { paths } from '#app/navigation/paths.js'
import { pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

test('an update shows the program count of the new guide', async ({ app, page, tuner }) => {
  await app.open({ path: paths.serverStatus })
  const programCount = page.getByText(/^[\d,]+ programs$/)
  const initialText = await programCount.textContent()
  tuner.programs = tuner.programs.filter((program, index) => index % 2 === 0)

  await pressButton(page, 'Update guide now')

  await expect(page.getByText('Guide updated')).toBeVisible()
  await expect(programCount).not.toHaveText(initialText)
})

test('a failed update shows its cause', async ({ app, page, tuner }) => {
  await app.open({ path: paths.serverStatus })
  tuner.programs = []

  await pressButton(page, 'Update guide now')

  await expect(page.getByRole('alert')).toContainText('It has no programs')
})
