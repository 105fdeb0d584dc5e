import { paths } from '#app/navigation/paths.js'
import { getButton, getRow, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

test('a mapping is saved with normalized slashes', async ({ app, page }) => {
  await app.open({ path: paths.settings, shareMappings: [] })
  await pressButton(page, 'Add mapping')

  await page.getByLabel('Path on the server').fill('//nas/films/')
  await page.getByLabel('Replace with').fill('SMB://archive/films/')
  await pressButton(page, 'Save')

  await expect(getRow(page, String.raw`\\nas\films smb://archive/films`)).toBeVisible()
})

test('the example maps a real recording while the user types', async ({ app, page, server }) => {
  await server.addRecording({ title: 'Night Tram' })
  await app.open({ path: paths.newShareMapping, shareMappings: [] })

  await pressButton(page, 'Fill in from a recording')
  await page.getByLabel('Replace with').fill('smb://archive/video')

  await expect(page.getByText(/^smb:\/\/archive\/video\/Night Tram\/.+\.ts$/)).toBeVisible()
})

test('a local path is refused at its field', async ({ app, page }) => {
  await app.open({ path: paths.newShareMapping })

  await page.getByLabel('Path on the server').fill(String.raw`C:\rec`)
  await page.getByLabel('Replace with').fill('smb://nas/rec')
  await pressButton(page, 'Save')

  await expect(page.getByRole('alert')).toContainText('Enter a network path')
})

test('a deleted mapping leaves the list', async ({ app, page }) => {
  await app.open({ path: paths.settings })
  await getRow(page, 'smb://nas/tv').click()

  await pressButton(page, 'Delete mapping')
  await pressButton(page.getByRole('dialog'), 'Delete')

  await expect(getButton(page, 'Add mapping')).toBeVisible()
  await expect(getRow(page, 'smb://nas/tv')).toBeHidden()
})
