import { addDays, set } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { expect, test } from '#test/fixtures/test.js'

test('finds a title without its accents and opens it', async ({ page, app, server }) => {
  const start = set(addDays(new Date(), 1), { hours: 15, minutes: 0, seconds: 0 })
  await server.addPrograms([{ title: 'Zoë in Málaga', description: 'A week by the sea.', start }])
  await app.open({ path: paths.guide })
  await page.getByRole('button', { name: 'Search', exact: true }).click()

  await page.getByRole('textbox').fill('malaga')

  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible()
  await page.getByRole('button', { name: /^Zoë in Málaga North One.*15:00/ }).click()
  await expect(page.getByText('A week by the sea.')).toBeVisible()
})

test('"Record titles with" opens a prefilled editor', async ({ page, app, server }) => {
  await app.open({ path: paths.search })
  await page.getByRole('textbox').fill('zeppelin')
  await expect(page.getByText('No matching programs')).toBeVisible()

  await page.getByRole('button', { name: 'Record titles with “zeppelin”' }).click()
  await page.getByRole('button', { name: 'Save' }).click()

  await expect.poll(server.client.listSchedules)
    .toMatchObject([{ titleRule: 'zeppelin', titleMatch: 'contains', channelId: null }])
})
