import { subDays } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { getButton, getRow, pressButton } from '#test/fixtures/locators.js'
import { addSeries, addSimultaneousPrograms, enterWindowTime } from '#test/fixtures/schedules.js'
import { expect, test } from '#test/fixtures/test.js'

async function fillFields (page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).fill(value)
  }
}

test('acceptance 7: preMin 90 gives an inline error and no request', async ({ page, app }) => {
  const savedBodies = []
  page.on('request', (request) => {
    const isSave = request.method() === 'POST' && request.url().endsWith('/schedules')
    if (isSave) savedBodies.push(request.postData())
  })
  await app.open({ path: paths.newSchedule })

  await fillFields(page, { Name: 'Late football', Title: 'Cup', 'Start early': '90' })
  await pressButton(page, 'Save')

  await expect(page.getByRole('alert')).toContainText('Enter 0 to 60 minutes')
  expect(savedBodies).toEqual([])
})

test('every field reaches the server', async ({ page, app, server }) => {
  await app.open({ path: paths.newSchedule })

  await fillFields(page, { Name: 'Late chess', Title: 'Chess' })
  await fillFields(page, { 'Start early': '0', 'End late': '15' })
  await page.getByRole('button', { name: 'Channel:' }).click()
  await page.getByRole('menuitem', { name: 'Arena' }).click()
  for (const name of ['Monday', 'Sunday']) await page.getByRole('checkbox', { name }).click()
  await enterWindowTime(page, { label: 'From', time: '22:00' })
  await enterWindowTime(page, { label: 'Until', time: '01:30' })
  for (const name of ['Exact', 'Latest', 'High']) await page.getByRole('radio', { name }).click()
  await fillFields(page, { 'Keep the latest': '3' })
  for (const name of ['Skip repeats', 'Active']) await page.getByRole('switch', { name }).click()
  await pressButton(page, 'Save')

  await expect(page.getByText('Schedule saved')).toBeVisible()
  expect(await server.client.listSchedules()).toMatchObject([{
    name: 'Late chess',
    type: 'custom',
    titleRule: 'Chess',
    titleMatch: 'exact',
    channelId: await server.getChannelId('arena'),
    days: [2, 3, 4, 5, 6],
    windowStart: '22:00',
    windowEnd: '01:30',
    preMin: 0,
    postMin: 15,
    keepPolicy: 'lastN',
    keepValue: 3,
    priority: 'high',
    skipDuplicates: false,
    isActive: false
  }])
})

test('a window that crosses midnight shows "+1 day"', async ({ page, app }) => {
  await app.open({ path: paths.newSchedule })

  await enterWindowTime(page, { label: 'From', time: '23:30' })

  await expect(page.getByText('+1 day')).toBeVisible()
})

