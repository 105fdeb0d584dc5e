import { minutesToMilliseconds } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { readAlertState } from '#app/storage/alert-state.js'
import { expect, test } from '#test/fixtures/test.js'

const preferences = { alertStart: true, alertEnd: true, alertSchedule: true, pollMinutes: 5 }
const SCHEDULE_INPUT = { name: 'Tide Tables', type: 'series', titleRule: 'Tide Tables' }

test.beforeEach(({ page }) => page.clock.install())

async function readLastPollAt (page) {
  const getItem = (key) => page.evaluate((key) => window.standIns.keyValueStorage.getItem(key), key)
  const { lastPollAt } = await readAlertState({ getItem }, 'aircheck')
  return lastPollAt
}

function waitForBaseline (page) {
  return expect.poll(() => readLastPollAt(page)).not.toBeNull()
}

async function advanceToNextPoll (page) {
  const previousPollAt = await readLastPollAt(page)
  await page.clock.fastForward(minutesToMilliseconds(preferences.pollMinutes))
  await expect.poll(() => readLastPollAt(page)).not.toBe(previousPollAt)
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
  const { id: scheduleId } = await server.client.createSchedule({ schedule: SCHEDULE_INPUT })
  const getSchedule = () => server.client.getSchedule({ scheduleId })
  await app.open({ path: paths.schedules, preferences })
  await waitForBaseline(page)

  await test.step('a poll 5 minutes after an edit on this device', async () => {
    await page.getByRole('switch', { name: 'Tide Tables' }).click()
    await expect(page.getByRole('main').getByText('Paused')).toBeVisible()
    await expect.poll(getSchedule).toMatchObject({ isActive: false })
    await advanceToNextPoll(page)

    expect(await app.listNotifications()).toEqual([])
  })

  await test.step('a poll after an edit on another client', async () => {
    const schedule = await getSchedule()
    await server.client.updateSchedule({ schedule, changes: { isActive: true } })
    await advanceToNextPoll(page)

    expect(await app.listNotifications()).toMatchObject([{ title: 'Schedule changed' }])
  })
})

test('a recording that fails between two polls gives one alert', async ({ page, app, server }) => {
  await app.open({ preferences })
  await waitForBaseline(page)
  await server.addRecording({ status: 'failed', failureReason: 'The channel sent no data' })

  await advanceToNextPoll(page)
  await advanceToNextPoll(page)

  expect(await app.listNotifications()).toMatchObject([
    { title: 'Recording failed', body: expect.stringContaining('The channel sent no data') }
  ])
})

test('a press on an alert opens its schedule', async ({ page, app, server }) => {
  await app.open({ preferences })
  await waitForBaseline(page)
  await server.client.createSchedule({ schedule: SCHEDULE_INPUT })
  await advanceToNextPoll(page)
  const [notification] = await app.listNotifications()

  await page.evaluate(
    (notification) => window.standIns.notifications.pressNotification(notification),
    notification
  )

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Tide Tables')
})
