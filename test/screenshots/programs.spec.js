import { paths } from '#app/navigation/paths.js'
import { test } from '#test/fixtures/test.js'

const pressButton = (page, name) => page.getByRole('button', { name }).first().click()
const waitForText = (page, text) => page.getByRole('main').getByText(text).first().waitFor()
const enterSearchText = (page, text) => page.getByRole('textbox').fill(text)

async function openResult (page, { searchText, name }) {
  await enterSearchText(page, searchText)
  await pressButton(page, name)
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
  await pressButton(page, 'Cancel this episode')
  await saveScreenshot('program-stop-recording')
  await pressButton(page, 'Keep recording')
  await pressButton(page, 'Go back')

  await openResult(page, { searchText: 'Night Tram', name: 'Conflict' })
  await saveScreenshot('program-conflict')
  await pressButton(page, 'Go back')

  await openResult(page, { searchText: 'The Workshop', name: /^The Workshop/ })
  await saveScreenshot('program-no-image')
  await pressButton(page, 'Go back')

  await openResult(page, { searchText: 'Mail Boat', name: 'Outer Islands' })
  await saveScreenshot('program-long-title')
  await pressButton(page, 'Go back')

  await openResult(page, { searchText: 'Deep Forest', name: 'Under the Snow' })
  await saveScreenshot('program-detail')
  await pressButton(page, 'Record series')
  await waitForText(page, 'Deep Forest · Series')
  await saveScreenshot('program-scheduled')
  await pressButton(page, 'Cancel this episode')
  await page.getByRole('button', { name: 'Restore this episode' }).hover()
  await page.mouse.wheel(0, 1000)
  await saveScreenshot('program-cancelled')

  await page.getByText('Episode cancelled').waitFor({ state: 'hidden' })
  server.faults.droppedConnection = true
  await pressButton(page, 'Restore this episode')
  await waitForText(page, 'Showing saved data')
  await saveScreenshot('program-offline')
})

test.describe('without schedules', () => {
  test.use({ hasDemoData: false })

  test('removed program', async ({ page, app, saveScreenshot }) => {
    await app.open({ path: paths.program('unknown') })
    await waitForText(page, 'No longer listed')
    await saveScreenshot('program-removed')
  })
})
