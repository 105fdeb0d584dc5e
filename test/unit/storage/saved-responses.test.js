import {
  deleteExpiredResponses, readSavedResponse, writeSavedResponse
} from '#app/storage/saved-responses.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { buildRecording } from '#test/helpers/api-factories.js'

const responseId = { serverId: 'server-1', cacheKey: 'listRecordings' }
const manyRecordings = Array.from({ length: 5000 }, () => buildRecording())

let storage

beforeEach(() => {
  storage = createStandInAdapters().keyValueStorage
})

afterEach(() => jest.useRealTimers())

test.each([
  ['an object', { tunerCount: 2 }],
  ['an empty list', []],
  ['a list of several chunks', manyRecordings]
])('reads back %s', async (description, data) => {
  await writeSavedResponse(storage, { ...responseId, data })

  expect(await readSavedResponse(storage, responseId)).toEqual(data)
})

test('keeps every stored value under 1 MB', async () => {
  await writeSavedResponse(storage, { ...responseId, data: manyRecordings })

  const texts = Object.values(await storage.getMany(await storage.getAllKeys()))

  expect(Math.max(...texts.map((text) => Buffer.byteLength(text)))).toBeLessThan(1_000_000)
})

test('deletes the chunks that a shorter list does not use', async () => {
  await writeSavedResponse(storage, { ...responseId, data: manyRecordings })

  await writeSavedResponse(storage, { ...responseId, data: [buildRecording()] })

  expect(await storage.getAllKeys()).toHaveLength(2)
})

test.each([
  ['invalid JSON', '{"formatVersion":1,'],
  ['an unknown format version', '{"formatVersion":99,"value":[]}']
])('treats a chunk with %s as a cache miss', async (description, text) => {
  await writeSavedResponse(storage, { ...responseId, data: [buildRecording()] })
  const chunkKey = (await storage.getAllKeys()).find((key) => key.includes('response-chunks'))

  await storage.setItem(chunkKey, text)

  expect(await readSavedResponse(storage, responseId)).toBeNull()
})

test.each([
  { canExpire: true, now: '2027-01-20', expected: null },
  { canExpire: true, now: '2027-01-05', expected: [1] },
  { canExpire: false, now: '2027-01-20', expected: [1] }
])(
  'leaves $expected on $now of a response saved on 2027-01-01 with canExpire $canExpire',
  async ({ canExpire, now, expected }) => {
    jest.useFakeTimers({ now: new Date('2027-01-01') })
    await writeSavedResponse(storage, { ...responseId, data: [1], canExpire })
    jest.setSystemTime(new Date(now))

    await deleteExpiredResponses(storage, responseId.serverId)

    expect(await readSavedResponse(storage, responseId)).toEqual(expected)
  }
)
