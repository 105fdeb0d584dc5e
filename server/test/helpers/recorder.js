import { stat } from 'node:fs/promises'

import { addMinutes } from 'date-fns'

import { insertChannel, insertProgram } from './guide-factories.js'
import { insertOnceSchedule } from './schedule-factories.js'
import { startStreamSource } from './stream-source.js'
import { startServerForTest } from './test-server.js'
import { waitUntil } from './wait-until.js'

/**
 * Starts a server for one test and freezes `Date`, so that a program lasts until the test calls
 * `setClock`. Timers, ffmpeg and the sources run in real time.
 */
export async function startRecorderServer (testContext, { config, timeouts } = {}) {
  testContext.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  const server = await startServerForTest(testContext, {
    config,
    timeouts: {
      reconnectDelayMs: 20,
      databaseRetryDelayMs: 50,
      diskRetryDelayMs: 100,
      clockJumpThresholdMs: Infinity,
      ...timeouts
    }
  })
  server.setClock = (time) => testContext.mock.timers.setTime(new Date(time).getTime())
  return server
}

/** Schedules a program. By default it starts now, runs for 30 minutes and has no padding. */
export async function scheduleProgram (server, { channel, schedule, ...overrides }) {
  const start = overrides.start ?? new Date()
  const stop = addMinutes(start, 30)
  const program =
    await insertProgram(server.database, { channelId: channel.id, start, stop, ...overrides })
  const { id: scheduleId } = await insertOnceSchedule(server.database, program, schedule)
  await server.services.planStore.replan()
  return { ...program, scheduleId }
}

/** Schedules a program on a new channel of `source`, and waits until its file has video. */
export async function startRecording (server, { source, ...overrides }) {
  const channel = await insertChannel(server.database, { streamUrl: source.streamUrl })
  const program = await scheduleProgram(server, { channel, ...overrides })
  return { channel, program, recording: await waitForVideo(server, program) }
}

/** Starts a source, a server and the recording of a program of 30 minutes. */
export async function setUpRecording (testContext, serverOverrides) {
  const source = await startStreamSource(testContext)
  const server = await startRecorderServer(testContext, serverOverrides)
  return { source, server, ...await startRecording(server, { source }) }
}

/** Like `setUpRecording`, and resolves once 10 minutes of the program are recorded. */
export async function recordTenMinutes (testContext) {
  const { source, server, program, recording: { filePath } } = await setUpRecording(testContext)
  server.setClock(addMinutes(program.start, 10))
  await waitForGrowth(filePath)
  return { source, server, program, filePath }
}

/** Resolves with the newest recording of `program` once `condition` holds for it. */
export function waitForRecording (server, program, condition = () => true) {
  return waitUntil(async () => {
    const { rows } = await server.database.query(
      'SELECT id FROM recordings WHERE program_id = $1 ORDER BY ended_at DESC',
      [program.id]
    )
    if (rows.length === 0) return null
    const { body: recording } = await server.api.get(`/recordings/${rows[0].id}`).expect(200)
    return await condition(recording) && recording
  })
}

export function waitForVideo (server, program) {
  return waitForRecording(server, program, async ({ status, filePath }) =>
    status === 'recording' && filePath && await getFileSize(filePath) > 0
  )
}

export function waitForEnd (server, program) {
  return waitForRecording(server, program, ({ status }) => status !== 'recording')
}

/** Sets the clock to the end of `program`, and resolves with its ended recording. */
export function finishProgram (server, program) {
  server.setClock(program.stop)
  return waitForEnd(server, program)
}

/** Waits until the file has grown by about a second of the test clip. */
export async function waitForGrowth (filePath) {
  const initialSize = await getFileSize(filePath)
  await waitUntil(async () => await getFileSize(filePath) > initialSize + 60_000)
}

export function waitForActiveState (server, state) {
  return waitUntil(async () => {
    const { body: activeRecordings } = await server.api.get('/active-recordings').expect(200)
    return activeRecordings.find((activeRecording) => activeRecording.state === state)
  })
}

async function getFileSize (filePath) {
  return (await stat(filePath)).size
}