test('the clock face sets a start time and a window of an hour', async ({ page, app }) => {
  await app.open({ path: paths.newSchedule })
  await page.getByRole('button', { name: 'From:' }).click()

  // The numbers take no pointer events; the face below them reads the position.
  for (const number of ['21', '15']) {
    await page.getByRole('dialog').getByText(number, { exact: true }).last().click({ force: true })
  }
  await pressButton(page, 'Set')

  await expect(page.getByRole('button', { name: 'From: 21:15' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Until: 22:15' })).toBeVisible()
})

test('a 12-hour clock face tells noon from midnight', async ({ page, app }) => {
  await app.open({ path: paths.newSchedule, standIns: { clock: { is24Hour: false } } })
  const sheet = page.getByRole('dialog')

  for (const [hour, period] of [['12', 'PM'], ['12', 'AM'], ['9', 'AM'], ['3', 'PM']]) {
    await page.getByRole('button', { name: 'From:' }).click()
    await getButton(sheet, 'Set').click({ trial: true })
    await sheet.getByText(period, { exact: true }).click({ force: true })
    await sheet.getByText(hour, { exact: true }).click({ force: true })
    await pressButton(sheet, 'Set')

    await expect(page.getByRole('button', { name: 'From:' })).toHaveText(`${hour}:00 ${period}`)
  }
})

test('the preview follows the title as it is typed', async ({ page, app, server }) => {
  await addSimultaneousPrograms(server, ['Chess Open', 'Chess Club'])
  await app.open({ path: paths.newSchedule })

  await fillFields(page, { Title: 'chess' })
  await expect(page.getByText('Matches 2 programs')).toBeVisible()
  await fillFields(page, { Title: 'chess club' })
  await page.getByRole('button', { name: 'Matches 1 program' }).click()

  await expect(page.getByRole('dialog').getByText('Chess Club')).toBeVisible()
})

test('an error at the days scrolls into view', async ({ page, app, server }) => {
  const schedule = await addSeries(server, 'Chess Open', { type: 'custom', days: [1] })
  await app.open({ path: paths.schedule(schedule.id) })
  await page.getByRole('checkbox', { name: 'Monday' }).click()
  await getButton(page, 'Delete schedule').scrollIntoViewIfNeeded()

  await pressButton(page, 'Save')

  await expect(page.getByText('Choose at least one day')).toBeInViewport()
})

test('a field error from the server appears at its field', async ({ page, app, server }) => {
  server.faults.scheduleFieldError = true
  await app.open({ path: paths.newSchedule })

  await fillFields(page, { Name: 'Late football', Title: 'Cup' })
  await pressButton(page, 'Save')

  await expect(page.getByRole('alert')).toContainText('This name is already in use')
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused()
})

test('an edit on another device is reported, and both survive', async ({ page, app, server }) => {
  const schedule = await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedule(schedule.id) })
  await fillFields(page, { Name: 'Renamed here' })
  await server.client.updateSchedule({ schedule, changes: { postMin: 30 } })

  await pressButton(page, 'Save')
  await expect(page.getByText('Your edits are kept')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'End late' })).toHaveValue('30')
  await pressButton(page, 'Save')

  await expect(page.getByText('Schedule saved')).toBeVisible()
  expect(await server.client.listSchedules()).toMatchObject([{ name: 'Renamed here', postMin: 30 }])
})

test('edits survive a deletion on another device', async ({ page, app, server }) => {
  const schedule = await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedule(schedule.id) })
  await fillFields(page, { Name: 'Renamed here' })
  await server.client.deleteSchedule({ scheduleId: schedule.id })

  await pressButton(page, 'Save')
  await expect(page.getByText('Deleted on another device')).toBeVisible()
  await pressButton(page, 'Save')

  await expect(page.getByText('Schedule saved')).toBeVisible()
  expect(await server.client.listSchedules())
    .toMatchObject([{ name: 'Renamed here', titleRule: 'Chess Open' }])
})

test('a keep policy deletes recordings only after a question', async ({ page, app, server }) => {
  const schedule = await addSeries(server, 'Chess Open')
  await server.addRecording({ scheduleId: schedule.id, start: subDays(new Date(), 40) })
  await app.open({ path: paths.schedule(schedule.id) })
  await page.getByRole('radio', { name: 'Days' }).click()

  await pressButton(page, 'Save')
  await expect(page.getByRole('dialog')).toContainText('deletes 1 recording')
  await pressButton(page, 'Cancel')
  expect(await server.client.listRecordings()).toHaveLength(1)

  await pressButton(page, 'Save')
  await pressButton(page, 'Save and delete')
  await expect(page.getByText('Schedule saved')).toBeVisible()
  expect(await server.client.listRecordings()).toEqual([])
})

test('deleting an edited schedule returns to the list', async ({ page, app, server }) => {
  await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedules })
  await getRow(page, 'Chess Open').click()
  await fillFields(page, { Name: 'Unsaved' })

  await pressButton(page, 'Delete schedule')
  await pressButton(page.getByRole('dialog'), 'Delete')

  await expect(page.getByRole('heading', { name: 'No schedules yet' })).toBeVisible()
})
