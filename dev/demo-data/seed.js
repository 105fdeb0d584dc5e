import { waitUntil } from '../../server/test/helpers/wait-until.js'
import { insertRecording } from './insert-recording.js'
import { buildDemoRecordings } from './recordings.js'
import { createDemoSchedules } from './schedules.js'

/** Adds the demo schedules and recordings to a server of `startStack`. */
export async function seedDemoData ({ client, services }) {
  const schedules = await createDemoSchedules(client)
  for (const recording of buildDemoRecordings({ schedules, now: new Date() })) {
    await insertRecording(services, recording)
  }

  const runningCount = services.planStore.getPlan().filter(({ start }) => start < new Date()).length
  await waitUntil(async () => (await client.listActiveRecordings()).length === runningCount)
  for (const { recordingId } of await client.listActiveRecordings()) {
    await backdateRecording(services.recorder.findSession(recordingId))
  }
}

// A recording that joins a running program would show no progress and end as partial.
async function backdateRecording ({ recording, saveState }) {
  await waitUntil(() => recording.fileSizeBytes > 0)
  Object.assign(recording, { start: recording.programStart, gaps: [] })
  await saveState()
}
