import assert from 'node:assert/strict'
import { mkdtemp, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { test } from 'node:test'

import fc from 'fast-check'

import { createRecordingFile } from '#server/recordings/recording-files.js'
import { insertChannel } from '#test/helpers/guide-factories.js'
import { scheduleProgram, startRecorderServer, waitForVideo } from '#test/helpers/recorder.js'
import { buildRecording } from '#test/helpers/recording-factories.js'
import { startStreamSource } from '#test/helpers/stream-source.js'

const LOCAL_START = new Date(2027, 0, 4, 20, 15)
const ILLEGAL_NAME_PATTERN =
  /[<>:"/\\|?*\p{Control}]|^[. ]|[. ]$|^$|^(con|prn|aux|nul|com\d|lpt\d)(\.|$)|%[\da-f]{2}/iu

function assertLegalPaths (relativePaths) {
  for (const relativePath of relativePaths) {
    const names = relativePath.split('/')
    assert.equal(names.length, 2)
    assert.ok(Buffer.byteLength(relativePath) <= 230, relativePath)
    for (const name of names) assert.doesNotMatch(name, ILLEGAL_NAME_PATTERN)
  }
  const distinctPaths = new Set(relativePaths.map((relativePath) => relativePath.toUpperCase()))
  assert.equal(distinctPaths.size, relativePaths.length)
}

/** Creates the files of simultaneous recordings in a new directory, and returns their paths. */
async function createFiles (programs) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'aircheck-test-'))
  try {
    return await Promise.all(programs.map(async (program) => {
      const recording = buildRecording({ start: LOCAL_START, ...program })
      const { fileHandle, relativePath } = await createRecordingFile(directory, recording)
      await fileHandle.close()
      return relativePath
    }))
  } finally {
    await rm(directory, { recursive: true })
  }
}

test('names a file by title, episode and local start time', async () => {
  const relativePaths = await createFiles([
    { title: 'Harbour', seasonNumber: 2, episodeNumber: 5, episodeTitle: 'Low Tide' }
  ])

  assert.deepEqual(relativePaths, ['Harbour/Harbour - S02E05 - Low Tide - 2027-01-04 2015.ts'])
})

for (const [title, expectedName] of [
  ['NCIS: Hawai\'i', 'NCIS Hawai\'i'],
  ['AC/DC? 100% #1', 'AC DC 100% #1'],
  ['../x', 'x'],
  ['S.W.A.T.', 'S.W.A.T'],
  ['Ünï 日本', 'Ünï 日本'],
  ['NUL', 'Recording'],
  ['???', 'Recording']
]) {
  test(`stores the title ${title} in the directory ${expectedName}`, async () => {
    const [relativePath] = await createFiles([{ title }])

    assert.equal(path.dirname(relativePath), expectedName)
  })
}

test('titles that differ only in case share a directory and get distinct files', async () => {
  const relativePaths = await createFiles([{ title: 'News' }, { title: 'NEWS' }])

  assert.deepEqual(relativePaths, [
    'News/News - 2027-01-04 2015.ts',
    'News/NEWS - 2027-01-04 2015 (2).ts'
  ])
})

test('any titles give legal and distinct SMB names', async () => {
  const fragment = fc.oneof(
    fc.constantFrom('.', '..', '/', '\\', ' ', '\u00a0', ':', '\0', '%', '20', 'con', 'CON', 'ß'),
    fc.string({ unit: 'binary', maxLength: 100, size: 'max' })
  )
  const text = fc.array(fragment, { maxLength: 5 }).map((fragments) => fragments.join(''))
  const program = fc.record({ title: text, episodeTitle: fc.option(text) })

  await fc.assert(fc.asyncProperty(program, async ({ title, episodeTitle }) => {
    const titles = [title, title, title.toUpperCase(), title.normalize('NFD')]
    assertLegalPaths(await createFiles(titles.map((title) => ({ title, episodeTitle }))))
  }), { seed: 445 })
})

test('records awkward titles to legal files and shows the titles unchanged', async (t) => {
  const { streamUrl } = await startStreamSource(t)
  const server = await startRecorderServer(t)
  const channel = await insertChannel(server.database, { streamUrl })
  const titles = ['NCIS: Hawai\'i', 'AC/DC? 100% #1', '../x', 'é'.repeat(300), 'é'.repeat(301)]

  const recordings = []
  for (const title of titles) {
    recordings.push(await waitForVideo(server, await scheduleProgram(server, { channel, title })))
  }

  assert.deepEqual(recordings.map(({ title }) => title), titles)
  const { recordingsDirectory } = server.config
  assertLegalPaths(recordings.map(({ filePath }) => path.relative(recordingsDirectory, filePath)))
})
