import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { addHours, addMinutes, subMinutes } from 'date-fns'

import { getJson } from '#test/helpers/api.js'
import { insertChannel } from '#test/helpers/guide-factories.js'
import {
  finishProgram, scheduleProgram, setUpRecording, startRecorderServer, startRecording, waitForEnd,
  waitForGrowth, waitForRecording, waitForVideo
} from '#test/helpers/recorder.js'
import { startStreamSource } from '#test/helpers/stream-source.js'
import { hasWholePackets } from '#test/helpers/transport-stream.js'

function extendRecording (server, recording, stop) {
  return server.api.patch(`/active-recordings/${recording.id}`).send({ stop })
}

test('a program that is already on air starts at once and ends as partial', async (t) => {
  const source = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const { program } = await startRecording(server, { source, start: subMinutes(new Date(), 12) })

  const recording = await finishProgram(server, program)

  assert.equal(recording.status, 'partial')
  assert.match(recording.failureReason, /^The program was already on air .*\(12 min missing\)\.$/)
})

test('stopping by hand keeps the file as a partial recording', async (t) => {
  const { server, program, recording: { id } } = await setUpRecording(t)
  server.setClock(addMinutes(program.start, 10))

  await server.api.delete(`/active-recordings/${id}`).expect(204)

  const [recording] = await getJson(server, '/recordings')
  assert.equal(recording.status, 'partial')
  assert.equal(recording.failureReason, 'The recording was stopped by hand (20 min missing).')
  assert.equal(recording.isTruncated, false)
  assert.ok(hasWholePackets(await readFile(recording.filePath)))
})

test('a recording that was stopped by hand is neither active nor planned again', async (t) => {
  const { server, recording } = await setUpRecording(t)

  await server.api.delete(`/active-recordings/${recording.id}`).expect(204)

  await server.api.get('/active-recordings').expect(200, [])
  await server.api.get('/upcoming-recordings').expect(200, [])
})

test('cancelling the episode ends its recording as partial', async (t) => {
  const { server, program } = await setUpRecording(t)
  server.setClock(addMinutes(program.start, 10))

  await server.api.put(`/cancelled-programs/${program.id}`).expect(204)

  const { status, failureReason } = await waitForEnd(server, program)
  assert.equal(status, 'partial')
  assert.equal(failureReason, 'The episode or its schedule was cancelled (20 min missing).')
})

test('restoring a cancelled episode records the rest into a second file', async (t) => {
  const { server, program, recording: firstRecording } = await setUpRecording(t)
  await server.api.put(`/cancelled-programs/${program.id}`).expect(204)
  await waitForEnd(server, program)

  await server.api.delete(`/cancelled-programs/${program.id}`).expect(204)

  const secondRecording = await waitForVideo(server, program)
  assert.notEqual(secondRecording.filePath, firstRecording.filePath)
})

test('an extended recording runs until its new stop, also after a restart', async (t) => {
  const { server, program, recording } = await setUpRecording(t)
  const stop = addMinutes(program.stop, 15)

  await extendRecording(server, recording, stop).expect(200)
  await server.restart()
  server.setClock(addMinutes(program.stop, 14))
  await waitForGrowth(recording.filePath)
  server.setClock(stop)

  assert.deepEqual(new Date((await waitForEnd(server, program)).stop), stop)
})

test('a repeated extension extends once', async (t) => {
  const { server, program, recording } = await setUpRecording(t)
  const stop = addMinutes(program.stop, 15)

  await extendRecording(server, recording, stop).expect(200)
  await extendRecording(server, recording, stop).expect(200)

  const [activeRecording] = await getJson(server, '/active-recordings')
  assert.deepEqual(new Date(activeRecording.stop), stop)
})

test('refuses an extension that would take the tuner of a planned recording', async (t) => {
  const { server, program, recording } = await setUpRecording(t, { config: { tunerCount: 1 } })
  const channel = await insertChannel(server.database)
  await scheduleProgram(server, { channel, title: 'Late Film', start: addMinutes(program.stop, 5) })

  const { body: problem } =
    await extendRecording(server, recording, addMinutes(program.stop, 15)).expect(409)

  assert.equal(problem.code, 'no_tuner_available')
  assert.equal(problem.detail, 'The tuner is needed to record “Late Film”.')
})

test('refuses a stop that is earlier, or more than 12 hours after the program', async (t) => {
  const { server, program, recording } = await setUpRecording(t)

  await extendRecording(server, recording, subMinutes(program.stop, 1)).expect(400)
  await extendRecording(server, recording, addHours(program.stop, 13)).expect(400)
})

test('a recording follows a guide that lengthens its program', async (t) => {
  const { server, program } = await setUpRecording(t)
  const stop = addMinutes(program.stop, 20)

  await server.database.query('UPDATE programs SET stop_at = $1', [stop])
  await server.services.planStore.replan()

  const recording = await waitForRecording(server, program, ({ programStop }) =>
    programStop === stop.toISOString()
  )
  assert.deepEqual(new Date(recording.stop), stop)
})

test('refuses to delete an active recording', async (t) => {
  const { server, recording } = await setUpRecording(t)

  const { body: problem } =
    await server.api.delete(`/recordings/${recording.id}?alsoDeleteFile=true`).expect(409)

  assert.equal(problem.code, 'recording_active')
})
