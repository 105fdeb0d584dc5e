import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { listChannels } from '#server/channels/queries.js'
import { isDatabaseUnavailable, runInTransaction } from '#server/database.js'
import { createTestDatabase } from '#test/helpers/database.js'
import { insertChannel } from '#test/helpers/guide-factories.js'

let testDatabase
before(async () => { testDatabase = await createTestDatabase() })
after(() => testDatabase?.drop())

test('a transaction whose callback rejects stores nothing', async () => {
  const transaction = runInTransaction(testDatabase.database, async (client) => {
    await insertChannel(client)
    throw new Error('Callback failed')
  })

  await assert.rejects(transaction, /Callback failed/)
  assert.deepEqual(await listChannels(testDatabase.database), [])
})

test('a connection that PostgreSQL ends in a transaction counts as unavailable', async () => {
  const transaction = runInTransaction(testDatabase.database, (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())')
  )

  await assert.rejects(transaction, isDatabaseUnavailable)
})

test('an invalid query does not count as unavailable', async () => {
  const query = testDatabase.database.query('SELECT unknown_column FROM channels')

  await assert.rejects(query, (error) => !isDatabaseUnavailable(error))
})
