import { paths } from '#app/navigation/paths.js'
import { fillConnection } from '#test/fixtures/connection-form.js'
import { getButton, getRow, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'
import { findClosedPort } from '#test/helpers/closed-port.js'

test.beforeEach(({ app }) => app.open({ path: paths.settings, serverKinds: ['aircheck'] }))

async function addServer (page, fields) {
  await pressButton(page, 'Add server')
  await fillConnection(page, fields)
  await pressButton(page, 'Save')
}

async function deleteServer (page, name) {
  await getRow(page, name).click()
  await pressButton(page, 'Delete server')
  await pressButton(page.getByRole('dialog'), 'Delete')
}

test('Test names the kind of server that answers', async ({ page, argus }) => {
  await pressButton(page, 'Add server')
  await fillConnection(page, { host: argus.host, port: argus.port })

  await pressButton(page, 'Test')

  await expect(page.getByRole('status')).toContainText('Connected to ARGUS TV')
})

test('an added server becomes the only active one', async ({ page, argus }) => {
  await addServer(page, { name: 'Attic', host: argus.host, port: argus.port })

  await expect(getRow(page, 'Attic')).toContainText('Active')
  await expect(getRow(page, 'Home server')).not.toContainText('Active')
})

test('a changed address shows the other server', async ({ app, page, server, argus }) => {
  await server.addRecording({ title: 'Home Movie' })
  await app.pressBack()
  await getRow(page, 'Home Movie').waitFor()
  await pressButton(page, 'Settings')
  await getRow(page, 'Home server').click()

  await fillConnection(page, { port: argus.port })
  await pressButton(page, 'Save')
  await expect(getRow(page, 'Home server')).toContainText('ARGUS TV')
  await app.pressBack()

  await expect(getButton(page, 'Sort: Newest')).toBeVisible()
  await expect(getRow(page, 'Home Movie')).toBeHidden()
})

test('a new server that does not answer is not saved', async ({ app, page }) => {
  await addServer(page, { name: 'Attic', host: '127.0.0.1', port: await findClosedPort() })
  await expect(page.getByRole('alert')).toContainText('Server not reachable')

  await app.restart()

  await expect(getRow(page, 'Home server')).toBeVisible()
  await expect(getRow(page, 'Attic')).toBeHidden()
})

test('a server can be renamed while it is unreachable', async ({ page, server }) => {
  server.faults.droppedConnection = true
  await getRow(page, 'Home server').click()

  await fillConnection(page, { name: 'Basement' })
  await pressButton(page, 'Save')

  await expect(getRow(page, 'Basement')).toContainText('Active')
})

test('the streaming option survives a restart', async ({ app, page }) => {
  const streamingSwitch = page.getByRole('switch', { name: 'Stream from the server' })
  await getRow(page, 'Home server').click()
  await streamingSwitch.click()
  await pressButton(page, 'Save')
  await expect(page.getByText('Server saved')).toBeVisible()

  await app.restart()
  await getRow(page, 'Home server').click()

  await expect(streamingSwitch).toBeChecked()
})

test('deleting the active server activates another', async ({ page, argus }) => {
  await addServer(page, { name: 'Attic', host: argus.host, port: argus.port })

  await deleteServer(page, 'Attic')

  await expect(getRow(page, 'Home server')).toContainText('Active')
})

test('deleting the last server returns to Onboarding', async ({ page }) => {
  await deleteServer(page, 'Home server')

  await expect(page.getByRole('heading', { name: 'You need' })).toBeVisible()
})

test('"Keep editing" keeps the typed text', async ({ page }) => {
  await pressButton(page, 'Add server')
  await fillConnection(page, { name: 'Attic' })

  await pressButton(page, 'Go back')
  await pressButton(page, 'Keep editing')

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Attic')
})

test('"Discard" leaves the saved server unchanged', async ({ page }) => {
  await getRow(page, 'Home server').click()
  await fillConnection(page, { name: 'Attic' })

  await pressButton(page, 'Go back')
  await pressButton(page, 'Discard')

  await expect(getRow(page, 'Home server')).toBeVisible()
})
