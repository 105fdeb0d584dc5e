import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { afterEach, beforeEach, test } from 'node:test'

import { subDays } from 'date-fns'

import { insertChannel, insertProgram } from '#test/helpers/guide-factories.js'
import { insertRecording } from '#test/helpers/recording-factories.js'
import { insertTestSchedule } from '#test/helpers/schedule-factories.js'
import { startTestServer } from '#test/helpers/test-server.js'

let server
let schedule

beforeEach(async () => {
  server = await startTestServer()
  schedule = await insertTestSchedule(server.database)
})

afterEach(() => server.stop())

function insertAgedRecording ({ ageDays, ...overrides }) {
  const start = subDays(new Date(), ageDays)
  return insertRecording(server, { scheduleId: schedule.id, start, ...overrides })
}

function saveKeepPolicy (keepPolicy, keepValue) {
  return server.api.put(`/schedules/${schedule.id}`)
    .send({ ...schedule, keepPolicy, keepValue })
    .expect(200)
}

async function listRecordingTitles () {
  const { body } = await server.api.get('/recordings').expect(200)
  return body.map(({ title }) => title)
}

test('lastN keeps the newest recordings', async () => {
  for (const ageDays of [3, 1, 2]) await insertAgedRecording({ title: `Day ${ageDays}`, ageDays })

  await saveKeepPolicy('lastN', 2)

  assert.deepEqual(await listRecordingTitles(), ['Day 1', 'Day 2'])
})

test('days keeps the recordings that ended within that many days', async () => {
  for (const ageDays of [6, 8]) await insertAgedRecording({ title: `Day ${ageDays}`, ageDays })

  await saveKeepPolicy('days', 7)

  assert.deepEqual(await listRecordingTitles(), ['Day 6'])
})

test('an expired recording loses its file', async () => {
  const { filePath } = await insertAgedRecording({ ageDays: 8 })
  assert.equal(existsSync(filePath), true)

  await saveKeepPolicy('days', 7)

  assert.equal(existsSync(filePath), false)
})

test('partial and failed recordings do not displace a complete one', async () => {
  await insertAgedRecording({ title: 'Failed', ageDays: 1, status: 'failed' })
  await insertAgedRecording({ title: 'Partial', ageDays: 2, status: 'partial' })
  await insertAgedRecording({ title: 'Complete', ageDays: 3 })
  await insertAgedRecording({ title: 'Older partial', ageDays: 4, status: 'partial' })

  await saveKeepPolicy('lastN', 1)

  assert.deepEqual(await listRecordingTitles(), ['Failed', 'Partial', 'Complete'])
})

test('an active recording does not displace a complete one', async () => {
  await insertAgedRecording({ title: 'Active', ageDays: 1, status: 'recording' })
  await insertAgedRecording({ title: 'Complete', ageDays: 2 })

  await saveKeepPolicy('lastN', 1)

  assert.deepEqual(await listRecordingTitles(), ['Complete'])
})

test('a keep policy leaves the recordings of other schedules alone', async () => {
  const otherSchedule = await insertTestSchedule(server.database)
  await insertAgedRecording({ title: 'Other', ageDays: 8, scheduleId: otherSchedule.id })
  await insertAgedRecording({ title: 'No schedule', ageDays: 9, scheduleId: null })

  await saveKeepPolicy('days', 1)

  assert.deepEqual(await listRecordingTitles(), ['Other', 'No schedule'])
})

test('a schedule that keeps longer takes over a recording in progress', async () => {
  await saveKeepPolicy('days', 1)
  const { id: channelId } = await insertChannel(server.database)
  const { id: programId, title } = await insertProgram(server.database, { channelId })
  const recording = await insertAgedRecording({ ageDays: 0, status: 'recording', programId })

  const { body: keepsAll } = await server.api.post('/schedules')
    .send({ name: 'Keeps all', type: 'series', titleRule: title })

  const { body } = await server.api.get(`/recordings/${recording.id}`).expect(200)
  assert.equal(body.scheduleId, keepsAll.id)
})

test('the replan after a new recording expires the oldest', async () => {
  await insertAgedRecording({ title: 'Old', ageDays: 2 })
  await saveKeepPolicy('lastN', 1)

  await insertAgedRecording({ title: 'New', ageDays: 1 })
  await server.services.planStore.replan()
  await server.services.keepPolicies.waitUntilApplied()

  assert.deepEqual(await listRecordingTitles(), ['New'])
})

test('a preview counts the recordings that would expire and deletes none', async () => {
  for (const ageDays of [1, 2, 3]) await insertAgedRecording({ ageDays })

  const { body } = await server.api.post('/schedules/preview')
    .send({ ...schedule, keepPolicy: 'lastN', keepValue: 1 })

  assert.equal(body.expiredRecordingCount, 2)
  assert.equal((await listRecordingTitles()).length, 3)
})

test('deleting a schedule keeps its recordings', async () => {
  await insertAgedRecording({ title: 'Kept', ageDays: 1 })

  await server.api.delete(`/schedules/${schedule.id}`).expect(204)

  assert.deepEqual(await listRecordingTitles(), ['Kept'])
})
