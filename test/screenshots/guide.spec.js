import { paths } from '#app/navigation/paths.js'
import { scrollGuide, waitForGuide } from '#test/fixtures/guide.js'
import { pressButton } from '#test/fixtures/locators.js'
import { test } from '#test/fixtures/test.js'
import { rotateViewport } from './page-actions.js'

const selectDay = (page, dayIndex) => page.getByRole('radio').nth(dayIndex).click()

test('grid', async ({ page, app, server, saveScreenshot }) => {
  await app.open({ path: paths.guide })
  await page.getByRole('button', { name: /^Cup Night.*Scheduled/ }).waitFor()
  await saveScreenshot('guide-now')

  await scrollGuide(page, { x: 100, y: 1000 })
  await saveScreenshot('guide-gaps')

  await scrollGuide(page, { y: -1000 })
  await pressButton(page, 'Tonight')
  await selectDay(page, 1)
  await scrollGuide(page, { x: 120 })
  await waitForGuide(page)
  await saveScreenshot('guide-conflict')

  await scrollGuide(page, { x: 720 })
  await waitForGuide(page)
  await saveScreenshot('guide-midnight')

  await pressButton(page, 'Now')
  await pressButton(page, 'Channel group: All channels')
  await saveScreenshot('guide-group-picker')
  await page.getByRole('menuitem', { name: 'Factual' }).click()
  await waitForGuide(page)
  await saveScreenshot('guide-group')

  server.faults.droppedConnection = true
  await app.restart()
  await page.getByText('Showing saved data').waitFor()
  await saveScreenshot('guide-offline')

  await selectDay(page, 5)
  await page.getByText('No connection').waitFor()
  await saveScreenshot('guide-offline-unsaved-day')

  server.faults.droppedConnection = false
  await app.restart()
  await rotateViewport(page)
  await waitForGuide(page)
  await saveScreenshot('guide-landscape')
})

test.describe('without schedules', () => {
  test.use({ hasDemoData: false })

  test('states', async ({ page, app, server, saveScreenshot }) => {
    server.faults.droppedConnection = true
    await app.open({ path: paths.guide, standIns: { clock: { is24Hour: false } } })
    await page.getByRole('main').getByText('No connection').waitFor()
    await saveScreenshot('guide-offline-no-data')

    server.faults.droppedConnection = false
    await app.restart()
    await waitForGuide(page)
    await saveScreenshot('guide-12-hour-clock')

    server.faults.internalError = true
    await selectDay(page, 3)
    await page.getByText('Could not load').waitFor()
    await saveScreenshot('guide-error')

    server.faults.noAnswer = true
    await selectDay(page, 6)
    await saveScreenshot('guide-loading')

    Object.assign(server.faults, { noAnswer: false, internalError: false })
    await page.route('**/api/v1/channels', (route) => route.fulfill({ json: [] }))
    await app.restart()
    await page.getByText('No channels yet').waitFor()
    await saveScreenshot('guide-no-channels')
  })
})
