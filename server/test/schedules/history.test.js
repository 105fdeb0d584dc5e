import assert from 'node:assert/strict'
import { test } from 'node:test'

import { insertProgram } from '#test/helpers/guide-factories.js'
import { insertRecording } from '#test/helpers/recording-factories.js'
import { insertTestSchedule } from '#test/helpers/schedule-factories.js'
import { startServerForTest } from '#test/helpers/test-server.js'

const REPEAT_STATUSES = { complete: 'duplicate', partial: 'scheduled', failed: 'scheduled' }

for (const [status, expected] of Object.entries(REPEAT_STATUSES)) {
  test(`after a deleted ${status} recording and a restart, a repeat is ${expected}`, async (t) => {
    const server = await startServerForTest(t)
    await insertTestSchedule(server.database)
    const { id, channelId } = await insertRecording(server, { status, episodeKey: 's1e1' })
    await server.api.delete(`/recordings/${id}?alsoDeleteFile=true`).expect(204)

    await insertProgram(server.database, { channelId, episodeKey: 's1e1' })
    await server.restart()

    const { body } = await server.api.get('/upcoming-recordings')
    assert.deepEqual(body.map((entry) => entry.status), [expected])
  })
}
