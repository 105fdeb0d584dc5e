import { addDays, set } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { installMiddayClock } from '#test/fixtures/clock.js'
import { getRow, pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

test.describe('a search without the accents of a title', () => {
  test.beforeEach(async ({ page, app, server }) => {
    const now = await installMiddayClock(page)
    const start = set(addDays(now, 1), { hours: 15, minutes: 0 })
    await server.addPrograms([{ title: 'Zoë in Málaga', description: 'A week away.', start }])
    await app.open({ path: paths.guide })
    await pressButton(page, 'Search')
    await page.getByRole('textbox').fill('malaga')
  })

  test('lists the program with its day, channel and time', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible()
    await expect(getRow(page, /^Zoë in Málaga North One.*15:00/)).toBeVisible()
  })

  test('leads to Program Detail', async ({ page }) => {
    await getRow(page, 'Zoë in Málaga').click()

    await expect(page.getByText('A week away.')).toBeVisible()
  })
})

test('"Record titles with" opens a prefilled editor', async ({ page, app, server }) => {
  await app.open({ path: paths.search })
  await page.getByRole('textbox').fill('zeppelin')
  await expect(page.getByText('No matching programs')).toBeVisible()

  await page.getByRole('button', { name: 'Record titles with “zeppelin”' }).click()
  await pressButton(page, 'Save')

  await expect.poll(server.client.listSchedules)
    .toMatchObject([{ titleRule: 'zeppelin', titleMatch: 'contains', channelId: null }])
})
