import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { addMinutes, addSeconds } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { getButton, getRow, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

const getText = (page, text) => page.getByRole('main').getByText(text, { exact: true })

async function addProgram (server, fields) {
  const start = addMinutes(new Date(), 20)
  const [program] = await server.addPrograms([{ title: 'Glass Valley', start, ...fields }])
  return program
}

async function listStreamTypes (url) {
  const { stdout } = await promisify(execFile)('ffprobe', ['-show_streams', '-of', 'json', url])
  return JSON.parse(stdout).streams.map((stream) => stream.codec_type)
}

test('acceptance 8: a new series has a dot in Guide and a row in Schedules', async ({
  page, app, server
}) => {
  await addProgram(server)
  await app.open({ path: paths.guide })
  const programButton = page.getByRole('button', { name: /^Glass Valley/ })
  await programButton.click()

  await pressButton(page, 'Record series')
  await expect(getText(page, 'Will be recorded')).toBeVisible()

  await pressButton(page, 'Go back')
  await expect(programButton.getByRole('img', { name: 'Scheduled' })).toBeVisible()
  await app.openTab('Schedules')
  await expect(getRow(page, /^Glass Valley Series/)).toBeVisible()
})

test('a series created in the app yields playable files', async ({ page, app, server }) => {
  const { id } = await addProgram(server)
  await app.open({ path: paths.program(id) })
  await pressButton(page, 'Record series')
  await getRow(page, 'Will be recorded').click()
  await page.getByRole('textbox', { name: 'End late' }).fill('0')
  await pressButton(page, 'Save')
  await expect.poll(server.client.listSchedules).toMatchObject([{ postMin: 0 }])

  const [start, middle, stop] = [0, 15, 20].map((delaySec) => addSeconds(new Date(), delaySec))
  await server.addPrograms([
    { title: 'Glass Valley', episodeTitle: 'Sand', start, stop: middle },
    { title: 'Glass Valley', episodeTitle: 'Fire', start: middle, stop }
  ])

  await expect.poll(server.client.listRecordings, { timeout: 60_000 }).toHaveLength(2)
  for (const { httpUrl } of await server.client.listRecordings()) {
    expect(await listStreamTypes(httpUrl)).toEqual(['video', 'audio'])
  }
})

test('a cancelled episode can be restored', async ({ page, app, server }) => {
  const { id } = await addProgram(server)
  await app.open({ path: paths.program(id) })
  await pressButton(page, 'Record series')

  await pressButton(page, 'Cancel this episode')
  await expect.poll(server.client.listUpcomingRecordings).toMatchObject([{ status: 'cancelled' }])
  await pressButton(page, 'Restore this episode')

  await expect(getText(page, 'Will be recorded')).toBeVisible()
})

test('Custom… opens the editor with the program filled in', async ({ page, app, server }) => {
  const { id, channelId } = await addProgram(server)
  await app.open({ path: paths.program(id) })

  await pressButton(page, 'Custom…')
  await pressButton(page, 'Save')

  await expect.poll(server.client.listSchedules)
    .toMatchObject([{ type: 'custom', titleRule: 'Glass Valley', channelId }])
})

test('opens offline from the saved guide, with recording off', async ({ page, app, server }) => {
  await addProgram(server)
  await app.open({ path: paths.guide })
  await getRow(page, 'Glass Valley').waitFor()
  server.faults.droppedConnection = true
  await app.restart()

  await getRow(page, 'Glass Valley').click()

  await expect(page.getByRole('heading', { name: 'Glass Valley' })).toBeVisible()
  await expect(getButton(page, 'Record once')).toBeDisabled()
})

test.describe('when Record once needs the only tuner', () => {
  test.use({ tunerCount: 1 })

  async function cancelAiring (page, title) {
    await page.getByRole('dialog').getByRole('radio', { name: title }).click()
    await pressButton(page, 'Do not record')
  }

  test.beforeEach(async ({ page, app, server }) => {
    const otherProgram = await addProgram(server, { title: 'Regatta', channelKey: 'arena' })
    await server.client.createSchedule({
      schedule: { name: 'Regatta', type: 'once', programId: otherProgram.id, priority: 'high' }
    })
    const { id } = await addProgram(server)
    await app.open({ path: paths.program(id) })
    await pressButton(page, 'Record once')
  })

  test('cancelling the other program records this one', async ({ page }) => {
    await cancelAiring(page, 'Regatta')

    await expect(getText(page, 'Will be recorded')).toBeVisible()
  })

  test('a postponed conflict can be resolved from the page', async ({ page }) => {
    await pressButton(page, 'Later')
    await expect(getText(page, 'Overlaps Regatta.')).toBeVisible()

    await pressButton(page, 'Resolve conflict')
    await cancelAiring(page, 'Regatta')

    await expect(getText(page, 'Will be recorded')).toBeVisible()
  })
})
