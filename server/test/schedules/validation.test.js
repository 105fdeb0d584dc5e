import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { addHours } from 'date-fns'

import { hashBigrams } from '#server/guide/bigrams.js'
import { MAX_PROGRAMS_PER_SCHEDULE } from '#server/schedules/program-queries.js'
import { insertChannel, insertProgram } from '#test/helpers/guide-factories.js'
import { startTestServer } from '#test/helpers/test-server.js'

const VALID_INPUT = { name: 'News', type: 'custom', titleRule: 'News', days: [1] }

const REJECTED_INPUTS = [
  [{ name: '' }, { name: 'Enter a name of 1 to 80 characters' }],
  [{ name: '   ' }, { name: 'Enter a name of 1 to 80 characters' }],
  [{ name: 'x'.repeat(81) }, { name: 'Enter a name of 1 to 80 characters' }],
  [{ titleRule: ' ' }, { titleRule: 'Enter a title to match' }],
  [{ days: [] }, { days: 'Choose at least one day' }],
  [{ days: [7] }, { days: 'Choose days from Sunday (0) to Saturday (6), each once' }],
  [{ windowStart: '20:00' }, { windowEnd: 'Choose an end time' }],
  [{ windowEnd: '20:00' }, { windowStart: 'Choose a start time' }],
  [{ windowStart: '20:00', windowEnd: '24:00' }, { windowEnd: 'Enter a time from 00:00 to 23:59' }],
  [
    { windowStart: '20:00', windowEnd: '20:00' },
    { windowEnd: 'Choose an end time that differs from the start' }
  ],
  [
    { preMin: 90, postMin: -1 },
    { preMin: 'Enter 0 to 60 minutes', postMin: 'Enter 0 to 60 minutes' }
  ],
  [{ keepPolicy: 'lastN' }, { keepValue: 'Enter a number from 1 to 999' }],
  [{ keepPolicy: 'days', keepValue: 1000 }, { keepValue: 'Enter a number from 1 to 999' }],
  [{ timeZone: 'Mars' }, { timeZone: 'The server does not know the time zone "Mars"' }],
  [{ channelId: 'unknown' }, { channelId: 'This channel no longer exists' }],
  [{ type: 'once' }, { programId: 'Choose a program in the guide' }],
  [{ type: 'once', programId: 'unknown' }, { programId: 'This program is no longer in the guide' }]
]

let server
let channel

before(async () => {
  server = await startTestServer()
  channel = await insertChannel(server.database)
})

after(() => server.stop())

function postSchedule (overrides) {
  return server.api.post('/schedules').send({ ...VALID_INPUT, ...overrides })
}

async function getFieldMessages (overrides) {
  const { body } = await postSchedule(overrides).expect(400)
  return Object.fromEntries(body.errors.map(({ field, message }) => [field, message]))
}

function insertProgramsOverLimit (title) {
  return server.database.query(
    `INSERT INTO programs
       (id, channel_id, title, normalized_title, search_bigrams, start_at, stop_at)
     SELECT $2::text || hours, $1, $2, $2, $4,
            now() + make_interval(hours => hours), now() + make_interval(hours => hours + 1)
     FROM generate_series(1, $3::integer + 1) AS hours`,
    [channel.id, title, MAX_PROGRAMS_PER_SCHEDULE, hashBigrams(title)]
  )
}

for (const [overrides, expectedMessages] of REJECTED_INPUTS) {
  test(`rejects ${JSON.stringify(overrides)}`, async () => {
    assert.deepEqual(await getFieldMessages(overrides), expectedMessages)
  })
}

test('accepts the limits of each range and a window that crosses midnight', async () => {
  await postSchedule({
    name: 'x'.repeat(80),
    windowStart: '23:00',
    windowEnd: '01:00',
    preMin: 0,
    postMin: 60,
    keepPolicy: 'days',
    keepValue: 999
  }).expect(201)
})

test('rejects a once schedule for a program that has ended', async () => {
  const start = addHours(new Date(), -2)
  const program = await insertProgram(server.database, { channelId: channel.id, start })

  const messages = await getFieldMessages({ type: 'once', programId: program.id })

  assert.deepEqual(messages, { programId: 'This program has already ended' })
})

test('rejects a rule that matches more programs than the limit', async () => {
  await insertProgramsOverLimit('teleshopping')

  const messages = await getFieldMessages({ titleRule: 'e', titleMatch: 'contains' })

  assert.deepEqual(messages, {
    titleRule: 'More than 2,000 programs match. Enter more of the title, or choose a channel'
  })
})

test('a stored rule that has outgrown the limit can still be paused', async () => {
  const { body: schedule } = await postSchedule({ titleRule: 'music' }).expect(201)
  await insertProgramsOverLimit('music')

  await server.api.put(`/schedules/${schedule.id}`)
    .send({ ...schedule, isActive: false })
    .expect(200)
})
