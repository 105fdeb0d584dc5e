import { paths } from '#app/navigation/paths.js'
import { getButton, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

test.beforeEach(async ({ app, page }) => {
  await app.open({ path: paths.serverStatus })
  await expect(page.getByRole('heading', { name: 'Disk' })).toBeVisible()
})

test('a launch without the server shows saved data and its age', async ({ app, page, server }) => {
  server.faults.droppedConnection = true

  await app.restart()

  await expect(page.getByRole('status')).toHaveText(/Showing saved dataUpdated (just now|.+ ago)/)
  await expect(page.getByRole('heading', { name: 'Disk' })).toBeVisible()
})

test('a dropped connection disables the guide update', async ({ page, server }) => {
  server.faults.droppedConnection = true

  await expect(getButton(page, 'Update guide now')).toBeDisabled()
})

test('Retry reports that the server is still unreachable', async ({ page, server }) => {
  server.faults.droppedConnection = true

  await pressButton(page, 'Retry')

  await expect(page.getByText(`Server not reachable at 127.0.0.1:${server.port}`)).toBeVisible()
})

test('a refused login leads to the Server Editor', async ({ page, server }) => {
  server.faults.wrongPassword = true
  await expect(page.getByRole('status')).toContainText('Wrong username or password')

  await pressButton(page, 'Edit')

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Home server')
})
