import { paths } from '#app/navigation/paths.js'
import { expect, test } from '#test/fixtures/test.js'

const getButton = (page, name) => page.getByRole('button', { name })

test('a mapping is saved with normalized slashes', async ({ app, page }) => {
  await app.open({ path: paths.settings, shareMappings: [] })
  await getButton(page, 'Add mapping').click()

  await page.getByLabel('Path on the server').fill('//nas/films/')
  await page.getByLabel('Replace with').fill('SMB://archive/films/')
  await getButton(page, 'Save').click()

  await expect(getButton(page, String.raw`\\nas\films smb://archive/films`)).toBeVisible()
})

test('the example maps a real recording while the user types', async ({ app, page, server }) => {
  await server.addRecording({ title: 'Night Tram' })
  await app.open({ path: paths.newShareMapping, shareMappings: [] })

  await getButton(page, 'Fill in from a recording').click()
  await page.getByLabel('Replace with').fill('smb://archive/video')

  await expect(page.getByText(/^smb:\/\/archive\/video\/Night Tram\/.+\.ts$/)).toBeVisible()
})

test('a local path is refused at its field', async ({ app, page }) => {
  await app.open({ path: paths.newShareMapping })

  await page.getByLabel('Path on the server').fill(String.raw`C:\rec`)
  await page.getByLabel('Replace with').fill('smb://nas/rec')
  await getButton(page, 'Save').click()

  await expect(page.getByRole('alert')).toContainText('Enter a network path')
})

test('a deleted mapping leaves the list', async ({ app, page }) => {
  await app.open({ path: paths.settings })
  await getButton(page, 'smb://nas/tv').click()

  await getButton(page, 'Delete mapping').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()

  await expect(getButton(page, 'Add mapping')).toBeVisible()
  await expect(getButton(page, 'smb://nas/tv')).toBeHidden()
})
