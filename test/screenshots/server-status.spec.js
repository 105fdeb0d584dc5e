import { paths } from '#app/navigation/paths.js'
import { expect, test } from '#test/fixtures/test.js'

const SKIPPED_ENTRIES = [
  { source: 'playlist', reason: 'Unsupported stream address', count: 1, examples: ['Локальный'] },
  { source: 'guide', reason: 'No start time', count: 12, examples: ['Night Tram', '深夜食堂'] }
]

test('server status', async ({ app, page, server, saveScreenshot }) => {
  await app.open({ path: paths.serverStatus })
  await expect(page.getByRole('heading', { name: 'Disk' })).toBeVisible()
  await saveScreenshot('server-status')

  server.faults.droppedConnection = true
  await expect(page.getByText('Showing saved data')).toBeVisible()
  await saveScreenshot('server-status-offline')

  Object.assign(server.faults, { droppedConnection: false, wrongPassword: true })
  await expect(page.getByText('Wrong username or password')).toBeVisible()
  await saveScreenshot('server-status-wrong-password')
})

test('server status with problems', async ({ app, page, server, tuner, saveScreenshot }) => {
  tuner.programs = []
  await server.services.importer.runImport()
  const status = await server.client.getStatus()
  const json = {
    ...status,
    tuners: [],
    diskUsage: { totalBytes: 2e12, freeBytes: 4.2e9 },
    guide: { ...status.guide, skipped: SKIPPED_ENTRIES }
  }
  await page.route('**/api/v1/status', (route) => route.fulfill({ json }))

  await app.open({ path: paths.serverStatus })

  await expect(page.getByText('12 guide entries')).toBeVisible()
  await saveScreenshot('server-status-problems')
})

test('server status of ARGUS TV', async ({ app, page, saveScreenshot }) => {
  await app.open({ path: paths.serverStatus, serverKinds: ['argus'] })

  await expect(page.getByRole('heading', { name: 'Tuners' })).toBeVisible()
  await saveScreenshot('server-status-argus')
})

test('server status without saved data', async ({ app, page, server, saveScreenshot }) => {
  server.faults.noAnswer = true
  await app.open({ path: paths.serverStatus })
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()
  await saveScreenshot('server-status-loading')

  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible()
  await saveScreenshot('server-status-no-connection')

  Object.assign(server.faults, { noAnswer: false, internalError: true })
  await app.restart()
  await expect(page.getByRole('heading', { name: 'Could not load' })).toBeVisible()
  await saveScreenshot('server-status-error')
})
