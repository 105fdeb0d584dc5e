import { existsSync } from 'node:fs'
import path from 'node:path'

import { paths } from '#app/navigation/paths.js'
import { getRow, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

async function confirmDeletion (page, { alsoDeleteFile }) {
  await pressButton(page, 'Delete')
  if (alsoDeleteFile) await page.getByRole('switch', { name: 'Also delete file' }).click()
  await pressButton(page.getByRole('dialog'), 'Delete')
}

test('acceptance 2: a server without recordings shows the empty text', async ({ page, app }) => {
  await app.open()

  await expect(page.getByText('No recordings yet')).toBeVisible()
})

test.describe('deleting a recording', () => {
  let filePath

  test.beforeEach(async ({ page, app, server }) => {
    await server.addRecording({ title: 'Night Tram', relativePath: 'a.ts' })
    filePath = path.join(server.services.config.recordingsDirectory, 'a.ts')
    await app.open()
    await getRow(page, 'Night Tram').click()
  })

  test('acceptance 12: with its file, it is absent after a refresh', async ({
    page, app, server
  }) => {
    await confirmDeletion(page, { alsoDeleteFile: true })
    await expect(page.getByRole('heading', { name: 'No recordings yet' })).toBeVisible()

    await Promise.all([page.waitForResponse('**/api/v1/recordings'), app.restart()])

    await expect(page.getByText('No recordings yet')).toBeVisible()
    expect(await server.client.listRecordings()).toEqual([])
    expect(existsSync(filePath)).toBe(false)
  })

  test('keeps the file by default', async ({ page }) => {
    await confirmDeletion(page, { alsoDeleteFile: false })

    await expect(page.getByRole('heading', { name: 'No recordings yet' })).toBeVisible()
    expect(existsSync(filePath)).toBe(true)
  })

  test('removes it from the list when the server no longer has it', async ({ page, server }) => {
    server.faults.recordingNotFound = true

    await confirmDeletion(page, { alsoDeleteFile: false })

    await expect(page.getByRole('heading', { name: 'No recordings yet' })).toBeVisible()
  })
})

test.describe('with several recordings', () => {
  test.beforeEach(async ({ app, server }) => {
    await server.addRecording({ title: 'Deep Forest', episodeTitle: 'Owls', channelKey: 'terra' })
    await server.addRecording({ title: 'Deep Forest', episodeTitle: 'Thaw', channelKey: 'terra' })
    await server.addRecording({ title: 'Night Tram', start: new Date() })
    await app.open()
  })

  test('a group expands to its episodes', async ({ page }) => {
    await getRow(page, 'Deep Forest').click()

    await expect(getRow(page, /Owls|Thaw/)).toHaveCount(2)
  })

  test('the channel filter hides other channels', async ({ page }) => {
    await pressButton(page, 'Channel: All channels')
    await page.getByRole('menuitem', { name: 'Terra' }).click()

    await expect(getRow(page, /Deep Forest|Night Tram/)).toHaveText([/Deep Forest/])
  })

  test('the text filter finds an episode title', async ({ page }) => {
    await pressButton(page, 'Filter recordings')
    await page.getByRole('textbox', { name: 'Filter by title' }).fill('owl')

    await expect(getRow(page, /Deep Forest|Night Tram/)).toHaveText([/Deep Forest/])
  })

  test('sorting by title puts an older group first', async ({ page }) => {
    await pressButton(page, 'Sort: Newest')
    await page.getByRole('menuitem', { name: 'Title' }).click()

    const getTop = async (title) => (await getRow(page, title).boundingBox()).y
    await expect.poll(async () => await getTop('Night Tram') - await getTop('Deep Forest'))
      .toBeGreaterThan(0)
  })

  test('marking an episode watched updates its group', async ({ page, app }) => {
    await getRow(page, 'Deep Forest').click()
    await getRow(page, 'Owls').click()

    await pressButton(page, 'Mark watched')
    await app.pressBack()

    await expect(getRow(page, 'Deep Forest')).toContainText('1 unwatched')
  })
})

test('a link to a deleted recording says so', async ({ page, app }) => {
  await app.open({ path: paths.recording('unknown-id') })

  await expect(page.getByText('This recording is no longer on the server.')).toBeVisible()
})
