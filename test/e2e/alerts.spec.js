import { minutesToMilliseconds } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { readAlertState } from '#app/storage/alert-state.js'
import { addSeries } from '#test/fixtures/schedules.js'
import { expect, test } from '#test/fixtures/test.js'

const preferences = { alertStart: true, alertEnd: true, alertSchedule: true, pollMinutes: 5 }

test.beforeEach(({ page }) => page.clock.install())

function readStoredState (page) {
  const getItem = (key) => page.evaluate((key) => window.standIns.keyValueStorage.getItem(key), key)
  return readAlertState({ getItem }, 'aircheck')
}

function waitForBaseline (page) {
  return expect.poll(() => readStoredState(page)).not.toMatchObject({ lastPollAt: null })
}

function waitForSaveResponse (page) {
  return expect.poll(() => readStoredState(page)).toHaveProperty('ownSaves.0.lastModified')
}

async function advanceToNextPoll (page) {
  const { lastPollAt } = await readStoredState(page)
  await page.clock.fastForward(minutesToMilliseconds(preferences.pollMinutes))
  await expect.poll(() => readStoredState(page)).not.toMatchObject({ lastPollAt })
}

test('acceptance 9: a recording that starts gives one alert', async ({ page, app, server }) => {
  await app.open({ path: paths.settings })
  await page.getByRole('switch', { name: 'Recording starts' }).click()
  await waitForBaseline(page)
  await server.startRecording({ title: 'Tide Tables' })
  const expected = [{ title: 'Recording started', body: 'Tide Tables on North One' }]

  await advanceToNextPoll(page)
  expect(await app.listNotifications()).toMatchObject(expected)

  await advanceToNextPoll(page)
  expect(await app.listNotifications()).toMatchObject(expected)
})

test('acceptance 10: only an edit on another client alerts', async ({ page, app, server }) => {
  const schedule = await addSeries(server, 'Tide Tables')
  await addSeries(server, 'Chess Open')
  await app.open({ path: paths.schedules, preferences })
  await waitForBaseline(page)
  const expected = [{ title: 'Schedule changed', body: 'Tide Tables was edited' }]

  await test.step('another client pauses a schedule', async () => {
    await server.client.updateSchedule({ schedule, changes: { isActive: false } })
    await advanceToNextPoll(page)

    expect(await app.listNotifications()).toMatchObject(expected)
  })

  await test.step('this device pauses a schedule, 5 minutes before a poll', async () => {
    await page.getByRole('switch', { name: 'Chess Open active' }).click()
    await waitForSaveResponse(page)
    await advanceToNextPoll(page)

    expect(await app.listNotifications()).toMatchObject(expected)
  })
})

test('a press on an alert opens its schedule', async ({ page, app, server }) => {
  await app.open({ preferences })
  await waitForBaseline(page)
  await addSeries(server, 'Tide Tables')
  await advanceToNextPoll(page)
  const [notification] = await app.listNotifications()

  await page.evaluate(
    (notification) => window.standIns.notifications.pressNotification(notification),
    notification
  )

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Tide Tables')
})
