import { startFakeKodi } from '#test/helpers/fake-kodi.js'

let kodi
let client

beforeEach(async () => {
  ({ kodi, client } = await startFakeKodi())
  kodi.startPlayback({ file: 'smb://nas/tv/a.ts' })
})

test('pausing twice leaves the player paused', async () => {
  await client.setPaused(true)
  await client.setPaused(true)

  expect(kodi.getPlayback().isPaused).toBe(true)
})

test('stopPlayback resolves after the player has closed', async () => {
  await client.stopPlayback()

  expect(kodi.getPlayback()).toBeNull()
})

test('pausing after playback has ended resolves without a player', async () => {
  await client.stopPlayback()

  expect(await client.setPaused(true)).toMatchObject({ player: null })
})

test('quick volume taps sum', async () => {
  kodi.state.volume = 50

  await Promise.all([client.changeVolume(5), client.changeVolume(5)])

  expect(kodi.state.volume).toBe(60)
})

test.each([[98, 5, 100], [2, -5, 0]])('clamps volume %i + %i to %i', async (
  volume, offset, expectedVolume
) => {
  kodi.state.volume = volume

  expect(await client.changeVolume(offset)).toMatchObject({ volume: expectedVolume })
})

test('raising the volume unmutes', async () => {
  await client.setMuted(true)

  await client.changeVolume(5)

  expect(kodi.state.isMuted).toBe(false)
})

test('choosing a subtitle track also turns subtitles on', async () => {
  await client.setSubtitleTrack({ playerId: 1, index: 1 })

  expect(await client.listTracks(1)).toMatchObject({ subtitleIndex: 1 })
})

test('a null subtitle index turns subtitles off', async () => {
  await client.setSubtitleTrack({ playerId: 1, index: 0 })

  await client.setSubtitleTrack({ playerId: 1, index: null })

  expect(await client.listTracks(1)).toMatchObject({ subtitleIndex: null })
})
