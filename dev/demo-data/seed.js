import { waitUntil } from '#test/helpers/wait-until.js'
import { insertRecording } from './insert-recording.js'
import { buildDemoRecordings } from './recordings.js'
import { createDemoSchedules } from './schedules.js'

/** Adds the demo schedules and recordings to a server of `startStack`. */
export async function seedDemoData ({ client, services }) {
  const schedules = await createDemoSchedules(client)
  for (const recording of buildDemoRecordings({ schedules, now: new Date() })) {
    await insertRecording(services, recording)
  }

  const runningEntries = services.planStore.getPlan().filter(({ start }) => start < new Date())
  for (const { programId } of runningEntries) await backdateRecording(services.recorder, programId)
}

// A recording that joins a running program would show no progress and end as partial.
async function backdateRecording (recorder, programId) {
  const session = await waitUntil(() => recorder.listSessions().find(
    ({ recording }) => recording.programId === programId && recording.lastPacketAtMs
  ))
  Object.assign(session.recording, { start: session.recording.programStart, gaps: [] })
  await session.saveState()
}
