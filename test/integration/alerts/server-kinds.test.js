import { pollAlerts } from '#app/alerts/poll-alerts.js'
import { paths } from '#app/navigation/paths.js'
import { updatePreferences } from '#app/store/preferences.js'
import { updateSchedule } from '#app/store/schedules.js'
import { saveServer } from '#app/store/servers.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { createTestStore } from '#test/helpers/store.js'
import { describeEachServer, waitForActiveRecording } from '#test/integration/contract/servers.js'

describeEachServer((server) => {
  async function pollBaseline (preferences) {
    const deviceAdapters = createStandInAdapters()
    const store = await createTestStore(deviceAdapters)
    await store.dispatch(saveServer({ name: 'Home', kind: server.kind, ...server.connection }))
    await store.dispatch(updatePreferences(preferences))
    await pollAlerts(deviceAdapters)
    return { deviceAdapters, store }
  }

  test('of two edits, only that of the other client is reported', async () => {
    const { deviceAdapters, store } = await pollBaseline({ alertSchedule: true })
    const [ownSchedule, otherSchedule] = await server.client.listSchedules()
    const changes = { postMin: 11 }
    await store.dispatch(updateSchedule.initiate({ schedule: ownSchedule, changes })).unwrap()
    await server.client.updateSchedule({ schedule: otherSchedule, changes })

    await pollAlerts(deviceAdapters)

    expect(deviceAdapters.notifications.shown)
      .toMatchObject([{ path: paths.schedule(otherSchedule.id) }])
  })

  test('the end of a recording is reported once', async () => {
    const { recordingId } = await waitForActiveRecording(server.client)
    const { deviceAdapters } = await pollBaseline({ alertEnd: true })
    await server.client.stopRecording({ recordingId })

    await pollAlerts(deviceAdapters)
    await pollAlerts(deviceAdapters)

    expect(deviceAdapters.notifications.shown)
      .toMatchObject([{ path: paths.recording(recordingId) }])
  })
})
