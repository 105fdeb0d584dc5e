import { addMinutes } from 'date-fns'

import { getButton, getRow, pressButton, waitForText } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

test('Active now shows a new recording after 30 s', async ({ page, app, server }) => {
  await page.clock.install()
  const firstResponse = page.waitForResponse('**/api/v1/active-recordings')
  await app.open()
  await firstResponse
  await waitForText(page, 'No recordings yet')
  await server.startRecording({ title: 'Cup Night' })

  await page.clock.fastForward(30_000)

  await expect(getRow(page, 'Cup Night')).toBeVisible()
})

test.describe('an active recording', () => {
  let recording

  test.beforeEach(async ({ page, app, server }) => {
    recording = await server.startRecording({ title: 'Cup Night' })
    await app.open()
    await getRow(page, 'Cup Night').click()
  })

  test('plays from the URL that follows its file', async ({ page, app }) => {
    await pressButton(page, 'Play on phone')

    await expect.poll(app.listIntents).toMatchObject([{ url: recording.httpUrl, positionSec: 0 }])
  })

  test('can be extended by 30 minutes', async ({ page, server }) => {
    await pressButton(page, 'Extend')
    await page.getByRole('menuitem', { name: '30 minutes' }).click()

    await expect.poll(server.client.listActiveRecordings)
      .toMatchObject([{ stop: addMinutes(recording.stop, 30).toISOString() }])
  })

  test('moves to the list when it is stopped', async ({ page, app }) => {
    await pressButton(page, 'Stop recording')
    await pressButton(page.getByRole('dialog'), 'Stop')
    await getButton(page, 'Delete').waitFor()

    await app.pressBack()

    await expect(getRow(page, 'Cup Night')).toContainText('Partial')
  })
})
