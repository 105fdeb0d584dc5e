import { paths } from '#app/navigation/paths.js'
import { getButton, getRow, pressButton } from '#test/fixtures/locators.js'
import { addSeries, addSimultaneousPrograms, dragRowLeft } from '#test/fixtures/schedules.js'
import { expect, test } from '#test/fixtures/test.js'

test.use({ tunerCount: 1 })

async function getStatusesByTitle (server) {
  const airings = await server.client.listUpcomingRecordings()
  return Object.fromEntries(airings.map(({ title, status }) => [title, status]))
}

async function saveNewSchedule (page, { title, priority }) {
  await pressButton(page, 'New schedule')
  await page.getByRole('textbox', { name: 'Name' }).fill(title)
  await page.getByRole('textbox', { name: 'Title' }).fill(title)
  await page.getByRole('radio', { name: priority }).click()
  await pressButton(page, 'Save')
}

test('acceptance 11: offline, the saved list shows and + is off', async ({ page, app, server }) => {
  await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedules })
  await page.getByText('Chess Open').waitFor()

  server.faults.droppedConnection = true
  await app.restart()
  await app.openTab('Schedules')

  await expect(page.getByRole('main').getByText('Showing saved data')).toBeVisible()
  await expect(page.getByText('Chess Open')).toBeVisible()
  await expect(getButton(page, 'New schedule')).toBeDisabled()
  await expect(page.getByRole('switch', { name: 'Chess Open active' })).toBeDisabled()
})

test('the toggle pauses a schedule', async ({ page, app, server }) => {
  await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedules })

  await page.getByRole('switch', { name: 'Chess Open active' }).click()

  await expect(page.getByText('Paused')).toBeVisible()
  await expect.poll(server.client.listSchedules).toMatchObject([{ isActive: false }])
})

test('a swipe deletes a schedule after confirmation', async ({ page, app, server }) => {
  await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedules })

  await dragRowLeft(page, getRow(page, 'Chess Open'))
  await page.mouse.up()
  await pressButton(page.getByRole('dialog'), 'Delete')

  await expect(page.getByText('No schedules yet')).toBeVisible()
  expect(await server.client.listSchedules()).toEqual([])
})

test('a row opens its schedule after a swipe was cancelled', async ({ page, app, server }) => {
  await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedules })
  const row = getRow(page, 'Chess Open')
  await dragRowLeft(page, row)
  await page.mouse.up()
  await pressButton(page, 'Cancel')
  await expect(page.getByRole('switch', { name: 'Chess Open active' })).toBeEnabled()

  await row.click()

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Chess Open')
})

test('a save without a tuner can cancel the other program', async ({ page, app, server }) => {
  await addSimultaneousPrograms(server, ['Chess Open', 'Opera Gala'])
  await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedules })

  await saveNewSchedule(page, { title: 'Opera Gala', priority: 'Normal' })
  await page.getByRole('radio', { name: 'Chess Open' }).click()
  await pressButton(page, 'Do not record')

  await expect(page.getByText('Schedule saved')).toBeVisible()
  expect(await getStatusesByTitle(server))
    .toEqual({ 'Chess Open': 'cancelled', 'Opera Gala': 'scheduled' })
})

test('a save that takes a tuner names the displaced program', async ({ page, app, server }) => {
  await addSimultaneousPrograms(server, ['Chess Open', 'Opera Gala'])
  await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedules })

  await saveNewSchedule(page, { title: 'Opera Gala', priority: 'High' })
  await expect(page.getByRole('radio', { name: 'Chess Open' })).toBeChecked()
  await pressButton(page, 'Later')

  await expect(getRow(page, 'Chess Open')).toContainText('No tuner free')
})

test('an unrelated save does not ask about an earlier conflict', async ({ page, app, server }) => {
  await addSimultaneousPrograms(server, ['Chess Open', 'Opera Gala'])
  await addSeries(server, 'Chess Open')
  await addSeries(server, 'Opera Gala')
  await app.open({ path: paths.schedules })

  await saveNewSchedule(page, { title: 'Not in the guide', priority: 'Normal' })

  await expect(page.getByText('Schedule saved')).toBeVisible()
})

test.describe('a conflict in Upcoming', () => {
  test.beforeEach(async ({ page, app, server }) => {
    await addSimultaneousPrograms(server, ['Chess Open', 'Opera Gala'])
    await addSeries(server, 'Chess Open')
    await addSeries(server, 'Opera Gala')
    await app.open({ path: paths.schedules })
    await page.getByRole('radio', { name: 'Upcoming' }).click()
  })

  test('names the program that holds the tuner', async ({ page }) => {
    await expect(page.getByText('Overlaps Chess Open.')).toBeVisible()
  })

  test('is resolved by cancelling that program', async ({ page }) => {
    await pressButton(page, 'Resolve')
    await page.getByRole('radio', { name: 'Chess Open' }).click()
    await pressButton(page, 'Do not record')

    await expect(getRow(page, 'Opera Gala')).toContainText('Will be recorded')
  })
})
