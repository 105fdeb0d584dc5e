import { subMinutes } from 'date-fns'

import { paths } from '#app/navigation/paths.js'
import { pressChannel, tuneChannel } from '#test/fixtures/live-tv.js'
import { getButton } from '#test/fixtures/locators.js'
import { test } from '#test/fixtures/test.js'

const openWithArgus = (app, path) => app.open({ path, serverKinds: ['argus', 'aircheck'] })

test.use({ hasDemoData: false })

test('recordings', async ({ page, app, argus, saveScreenshot }) => {
  const stored = argus.state.recordings.find(({ Title }) => Title === 'Track Cycling')
  stored.IsPartialRecording = true
  stored.RecordingStopTime = subMinutes(stored.ProgramStopTime, 20)
  await openWithArgus(app, paths.recordings)
  await page.getByRole('button', { name: /Deep Time.*left/ }).first().waitFor()
  await getButton(page, /^Track Cycling/).waitFor()
  await saveScreenshot('argus-recordings')

  await getButton(page, /^Track Cycling/).click()
  await getButton(page, 'Play on phone').waitFor()
  await saveScreenshot('argus-recording-partial')
})

test('guide and program', async ({ page, app, saveScreenshot }) => {
  const scheduledCell = getButton(page, /^Deep Time.*Scheduled/).first()
  await openWithArgus(app, paths.guide)
  await scheduledCell.waitFor()
  await saveScreenshot('argus-guide')

  await scheduledCell.click()
  await page.getByText('Four billion years').waitFor()
  await saveScreenshot('argus-program')
})

test('schedules', async ({ page, app, saveScreenshot }) => {
  await openWithArgus(app, paths.schedules)
  await getButton(page, /^Weekend racing/).waitFor()
  await saveScreenshot('argus-schedules')
})

test('live TV', async ({ page, app, argus, saveScreenshot }) => {
  await openWithArgus(app, paths.liveTv)
  await tuneChannel(page, 'Metro One')
  await saveScreenshot('argus-live')

  argus.switches.isScrambled = true
  await pressChannel(page, 'Lakeside TV')
  await page.getByText('Channel scrambled').waitFor()
  await saveScreenshot('argus-live-scrambled')
})
