import { paths } from '#app/navigation/paths.js'
import { fillConnection } from '#test/fixtures/connection-form.js'
import { expect, test } from '#test/fixtures/test.js'
import { findClosedPort } from '#test/helpers/closed-port.js'

const getButton = (page, name) => page.getByRole('button', { name })

test.beforeEach(({ app }) => app.open({ path: paths.settings, serverKinds: ['aircheck'] }))

async function addServer (page, fields) {
  await getButton(page, 'Add server').click()
  await fillConnection(page, fields)
  await getButton(page, 'Save').click()
}

async function deleteServer (page, name) {
  await getButton(page, name).click()
  await getButton(page, 'Delete server').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
}

test('Test names the kind of server that answers', async ({ page, argus }) => {
  await getButton(page, 'Add server').click()
  await fillConnection(page, { host: argus.host, port: argus.port })

  await getButton(page, 'Test').click()

  await expect(page.getByRole('status')).toContainText('Connected to ARGUS TV')
})

test('an added server becomes the only active one', async ({ page, argus }) => {
  await addServer(page, { name: 'Attic', host: argus.host, port: argus.port })

  await expect(getButton(page, 'Attic')).toContainText('Active')
  await expect(getButton(page, 'Home server')).not.toContainText('Active')
})

test('a changed address shows the other server', async ({ app, page, server, argus }) => {
  await server.addRecording({ title: 'Home Movie' })
  await app.pressBack()
  await getButton(page, 'Home Movie').waitFor()
  await getButton(page, 'Settings').click()
  await getButton(page, 'Home server').click()

  await fillConnection(page, { port: argus.port })
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Home server')).toContainText('ARGUS TV')
  await app.pressBack()

  await expect(getButton(page, 'Sort: Newest')).toBeVisible()
  await expect(getButton(page, 'Home Movie')).toBeHidden()
})

test('a new server that does not answer is not saved', async ({ app, page }) => {
  await addServer(page, { name: 'Attic', host: '127.0.0.1', port: await findClosedPort() })
  await expect(page.getByRole('alert')).toContainText('Server not reachable')

  await app.restart()

  await expect(getButton(page, 'Home server')).toBeVisible()
  await expect(getButton(page, 'Attic')).toBeHidden()
})

test('a server can be renamed while it is unreachable', async ({ page, server }) => {
  server.faults.droppedConnection = true
  await getButton(page, 'Home server').click()

  await fillConnection(page, { name: 'Basement' })
  await getButton(page, 'Save').click()

  await expect(getButton(page, 'Basement')).toContainText('Active')
})

test('the streaming option survives a restart', async ({ app, page }) => {
  const streamingSwitch = page.getByRole('switch', { name: 'Stream from the server' })
  await getButton(page, 'Home server').click()
  await streamingSwitch.click()
  await getButton(page, 'Save').click()
  await expect(page.getByText('Saved Home server')).toBeVisible()

  await app.restart()
  await getButton(page, 'Home server').click()

  await expect(streamingSwitch).toBeChecked()
})

test('deleting the active server activates another', async ({ page, argus }) => {
  await addServer(page, { name: 'Attic', host: argus.host, port: argus.port })

  await deleteServer(page, 'Attic')

  await expect(getButton(page, 'Home server')).toContainText('Active')
})

test('deleting the last server returns to Onboarding', async ({ page }) => {
  await deleteServer(page, 'Home server')

  await expect(page.getByRole('heading', { name: 'You need' })).toBeVisible()
})

test('"Keep editing" keeps the typed text', async ({ page }) => {
  await getButton(page, 'Add server').click()
  await fillConnection(page, { name: 'Attic' })

  await getButton(page, 'Go back').click()
  await getButton(page, 'Keep editing').click()

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Attic')
})

test('"Discard" leaves the saved server unchanged', async ({ page }) => {
  await getButton(page, 'Home server').click()
  await fillConnection(page, { name: 'Attic' })

  await getButton(page, 'Go back').click()
  await getButton(page, 'Discard').click()

  await expect(getButton(page, 'Home server')).toBeVisible()
})
