import { paths } from '#app/navigation/paths.js'
import { waitForText } from '#test/fixtures/locators.js'
import { expect, test } from '#test/fixtures/test.js'
import { pressFirstButton, rotateViewport } from './page-actions.js'

const enterSearchText = (page, text) => page.getByRole('textbox').fill(text)

async function openResult (page, { searchText, name }) {
  await enterSearchText(page, searchText)
  await pressFirstButton(page, name)
  await page.getByRole('button', { name: 'Record once' }).waitFor()
  await page.getByLabel('Loading the description').waitFor({ state: 'detached' })
}

test('search', async ({ page, app, server, saveScreenshot }) => {
  await app.open({ path: paths.search })
  await waitForText(page, 'Search the guide')
  await saveScreenshot('search-start')

  await enterSearchText(page, 'night')
  await waitForText(page, 'Cup Night')
  await saveScreenshot('search-results')

  await enterSearchText(page, 'zeppelin')
  await waitForText(page, 'No matching programs')
  await saveScreenshot('search-no-match')

  server.faults.droppedConnection = true
  await enterSearchText(page, 'forest')
  await waitForText(page, 'No connection')
  await saveScreenshot('search-offline')
})

test('detail', async ({ page, app, server, saveScreenshot }) => {
  await app.open({ path: paths.search })
  await openResult(page, { searchText: 'Cup Night', name: 'On now' })
  await saveScreenshot('program-on-now')
  await pressFirstButton(page, 'Cancel this episode')
  await saveScreenshot('program-stop-recording')
  await pressFirstButton(page, 'Keep recording')
  await pressFirstButton(page, 'Go back')

  await openResult(page, { searchText: 'Night Tram', name: 'Conflict' })
  await saveScreenshot('program-conflict')
  await pressFirstButton(page, 'Go back')

  await openResult(page, { searchText: 'The Workshop', name: /^The Workshop/ })
  await saveScreenshot('program-no-image')
  await pressFirstButton(page, 'Go back')

  await openResult(page, { searchText: 'Mail Boat', name: 'Outer Islands' })
  await saveScreenshot('program-long-title')
  await pressFirstButton(page, 'Go back')

  await openResult(page, { searchText: 'Deep Forest', name: /^Deep Forest/ })
  await saveScreenshot('program-detail')
  await pressFirstButton(page, 'Record series')
  await waitForText(page, 'Deep Forest · Series')
  await saveScreenshot('program-scheduled')
  await pressFirstButton(page, 'Cancel this episode')
  await page.getByRole('button', { name: 'Restore this episode' }).hover()
  await page.mouse.wheel(0, 1000)
  await saveScreenshot('program-cancelled')

  await page.getByText('Episode cancelled').waitFor({ state: 'hidden' })
  server.faults.droppedConnection = true
  await pressFirstButton(page, 'Restore this episode')
  await waitForText(page, 'Showing saved data')
  await saveScreenshot('program-offline')
})

test('detail in landscape', async ({ page, app, saveScreenshot }) => {
  await rotateViewport(page)
  await app.open({ path: paths.search })
  await openResult(page, { searchText: 'Cup Night', name: 'On now' })
  await saveScreenshot('program-on-now-landscape')
  await pressFirstButton(page, 'Go back')

  await openResult(page, { searchText: 'Night Tram', name: 'Conflict' })
  await saveScreenshot('program-landscape')
})

test.describe('without schedules', () => {
  test.use({ hasDemoData: false })

  test('saving a schedule moves no button', async ({ page, app, server, saveScreenshot }) => {
    await app.open({ path: paths.search })
    await openResult(page, { searchText: 'Deep Forest', name: /^Deep Forest/ })
    const seriesButton = page.getByRole('button', { name: 'Record series' })
    const idleBounds = await seriesButton.boundingBox()

    server.faults.noAnswer = true
    await seriesButton.click()

    await expect(seriesButton).toHaveAttribute('aria-busy', 'true')
    expect(await seriesButton.boundingBox()).toEqual(idleBounds)
    await saveScreenshot('program-saving')
  })

  test('removed program', async ({ page, app, saveScreenshot }) => {
    await app.open({ path: paths.program('unknown') })
    await waitForText(page, 'No longer listed')
    await saveScreenshot('program-removed')
  })
})
