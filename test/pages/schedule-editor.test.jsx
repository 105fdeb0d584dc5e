import { screen } from '@testing-library/react-native'

import { paths } from '#app/navigation/paths.js'
import { buildRecording, buildSchedule } from '#test/helpers/api-factories.js'
import { advanceTime, renderApp } from '#test/helpers/render-app.jsx'
import { pressButton } from '#test/helpers/screen.js'
import { buildServerConfig } from '#test/helpers/settings.js'

async function renderEditorWithoutPreview (schedule, client) {
  const app = await renderApp({
    path: paths.schedule(schedule.id),
    settings: { servers: [buildServerConfig({ kind: 'argus' })] },
    client: { listSchedules: () => [schedule], updateSchedule: () => schedule, ...client }
  })
  await screen.findByLabelText('Name')
  return app
}

test('a rename sends only the name, also beside a padding of 123 minutes', async () => {
  const schedule = buildSchedule({ postMin: 123 })
  const { user, client } = await renderEditorWithoutPreview(schedule)

  await user.paste(screen.getByLabelText('Name'), 'Renamed')
  await pressButton('Save')

  expect(client.updateSchedule).toHaveBeenCalledWith({ schedule, changes: { name: 'Renamed' } })
})

test('a read-only value replaces the control of its field', async () => {
  const readOnlyValues = [{ field: 'priority', text: 'Very high' }]

  await renderEditorWithoutPreview(buildSchedule({ readOnlyValues }))

  expect(screen.getByLabelText('Priority: Very high, read-only')).toBeOnTheScreen()
  expect(screen.queryByRole('radio', { name: 'High' })).toBeNull()
})

test('a read-only rule that belongs to no field is listed', async () => {
  const readOnlyValues = [{ field: null, text: 'Directed by Ada Lind' }]

  await renderEditorWithoutPreview(buildSchedule({ readOnlyValues }))

  expect(screen.getByText('Directed by Ada Lind')).toBeOnTheScreen()
})

test('a server that cannot preview is not asked to', async () => {
  const { client } = await renderEditorWithoutPreview(buildSchedule(), { previewSchedule () {} })

  await advanceTime(1000)

  expect(client.previewSchedule).not.toHaveBeenCalled()
})

test('without a preview, a stricter keep policy asks if the schedule has recordings', async () => {
  const schedule = buildSchedule()
  const listRecordings = () => [buildRecording({ scheduleId: schedule.id })]
  const { user, client } = await renderEditorWithoutPreview(schedule, { listRecordings })

  await user.press(screen.getByRole('radio', { name: 'Days' }))
  await pressButton('Save')

  expect(await screen.findByText(/may delete up to 1 recording /)).toBeOnTheScreen()
  expect(client.updateSchedule).not.toHaveBeenCalled()
})

test('hardware back asks before it discards an edit', async () => {
  const { user, pressBack } = await renderEditorWithoutPreview(buildSchedule())
  await user.press(screen.getByRole('checkbox', { name: 'Monday' }))

  await pressBack()

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen()
})
