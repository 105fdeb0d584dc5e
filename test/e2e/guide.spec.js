import { addMinutes, startOfHour } from 'date-fns'

import { SLOT_WIDTH } from '#app/guide/timeline.js'
import { paths } from '#app/navigation/paths.js'
import { installMiddayClock } from '#test/fixtures/clock.js'
import { scrollGuide, waitForGuide } from '#test/fixtures/guide.js'
import { pressButton } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'

/** Imports channels that each have half-hour programs from 3 hours before `now` to 6 after. */
async function importChannels ({ tuner, server }, { channelCount, now }) {
  const getSlotStart = (slotIndex) => addMinutes(startOfHour(now), (slotIndex - 6) * 30)
  tuner.channels = Array.from({ length: channelCount }, (_, index) => (
    { key: `channel-${index + 1}`, name: `Channel ${index + 1}`, groups: ['Cable'] }
  ))
  tuner.programs = tuner.channels.flatMap(({ key }) => Array.from({ length: 18 }, (_, index) => (
    { channelKey: key, title: 'Show', start: getSlotStart(index), stop: getSlotStart(index + 1) }
  )))
  await server.services.importer.runImport()
}

async function countMountedViews (page) {
  await waitForGuide(page)
  const rows = page.getByTestId('guide-row')
  return { rowCount: await rows.count(), cellCount: await rows.locator('> *').count() }
}

async function readScrollOffsets (page) {
  return {
    x: await page.getByTestId('guide-time-axis').evaluate((view) => view.scrollLeft),
    y: await page.getByTestId('guide-channel-axis').evaluate((view) => view.scrollTop)
  }
}

test('mounts no more rows and cells for 300 channels than for 30', async ({
  page, app, tuner, server
}) => {
  const now = addMinutes(startOfHour(new Date()), 10)
  await page.clock.install({ time: now })
  await importChannels({ tuner, server }, { channelCount: 30, now })
  await app.open({ path: paths.guide })
  const baseline = await countMountedViews(page)

  await importChannels({ tuner, server }, { channelCount: 300, now })
  await app.restart()
  const channelAxis = page.getByTestId('guide-channel-axis')
  await expect.poll(() => channelAxis.evaluate((view) => view.scrollHeight)).toBeGreaterThan(19_000)
  expect(await countMountedViews(page)).toEqual(baseline)

  await scrollGuide(page, { y: 20_000 })
  await expect(page.getByRole('button', { name: '300 · Channel 300' })).toBeInViewport()
  const countsAtEnd = await countMountedViews(page)
  expect(countsAtEnd.rowCount).toBeLessThanOrEqual(baseline.rowCount)
  expect(countsAtEnd.cellCount).toBeLessThanOrEqual(baseline.cellCount)
})

test('keeps its day and scroll position behind another tab', async ({ page, app }) => {
  await installMiddayClock(page)
  await app.open({ path: paths.guide })
  await page.getByRole('radio', { name: 'Tomorrow' }).click()
  await scrollGuide(page, { x: 50, y: 100 })
  await waitForGuide(page)
  const offsets = await readScrollOffsets(page)

  await app.openTab('Recordings')
  await app.openTab('Guide')

  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toBeChecked()
  expect(await readScrollOffsets(page)).toEqual({ x: offsets.x, y: 100 })
})

test('shows the title of a program that began hours ago', async ({ page, app, server }) => {
  const now = new Date()
  await server.addPrograms([
    { title: 'Chess Marathon', start: addMinutes(now, -300), stop: addMinutes(now, 300) }
  ])

  await app.open({ path: paths.guide })

  await expect(page.getByText('Chess Marathon')).toBeInViewport({ ratio: 1 })
})

test('Now brings the now line back into view', async ({ page, app }) => {
  await installMiddayClock(page)
  await app.open({ path: paths.guide })
  await page.getByRole('radio').last().click()
  await expect(page.getByTestId('guide-now-line')).not.toBeInViewport()

  await pressButton(page, 'Now')

  await expect(page.getByTestId('guide-now-line')).toBeInViewport()
})

test('lists only the channels of the selected group', async ({ page, app }) => {
  await app.open({ path: paths.guide })

  await page.getByRole('button', { name: 'Channel group' }).click()
  await page.getByRole('menuitem', { name: 'News' }).click()

  await expect(page.getByRole('button', { name: /^\d+ · / })).toHaveText([/5$/, /13$/])
})

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' })

  const getRulerLabel = (page, text) => page.getByTestId('guide-ruler').getByText(text)

  const CLOCK_CHANGES = [
    { hourCount: 23, time: '2027-03-28T01:40+01:00', expectedLabels: '01:30 03:00 03:30' },
    { hourCount: 25, time: '2027-10-31T01:40+02:00', expectedLabels: '02:00 02:30 02:00 02:30' }
  ]
  for (const { hourCount, time, expectedLabels } of CLOCK_CHANGES) {
    test(`draws a day of ${hourCount} hours`, async ({ page, app }) => {
      await page.clock.install({ time })
      await app.open({ path: paths.guide })
      await expect.poll(async () => (await getRulerLabel(page, ':').allTextContents()).join(' '))
        .toContain(expectedLabels)
      const todayOffsets = await readScrollOffsets(page)

      await page.getByRole('radio', { name: 'Tomorrow' }).click()

      const tomorrowOffsets = await readScrollOffsets(page)
      expect(tomorrowOffsets.x - todayOffsets.x).toBe(hourCount * 2 * SLOT_WIDTH)
    })
  }

  test('keeps the same time in view at midnight', async ({ page, app }) => {
    await page.clock.install({ time: '2027-01-08T23:50+01:00' })
    await app.open({ path: paths.guide })
    await pressButton(page, 'Tonight')
    await page.getByRole('radio', { name: 'Tomorrow' }).click()

    await page.clock.fastForward('15:00')

    await expect(page.getByRole('radio', { checked: true })).toHaveText('Today9')
    await expect(getRulerLabel(page, '20:00')).toBeInViewport()
  })
})
