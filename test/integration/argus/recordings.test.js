import { addMinutes, subHours, subSeconds, subYears } from 'date-fns'

import { startFakeArgus } from '#test/helpers/fake-argus.js'

let argus
let stored
let recordingId

beforeEach(async () => {
  argus = await startFakeArgus()
  stored = argus.state.recordings[0]
  recordingId = stored.RecordingId
})
afterEach(() => argus.stop())

async function findListedRecording () {
  return (await argus.client.listRecordings()).find(({ id }) => id === recordingId)
}

test.each([
  { alsoDeleteFile: undefined, isFileKept: true },
  { alsoDeleteFile: false, isFileKept: true },
  { alsoDeleteFile: true, isFileKept: false }
])('alsoDeleteFile=$alsoDeleteFile gives isFileKept=$isFileKept', async (testCase) => {
  await argus.client.deleteRecording({ recordingId, alsoDeleteFile: testCase.alsoDeleteFile })

  expect(stored.IsFileOnDisk).toBe(testCase.isFileKept)
})

test('marking a recording watched again preserves its watched count', async () => {
  stored.FullyWatchedCount = 3

  await argus.client.updateRecording({ recordingId, changes: { isWatched: true } })

  expect(stored.FullyWatchedCount).toBe(3)
})

test('marking a recording unwatched resets it to never watched', async () => {
  Object.assign(stored, { FullyWatchedCount: 3, LastWatchedPosition: 0 })

  await argus.client.updateRecording({ recordingId, changes: { isWatched: false } })

  expect(stored).toMatchObject({ FullyWatchedCount: 0, LastWatchedPosition: null })
})

test('ignores the partial flag of a recording that spans its program', async () => {
  stored.IsPartialRecording = true

  expect(await findListedRecording()).toMatchObject({ status: 'complete', failureReason: null })
})

test('reports a late start as partial', async () => {
  stored.IsPartialRecording = true
  stored.RecordingStartTime = addMinutes(stored.ProgramStartTime, 10)

  expect(await findListedRecording()).toMatchObject({
    status: 'partial',
    failureReason: 'The recording started after the program began.',
    isTruncated: false
  })
})

test('reports a missing file as failed, in the list and in the detail', async () => {
  stored.IsFileOnDisk = false

  expect(await findListedRecording()).toMatchObject({ status: 'failed' })
  expect(await argus.client.getRecording({ recordingId })).toMatchObject({ status: 'failed' })
})

test.each([
  { missingSec: 30, expected: { status: 'complete' } },
  { missingSec: 31, expected: { status: 'partial', isTruncated: true } }
])('a stop $missingSec s early gives $expected', async ({ missingSec, expected }) => {
  stored.IsPartialRecording = true
  stored.RecordingStopTime = subSeconds(stored.ProgramStopTime, missingSec)

  expect(await findListedRecording()).toMatchObject(expected)
})

test('lists a recording that a crash left without a stop time while it is on air', async () => {
  Object.assign(stored, { RecordingStopTime: null, ProgramStopTime: addMinutes(new Date(), 30) })

  expect(await findListedRecording()).toMatchObject({ status: 'partial', isTruncated: true })
})

test('omits a recording that starts during the requests of the list', async () => {
  const endedRecordings = await argus.client.listRecordings()
  const { activeRecordings } = argus.state
  argus.state.activeRecordings = []
  argus.overrides.use('/Control/RecordingGroups', (request, response, next) => {
    argus.state.activeRecordings = activeRecordings
    next()
  })

  expect(await argus.client.listRecordings()).toEqual(endedRecordings)
})

test('endedAfter requests only the titles that were recorded recently', async () => {
  Object.assign(stored, { Title: 'Last Year', ProgramStartTime: subYears(new Date(), 1) })

  await argus.client.listRecordings({ endedAfter: subHours(new Date(), 1).toISOString() })

  const requests = argus.listRequests('RecordingsForProgramTitle')
  const requestedTitles = requests.map(({ body }) => body.ProgramTitle)
  expect(requestedTitles).toContain('Deep Time')
  expect(requestedTitles).not.toContain('Last Year')
})

test('omits the active recording of a radio channel', async () => {
  for (const channel of argus.state.channels) channel.ChannelType = 1

  expect(await argus.client.listActiveRecordings()).toEqual([])
  expect(argus.state.activeRecordings).not.toEqual([])
})

test.each([
  ['an empty 200', (request, response) => response.end()],
  ['a 204', (request, response) => response.sendStatus(204)],
  ['the body null', (request, response) => response.json(null)],
  ['a 404', (request, response) => response.sendStatus(404)]
])('reads %s as an unknown recording', async (name, respond) => {
  argus.overrides.get('/Control/RecordingById/:id', respond)

  await expect(argus.client.getRecording({ recordingId }))
    .rejects.toThrow('This recording is no longer on the server')
})

test('treats a failed delete as done when the recording is gone', async () => {
  argus.overrides.delete('/Control/RecordingById/:id', (request, response, next) => {
    argus.state.recordings = []
    next()
  })

  expect(await argus.client.deleteRecording({ recordingId })).toBeNull()
})

test('rejects a failed delete when the recording remains', async () => {
  argus.overrides.delete('/Control/RecordingById/:id', (request, response) => {
    response.status(500).json({ detail: 'The file is in use.' })
  })

  await expect(argus.client.deleteRecording({ recordingId })).rejects.toThrow('The file is in use.')
})
