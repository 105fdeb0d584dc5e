import { differenceInSeconds } from 'date-fns'

import { getLiveStreamUrl, getRecordingUrl } from '#app/playback/media-urls.js'
import { waitUntil } from '#test/helpers/wait-until.js'
import { client, waitForPositionAfter } from './helpers/client.js'
import { startRecordingServer } from './helpers/server.js'

const PLAYBACK_OPTIONS = { shareMappings: [], prefersStreaming: false }
const RECORDED_DURATION_SEC = 12

jest.setTimeout(120_000)

let server
let programs

beforeAll(async () => {
  server = await startRecordingServer()
  programs = await waitUntil(async () => {
    const matches = await server.client.searchPrograms({ query: 'Stories' })
    return matches.length > 0 && matches
  })
})

afterAll(() => server.stop())

/** Schedules the running `program` and resolves with its recording once that has some video. */
async function startRecording ({ id: programId, title, channelId }) {
  await server.client.createSchedule({ schedule: { name: title, type: 'once', programId } })
  const { recordingId } = await waitUntil(async () => {
    const activeRecordings = await server.client.listActiveRecordings()
    return activeRecordings.find((recording) => recording.channelId === channelId)
  })
  return waitUntil(async () => {
    const recording = await server.client.getRecording({ recordingId })
    return differenceInSeconds(new Date(), recording.start) >= RECORDED_DURATION_SEC && recording
  })
}

test('plays a file that the server has recorded, from the share', async () => {
  const { id: recordingId } = await startRecording(programs[0])
  await server.client.stopRecording({ recordingId })
  const recording = await server.client.getRecording({ recordingId })

  await client.castMedia({ url: getRecordingUrl(recording, PLAYBACK_OPTIONS) })

  const player = await waitForPositionAfter(1)
  expect(player.file).toMatch(/^smb:.*Café Stories #1/)
})

test('plays a live stream', async () => {
  const liveStream = await server.client.tuneChannel({ channelId: programs[1].channelId })

  await client.castMedia({ url: getLiveStreamUrl(liveStream, []) })

  expect(await waitForPositionAfter(5)).toMatchObject({ file: liveStream.httpUrl, canSeek: false })
})

test('plays a growing recording past its length at open', async () => {
  const recording = await startRecording(programs[2])

  await client.castMedia({ url: getRecordingUrl(recording, PLAYBACK_OPTIONS) })

  const lengthAtOpenSec = differenceInSeconds(new Date(), recording.start)
  const player = await waitForPositionAfter(lengthAtOpenSec + 2, { timeoutMs: 60_000 })
  expect(player.file).toBe(recording.httpUrl)
})
