import { createArgusClient } from '#app/api/argus/client.js'
import { getLiveStreamUrl } from '#app/playback/media-urls.js'
import { startFakeArgus } from '#test/helpers/fake-argus.js'

let argus

const tuneChannel = () => argus.client.tuneChannel({ channelId: argus.state.channels[0].ChannelId })

beforeEach(async () => {
  argus = await startFakeArgus()
})
afterEach(() => argus.stop())

test('getLiveStream keeps a stream alive beyond the timeout of the server', async () => {
  const { id: liveStreamId } = await tuneChannel()
  argus.advanceClock({ minutes: 0.75 })
  await argus.client.getLiveStream({ liveStreamId })
  argus.advanceClock({ minutes: 0.75 })

  expect(await argus.client.getLiveStream({ liveStreamId })).toMatchObject({ state: 'live' })
})

test('reports a stream that the server has dropped as ended', async () => {
  const { id: liveStreamId, startedAt } = await tuneChannel()
  argus.advanceClock({ minutes: 1.5 })

  expect(await argus.client.getLiveStream({ liveStreamId }))
    .toMatchObject({ state: 'ended', startedAt, rtspUrl: null })
})

test('a new client can release a stream by its id', async () => {
  const { id: liveStreamId } = await tuneChannel()

  await createArgusClient(argus.connection).releaseLiveStream({ liveStreamId })

  expect(argus.state.liveStreams).toEqual([])
})

test('a late release does not stop the next stream at the same URL', async () => {
  const expired = await tuneChannel()
  argus.advanceClock({ minutes: 2 })
  const next = await tuneChannel()

  await argus.client.releaseLiveStream({ liveStreamId: expired.id })

  expect(await argus.client.getLiveStream({ liveStreamId: next.id }))
    .toMatchObject({ state: 'live', rtspUrl: expired.rtspUrl })
})

test('reports a scrambled channel as a failed stream', async () => {
  argus.switches.isScrambled = true

  expect(await tuneChannel()).toMatchObject({ state: 'failed', endReason: 'scrambled' })
})

test('says that no tuner is available', async () => {
  argus.switches.hasFreeTuner = false

  await expect(tuneChannel()).rejects.toThrow('No tuner available')
})

test.each([
  ['TVSERVER', '127.0.0.1'],
  ['192.0.2.7', '192.0.2.7'],
  ['recorder.example', 'recorder.example']
])('gives the RTSP host %s to the player as %s', async (rtspHost, expectedHost) => {
  argus.state.rtspHost = rtspHost

  expect((await tuneChannel()).rtspUrl).toMatch(`rtsp://${expectedHost}:554/stream`)
})

test('does not offer a .tsbuffer index as tsPath', async () => {
  expect((await tuneChannel()).tsPath).toBeNull()
})

test('plays the .ts timeshift file from its share when there is no RTSP URL', async () => {
  Object.assign(argus.state, { rtspHost: null, timeshiftExtension: '.ts' })

  const url = getLiveStreamUrl(await tuneChannel(), [])

  expect(url).toMatch(/^smb:\/\/TVSERVER\/Timeshift\/live\d-0\.ts$/)
})
