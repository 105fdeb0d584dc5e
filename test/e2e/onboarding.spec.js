import { AIRCHECK_LOGIN } from '#dev/logins.js'
import { fillConnection } from '#test/fixtures/connection-form.js'
import { pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'
import { findClosedPort } from '#test/helpers/closed-port.js'

test.beforeEach(({ app }) => app.open({ isFirstLaunch: true }))

async function testConnection (page, connection) {
  await fillConnection(page, connection)
  await pressButton(page, 'Test')
}

function listStoredKeys (page) {
  return page.evaluate(() => window.standIns.keyValueStorage.getAllKeys())
}

test('acceptance 1: an unreachable host gives an error and is not saved', async ({ app, page }) => {
  const port = await findClosedPort()
  const initialKeys = await listStoredKeys(page)

  await testConnection(page, { host: '127.0.0.1', port, ...AIRCHECK_LOGIN })

  await expect(page.getByRole('alert')).toContainText(`Server not reachable at 127.0.0.1:${port}`)
  await expect(page.getByRole('textbox', { name: 'Host' })).toHaveValue('127.0.0.1')
  expect(await listStoredKeys(page)).toEqual(initialKeys)
  await app.restart()
  await expect(page.getByRole('heading', { name: 'You need' })).toBeVisible()
})

test('a server that answers is saved with its login', async ({ app, page, server }) => {
  await testConnection(page, { host: server.host, port: server.port, ...AIRCHECK_LOGIN })
  await expect(page.getByRole('tab', { name: 'Recordings', selected: true })).toBeVisible()

  await app.restart()
  await app.openTab('Schedules')

  await expect(page.getByText('No schedules yet')).toBeVisible()
})

test('a pasted URL connects like the clean host and port', async ({ page, server }) => {
  await testConnection(page, { host: ` HTTP://LocalHost:${server.port}/ `, ...AIRCHECK_LOGIN })

  await expect(page.getByRole('tab', { name: 'Recordings', selected: true })).toBeVisible()
})

test('a pasted URL is split into the Host and Port fields', async ({ page }) => {
  const hostField = page.getByRole('textbox', { name: 'Host' })

  await hostField.fill(' HTTP://Nas:8000/ ')
  await hostField.blur()

  await expect(hostField).toHaveValue('nas')
  await expect(page.getByRole('textbox', { name: 'Port' })).toHaveValue('8000')
})

test('a server that needs a login says so', async ({ page, server }) => {
  await testConnection(page, { host: server.host, port: server.port })

  await expect(page.getByRole('alert')).toContainText('A username and password are required')
})

test('an edit clears the error of the previous test', async ({ page, server }) => {
  const { host, port } = server
  await testConnection(page, { host, port, username: 'someone', password: 'wrong' })
  await expect(page.getByRole('alert')).toContainText('Wrong username or password')

  await fillConnection(page, AIRCHECK_LOGIN)

  await expect(page.getByRole('alert')).toBeHidden()
})

test('an empty host is reported at its field', async ({ page }) => {
  await testConnection(page, {})

  await expect(page.getByRole('alert')).toContainText('Enter a host name or IP address')
  await expect(page.getByRole('textbox', { name: 'Host' })).toBeFocused()
})
