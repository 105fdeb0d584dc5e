import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { WINDOW_IDS } from '#app/api/kodi/window-ids.js'
import { waitUntil } from '#test/helpers/wait-until.js'
import { client, waitForPositionAfter, waitForStatus } from './helpers/client.js'
import { SHARE_DIRECTORY } from './helpers/environment.js'
import { createSharedVideo } from './helpers/share.js'

const VIDEO_OSD_WINDOW_ID = 12901

let url
let playerId

beforeAll(async () => {
  url = await createSharedVideo('remote.ts')
  const subtitles = '1\n00:00:00,000 --> 00:05:00,000\nHello\n'
  await writeFile(join(SHARE_DIRECTORY, 'remote.eng.srt'), subtitles)
})

beforeEach(async () => {
  playerId = (await client.castMedia({ url, positionSec: 100 })).player.id
  await waitForPositionAfter(100)
})

function waitForTracks (isExpected) {
  return waitUntil(async () => isExpected(await client.listTracks(playerId)))
}

test('pauses', async () => {
  await client.setPaused(true)

  expect((await client.getStatus()).player.isPaused).toBe(true)
})

test('stops', async () => {
  await client.stopPlayback()

  expect((await client.getStatus()).player).toBeNull()
})

test('three quick taps of +30 s move 90 s', async () => {
  await Promise.all([client.seekBy(30), client.seekBy(30), client.seekBy(30)])

  const { player } = await client.getStatus()
  expect(player.positionSec).toBeGreaterThan(188)
  expect(player.positionSec).toBeLessThan(210)
})

test('seeks backward while paused', async () => {
  const { player: pausedPlayer } = await client.setPaused(true)

  await client.seekBy(-30)

  const { player } = await client.getStatus()
  expect(player.positionSec).toBeCloseTo(pausedPlayer.positionSec - 30, -1)
})

test('select opens the player menu during fullscreen video', async () => {
  await client.pressKey('select')

  const { windowId } = await waitForStatus((status) =>
    status.windowId !== WINDOW_IDS.fullscreenVideo
  )
  expect(windowId).toBe(VIDEO_OSD_WINDOW_ID)
})

test('down steps back during fullscreen video', async () => {
  await client.pressKey('down')

  await expect(waitForStatus(({ player }) => player.positionSec < 90)).resolves.toBeTruthy()
})

test('returns to the video after home has left it', async () => {
  await client.pressKey('home')
  await waitForStatus(({ isFullscreen }) => !isFullscreen)

  await client.enterFullscreen()

  await expect(waitForStatus(({ isFullscreen }) => isFullscreen)).resolves.toBeTruthy()
})

test('lowers the volume', async () => {
  const { volume } = await client.changeVolume(5)

  await client.changeVolume(-5)

  expect((await client.getStatus()).volume).toBe(volume - 5)
})

test('mutes and unmutes', async () => {
  expect(await client.setMuted(true)).toMatchObject({ isMuted: true })
  expect(await client.setMuted(false)).toMatchObject({ isMuted: false })
})

test('switches to the German audio track', async () => {
  const { audioTracks } = await client.listTracks(playerId)
  const { index } = audioTracks.find(({ language }) => language === 'ger')

  await client.setAudioTrack({ playerId, index })

  await expect(waitForTracks(({ audioIndex }) => audioIndex === index)).resolves.toBe(true)
})

test('turns subtitles off and on', async () => {
  await client.setSubtitleTrack({ playerId, index: null })
  await expect(waitForTracks(({ subtitleIndex }) => subtitleIndex === null)).resolves.toBe(true)

  await client.setSubtitleTrack({ playerId, index: 0 })
  await expect(waitForTracks(({ subtitleIndex }) => subtitleIndex === 0)).resolves.toBe(true)
})
