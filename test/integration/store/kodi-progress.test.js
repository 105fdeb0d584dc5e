import express from 'express'

import { castToMediaCenter } from '#app/store/kodi-cast.js'
import { sendKodiCommand } from '#app/store/kodi-commands.js'
import { pollingStopped } from '#app/store/kodi-polling.js'
import { saveMediaCenter, selectMediaCenters } from '#app/store/media-centers.js'
import { getRecording, listRecordings } from '#app/store/recordings.js'
import { serverApi } from '#app/store/server-api.js'
import { buildRecording } from '#test/helpers/api-factories.js'
import { startFakeKodi } from '#test/helpers/fake-kodi.js'
import { addStubServer, createTestStore, runQuery } from '#test/helpers/store.js'

const RECORDING_URL = 'smb://nas/tv/a.ts'
const recording = buildRecording({ filePath: String.raw`\\nas\tv\a.ts`, lastPositionSec: 600 })

let kodi
let store
let savedChanges

beforeEach(async () => {
  const fakeKodi = await startFakeKodi()
  kodi = fakeKodi.kodi
  store = await createTestStore()
  savedChanges = []

  const { router } = await addStubServer(store)
  router.get('/recordings', (request, response) => response.json([recording]))
  router.get('/recordings/:id', (request, response) => response.json(recording))
  router.patch('/recordings/:id', express.json(), (request, response) => {
    savedChanges.push(request.body)
    response.json({ ...recording, ...request.body })
  })
  await runQuery(store, listRecordings)
  await store.dispatch(saveMediaCenter({ name: 'Living room', ...fakeKodi.connection }))
})

async function pollAtPosition (positionSec, overrides) {
  kodi.startPlayback({ file: RECORDING_URL, positionSec, durationSec: 3600, ...overrides })
  const clock = jest.spyOn(Date, 'now').mockReturnValue(kodi.state.playback.positionSetAtMs)
  await store.dispatch(sendKodiCommand((client) => client.getStatus()))
  clock.mockRestore()
}

const stopPlayback = () => store.dispatch(sendKodiCommand((client) => client.stopPlayback()))

function castMedia (media) {
  return store.dispatch(castToMediaCenter(selectMediaCenters(store.getState())[0], media))
}

async function listSavedChanges () {
  await Promise.all(store.dispatch(serverApi.util.getRunningMutationsThunk()))
  return savedChanges
}

test('saves once per 30 s of playback', async () => {
  for (const positionSec of [600, 610, 620, 630, 640]) await pollAtPosition(positionSec)

  expect(await listSavedChanges()).toEqual([{ lastPositionSec: 630 }])
})

test('saves once when playback pauses', async () => {
  await pollAtPosition(600)

  await pollAtPosition(605, { isPaused: true })
  await pollAtPosition(605, { isPaused: true })

  expect(await listSavedChanges()).toEqual([{ lastPositionSec: 605 }])
})

test('saves the last position when playback stops', async () => {
  await pollAtPosition(600)
  await pollAtPosition(610)

  await stopPlayback()

  expect(await listSavedChanges()).toEqual([{ lastPositionSec: 610 }])
})

test('saves the last position when the app stops polling', async () => {
  await pollAtPosition(600)
  await pollAtPosition(610)

  store.dispatch(pollingStopped())

  expect(await listSavedChanges()).toEqual([{ lastPositionSec: 610 }])
})

test('saves the last position when another cast replaces the recording', async () => {
  await pollAtPosition(600)
  await pollAtPosition(610)

  await castMedia({ url: 'rtsp://nas/stream', title: 'News' })

  expect(await listSavedChanges()).toEqual([{ lastPositionSec: 610 }])
})

test('marks a recording that plays to its end as watched', async () => {
  await pollAtPosition(600)
  await pollAtPosition(3599)

  await stopPlayback()

  expect(await listSavedChanges()).toEqual([{ isWatched: true, lastPositionSec: 0 }])
})

test('the end of a file that was cast while growing is not the end of its recording', async () => {
  await runQuery(store, getRecording, { recordingId: recording.id })
  await castMedia({ url: RECORDING_URL, recording: { ...recording, status: 'recording' } })

  await pollAtPosition(1799, { durationSec: 1800 })

  expect(await listSavedChanges()).toEqual([{ lastPositionSec: 1799 }])
})

test('a TV left paused does not overwrite a later saved position', async () => {
  await pollAtPosition(100, { isPaused: true })

  await stopPlayback()

  expect(await listSavedChanges()).toEqual([])
})

test('saves the position that the TV reached while the app was closed', async () => {
  await pollAtPosition(2400, { isPaused: true })

  expect(await listSavedChanges()).toEqual([{ lastPositionSec: 2400 }])
})

test('saves the position of a cast whose address is in no list', async () => {
  const file = 'http://nas/growing.ts'
  await runQuery(store, getRecording, { recordingId: recording.id })
  await castMedia({ url: file, title: recording.title, recording })

  await pollAtPosition(90, { file })

  expect(await listSavedChanges()).toEqual([{ lastPositionSec: 90 }])
})

test('saves nothing for a file that is not a recording', async () => {
  await pollAtPosition(900, { file: 'smb://nas/movies/b.mkv' })

  await stopPlayback()

  expect(await listSavedChanges()).toEqual([])
})
