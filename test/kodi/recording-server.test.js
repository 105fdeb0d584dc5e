import { differenceInSeconds } from 'date-fns'

import { createAircheckClient } from '#app/api/aircheck/client.js'
import { getLiveStreamUrl, getRecordingUrl } from '#app/playback/media-urls.js'
import { forkServer } from '#test/helpers/fork-server.js'
import { waitUntil } from '#test/helpers/wait-until.js'
import { client, waitForPositionAfter } from './helpers/client.js'

const PLAYBACK_OPTIONS = { shareMappings: [], prefersStreaming: false }
const RECORDED_DURATION_SEC = 12

let server
let serverClient
let programs

beforeAll(async () => {
  server = await forkServer(require.resolve('./helpers/server-process.js'))
  serverClient = createAircheckClient(server.connection)
  programs = await waitUntil(async () => {
    const matches = await serverClient.searchPrograms({ query: 'Stories' })
    return matches.length > 0 && matches
  })
})

afterAll(() => server.stop())

/** Schedules the running `program` and resolves with its recording once that has some video. */
async function startRecording ({ id: programId, title, channelId }) {
  await serverClient.createSchedule({ schedule: { name: title, type: 'once', programId } })
  const { recordingId } = await waitUntil(async () => {
    const activeRecordings = await serverClient.listActiveRecordings()
    return activeRecordings.find((recording) => recording.channelId === channelId)
  })
  return waitUntil(async () => {
    const recording = await serverClient.getRecording({ recordingId })
    return differenceInSeconds(new Date(), recording.start) >= RECORDED_DURATION_SEC && recording
  })
}

test('plays a file that the server has recorded, from the share', async () => {
  const { id: recordingId } = await startRecording(programs[0])
  await serverClient.stopRecording({ recordingId })
  const recording = await serverClient.getRecording({ recordingId })

  await client.castMedia({ url: getRecordingUrl(recording, PLAYBACK_OPTIONS) })

  const player = await waitForPositionAfter(1)
  expect(player.file).toMatch(/^smb:.*Café Stories #1/)
})

test('plays a live stream', async () => {
  const liveStream = await serverClient.tuneChannel({ channelId: programs[1].channelId })

  await client.castMedia({ url: getLiveStreamUrl(liveStream, []) })

  expect(await waitForPositionAfter(5)).toMatchObject({ file: liveStream.httpUrl, canSeek: false })
})

test('plays a growing recording past its length at open', async () => {
  const recording = await startRecording(programs[2])

  await client.castMedia({ url: getRecordingUrl(recording, PLAYBACK_OPTIONS) })

  const lengthAtOpenSec = differenceInSeconds(new Date(), recording.start)
  const player = await waitForPositionAfter(lengthAtOpenSec + 2)
  expect(player.file).toBe(recording.httpUrl)
})
