import { paths } from '#app/navigation/paths.js'
import { addSeries, dragRowLeft, enterWindowTime } from '#test/fixtures/schedules.js'
import { test } from '#test/fixtures/test.js'

const LONG_NAME = 'An Extraordinarily Long Journey Along the Forgotten Railways of the Far North'

test('schedules and upcoming airings', async ({ page, app, server, saveScreenshot }) => {
  await addSeries(server, LONG_NAME)
  await addSeries(server, 'Вечерние новости')
  await app.open({ path: paths.schedules })
  await page.getByText('No tuner free').waitFor()
  await saveScreenshot('schedules-list')

  await dragRowLeft(page, page.getByRole('button', { name: 'High Country' }))
  await saveScreenshot('schedules-swipe')
  await page.mouse.up()
  await page.getByText('Delete schedule?').waitFor()
  await saveScreenshot('schedules-delete')
  await page.getByRole('button', { name: 'Cancel' }).click()

  await page.getByRole('radio', { name: 'Upcoming' }).click()
  await page.getByText('Will be recorded').first().waitFor()
  await saveScreenshot('schedules-upcoming')
  await page.getByRole('button', { name: 'Resolve' }).click()
  await saveScreenshot('schedules-conflict')

  server.faults.droppedConnection = true
  await app.restart()
  await app.openTab('Schedules')
  await page.getByRole('main').getByText('Showing saved data').waitFor()
  await saveScreenshot('schedules-offline')
  await page.getByRole('button', { name: 'Harbour Street' }).click()
  await saveScreenshot('schedule-editor-offline')
})

test('stored schedule', async ({ page, app, server, saveScreenshot }) => {
  const schedules = await server.client.listSchedules()
  const schedule = schedules.find(({ name }) => name === 'Harbour Street')
  await app.open({ path: paths.schedules })
  await page.getByRole('button', { name: 'Night Tram' }).click()
  await page.getByText(/^Matches/).waitFor()
  await saveScreenshot('schedule-editor-once')
  await page.getByRole('button', { name: 'Matches' }).click()
  await page.getByText(/^Overlaps/).waitFor()
  await saveScreenshot('schedule-editor-preview-conflict')
  await page.getByRole('button', { name: 'Close' }).click()
  await app.pressBack()

  await page.getByRole('button', { name: 'Harbour Street' }).click()
  await page.getByRole('button', { name: 'Matches' }).click()
  await page.getByText('Will be recorded').first().waitFor()
  await saveScreenshot('schedule-editor-preview')
  await page.getByRole('button', { name: 'Close' }).click()

  await page.getByRole('radio', { name: 'Latest' }).click()
  await page.getByRole('textbox', { name: 'Keep the latest' }).fill('1')
  await server.client.updateSchedule({ schedule, changes: { postMin: 10 } })
  await page.getByRole('button', { name: 'Delete schedule' }).scrollIntoViewIfNeeded()
  await saveScreenshot('schedule-editor-options')
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByText('Delete recordings?').waitFor()
  await saveScreenshot('schedule-editor-keep-question')
  await page.getByRole('button', { name: 'Save and delete' }).click()
  await page.getByText('Your edits are kept').waitFor()
  await saveScreenshot('schedule-editor-changed-elsewhere')

  await server.client.deleteSchedule({ scheduleId: schedule.id })
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByText('Deleted on another device').waitFor()
  await saveScreenshot('schedule-editor-deleted-elsewhere')
})

test.describe('without demo data', () => {
  test.use({ hasDemoData: false })

  test('new schedule', async ({ page, app, server, saveScreenshot }) => {
    await app.open({ path: paths.newSchedule })
    await page.getByText('No preview yet').waitFor()
    await saveScreenshot('schedule-editor-new')

    await page.getByRole('textbox', { name: 'Name' }).fill('Late football')
    await page.getByRole('textbox', { name: 'Title' }).fill('Cup')
    await enterWindowTime(page, { label: 'From', time: '18:00' })
    await enterWindowTime(page, { label: 'Until', time: '01:30' })
    await page.getByRole('button', { name: 'From:' }).click()
    await saveScreenshot('schedule-editor-clock')
    await page.getByRole('button', { name: 'Close' }).click()

    await page.getByRole('textbox', { name: 'Start early' }).fill('90')
    await page.getByRole('button', { name: 'Save' }).click()
    await page.getByRole('alert').scrollIntoViewIfNeeded()
    await saveScreenshot('schedule-editor-field-error')

    server.faults.internalError = true
    await page.getByRole('textbox', { name: 'Start early' }).fill('9')
    await page.getByText('No preview').waitFor()
    await page.getByRole('button', { name: 'Save' }).click()
    await page.getByRole('alert').waitFor()
    await saveScreenshot('schedule-editor-server-error')
  })

  test('read-only values on a 12-hour clock', async ({ page, app, saveScreenshot }) => {
    const standIns = { clock: { is24Hour: false } }
    await app.open({ path: paths.schedules, serverKinds: ['argus'], standIns })
    await page.getByRole('button', { name: 'Weekend racing' }).click()
    await enterWindowTime(page, { label: 'Until', time: '12:30 AM' })
    await saveScreenshot('schedule-editor-read-only')

    await page.getByRole('button', { name: 'From:' }).click()
    await saveScreenshot('schedule-editor-clock-12-hour')
    await page.getByRole('button', { name: 'Type the time' }).click()
    await page.getByRole('textbox', { name: 'Time' }).fill('8:15')
    await page.getByRole('button', { name: 'Set', exact: true }).click()
    await saveScreenshot('schedule-editor-typed-time')
    await page.getByRole('button', { name: 'Close' }).click()

    await page.getByRole('button', { name: 'Delete schedule' }).scrollIntoViewIfNeeded()
    await saveScreenshot('schedule-editor-server-rules')
  })

  test('list states', async ({ page, app, server, saveScreenshot }) => {
    server.faults.noAnswer = true
    await app.open({ path: paths.schedules })
    await page.getByRole('progressbar').waitFor()
    await saveScreenshot('schedules-loading')

    Object.assign(server.faults, { noAnswer: false, droppedConnection: true })
    await app.restart()
    await page.getByRole('heading', { name: 'No connection' }).waitFor()
    await saveScreenshot('schedules-offline-without-data')

    Object.assign(server.faults, { droppedConnection: false, internalError: true })
    await app.restart()
    await page.getByRole('heading', { name: 'Could not load' }).waitFor()
    await saveScreenshot('schedules-error')

    server.faults.internalError = false
    await app.restart()
    await page.getByText('No schedules yet').waitFor()
    await saveScreenshot('schedules-empty')
    await page.getByRole('radio', { name: 'Upcoming' }).click()
    await page.getByText('Nothing upcoming').waitFor()
    await saveScreenshot('schedules-upcoming-empty')
  })

  test('deleted schedule', async ({ page, app, saveScreenshot }) => {
    await app.open({ path: paths.schedule('deleted') })
    await page.getByText('Schedule not found').waitFor()
    await saveScreenshot('schedule-editor-not-found')
  })
})
