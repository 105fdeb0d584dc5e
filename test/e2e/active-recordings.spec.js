import { addMinutes } from 'date-fns'

import { expect, test } from '#test/fixtures/test.js'
import { waitUntil } from '#test/helpers/wait-until.js'

/** Starts a real recording and resolves with it once its file has data. */
async function startRecording ({ addPrograms, client }) {
  const [program] = await addPrograms([{ title: 'Cup Night', start: new Date() }])
  await client.createSchedule({ schedule: { name: 'Cup', type: 'once', programId: program.id } })
  const { recordingId } = await waitUntil(async () => (await client.listActiveRecordings())[0])
  await waitUntil(async () => (await client.getRecording({ recordingId })).fileSizeBytes > 0)
  return client.getRecording({ recordingId })
}

test('Active now shows a new recording after 30 s', async ({ page, app, server }) => {
  await page.clock.install()
  const firstResponse = page.waitForResponse('**/api/v1/active-recordings')
  await app.open()
  await firstResponse
  await startRecording(server)

  await page.clock.fastForward(30_000)

  await expect(page.getByRole('button', { name: 'Cup Night' })).toBeVisible()
})

test.describe('an active recording', () => {
  let recording

  test.beforeEach(async ({ page, app, server }) => {
    recording = await startRecording(server)
    await app.open()
    await page.getByRole('button', { name: 'Cup Night' }).click()
  })

  test('plays from the URL that follows its file', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Play on phone' }).click()

    await expect.poll(app.listIntents).toMatchObject([{ url: recording.httpUrl, positionSec: 0 }])
  })

  test('can be extended by 30 minutes', async ({ page, server }) => {
    await page.getByRole('button', { name: 'Extend' }).click()
    await page.getByRole('menuitem', { name: '30 minutes' }).click()

    await expect.poll(server.client.listActiveRecordings)
      .toMatchObject([{ stop: addMinutes(recording.stop, 30).toISOString() }])
  })

  test('moves to the list when it is stopped', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Stop recording' }).click()
    await page.getByRole('dialog').getByRole('button', { name: 'Stop' }).click()
    await page.getByRole('button', { name: 'Delete' }).waitFor()

    await app.pressBack()

    await expect(page.getByRole('button', { name: 'Cup Night' })).toContainText('Partial')
  })
})
