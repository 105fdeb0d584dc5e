import { paths } from '#app/navigation/paths.js'
import { expect, test } from '#test/fixtures/test.js'
import { pressFirstButton } from './page-actions.js'

test.use({ hasDemoData: false })

test('share mapping editor', async ({ app, page, server, saveScreenshot }) => {
  await server.addRecording({ title: 'Night Tram' })
  await app.open({
    path: paths.settings, serverKinds: ['aircheck'], mediaCenterCount: 0, shareMappings: []
  })
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
  await saveScreenshot('settings-first-visit')

  await pressFirstButton(page, 'Add mapping')
  await expect(page.getByRole('button', { name: 'Fill in from a recording' })).toBeVisible()
  await saveScreenshot('share-mapping-empty')

  await pressFirstButton(page, 'Save')
  await expect(page.getByRole('alert')).toHaveCount(2)
  await saveScreenshot('share-mapping-invalid')

  await pressFirstButton(page, 'Fill in from a recording')
  await page.getByLabel('Replace with').fill('smb://192.168.1.20/tv')
  await saveScreenshot('share-mapping-example')

  await page.getByLabel('Path on the server').fill(String.raw`\\nas\films`)
  await saveScreenshot('share-mapping-no-match')
})
