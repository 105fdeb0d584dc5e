import { paths } from '#app/navigation/paths.js'
import { fillConnection } from '#test/fixtures/connection-form.js'
import { expect, test } from '#test/fixtures/test.js'
import { findClosedPort } from '#test/helpers/closed-port.js'
import { pressFirstButton } from './page-actions.js'

test.use({ hasDemoData: false })

test('onboarding', async ({ app, page, server, saveScreenshot }) => {
  await app.open({ isFirstLaunch: true })
  await expect(page.getByRole('heading', { name: 'Aircheck' })).toBeVisible()
  await saveScreenshot('onboarding')

  await fillConnection(page, { host: '127.0.0.1', port: await findClosedPort() })
  await pressFirstButton(page, 'Test')
  await expect(page.getByRole('alert')).toContainText('Server not reachable')
  await saveScreenshot('onboarding-unreachable')

  await fillConnection(page, { port: server.port })
  await pressFirstButton(page, 'Test')
  await expect(page.getByRole('alert')).toContainText('password')
  await saveScreenshot('onboarding-login-required')
})

test('settings and server editor', async ({ app, page, saveScreenshot }) => {
  await app.open({ path: paths.settings })
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible()
  await saveScreenshot('settings')

  await pressFirstButton(page, 'Add server')
  await fillConnection(page, { host: 'my nas', port: '99999' })
  await pressFirstButton(page, 'Save')
  await expect(page.getByText('Enter a port from 1 to 65535')).toBeVisible()
  await saveScreenshot('server-editor-invalid')

  await pressFirstButton(page, 'Go back')
  await saveScreenshot('server-editor-discard')
  await pressFirstButton(page, 'Discard')

  await pressFirstButton(page, 'Home server')
  await pressFirstButton(page, 'Test')
  await expect(page.getByRole('status')).toContainText('Connected')
  await saveScreenshot('server-editor-tested')

  await pressFirstButton(page, 'Delete server')
  await saveScreenshot('server-editor-delete')
  await pressFirstButton(page, 'Cancel')

  await fillConnection(page, { name: 'Сервер записи в гостиной 録画サーバー' })
  await pressFirstButton(page, 'Save')
  await expect(page.getByText('Server saved')).toBeVisible()
  await saveScreenshot('settings-long-name')
})
