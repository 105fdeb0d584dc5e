import { NativeModules } from 'react-native'

import { videoPlayer } from '#app/native/video-player.js'

const VIDEO = { url: 'smb://nas/tv/a.ts', title: 'Night Tram' }
const EMPTY_RESULT = { isOk: false, action: null, extras: {} }
const MPV_ACTION = 'is.xyz.mpv.MPVActivity.result'
const NO_PLAYER_ERROR = Object.assign(new Error('No Activity found'), { code: 'no_player' })

const startPlayer = jest.fn()
NativeModules.VideoIntent = { startPlayer }

beforeEach(() => startPlayer.mockReset().mockResolvedValue(EMPTY_RESULT))

test.each([
  [undefined, 0],
  [null, 0],
  [90.0004, 90_000]
])('sends positionSec %s as %i whole milliseconds', async (positionSec, positionMs) => {
  await videoPlayer.openVideo({ ...VIDEO, positionSec })

  expect(startPlayer).toHaveBeenCalledWith(VIDEO.url, 'video/mp2t', 'Night Tram', positionMs)
})

test('rejects with no_player when no app accepts an smb URL', async () => {
  startPlayer.mockRejectedValueOnce(NO_PLAYER_ERROR)

  await expect(videoPlayer.openVideo(VIDEO)).rejects.toMatchObject({ code: 'no_player' })
})

test('retries an rtsp URL without a MIME type', async () => {
  startPlayer.mockRejectedValueOnce(NO_PLAYER_ERROR)

  await videoPlayer.openVideo({ ...VIDEO, url: 'rtsp://nas/stream1' })

  expect(startPlayer.mock.calls.map(([, mimeType]) => mimeType)).toEqual(['video/mp2t', null])
})

test.each([
  {
    name: 'VLC',
    result: { isOk: true, extras: { extra_position: 600_000, extra_duration: 3_600_000 } },
    expected: { positionSec: 600, durationSec: 3600, isCompleted: false }
  },
  {
    name: 'VLC with unknown times',
    result: { isOk: true, extras: { extra_position: 0, extra_duration: -1 } },
    expected: { positionSec: null, durationSec: null, isCompleted: false }
  },
  {
    name: 'mpv',
    result: { isOk: true, action: MPV_ACTION, extras: { position: 1500, duration: 60_000 } },
    expected: { positionSec: 1.5, durationSec: 60, isCompleted: false }
  },
  {
    name: 'mpv at the end of the file',
    result: { isOk: true, action: MPV_ACTION, extras: {} },
    expected: { positionSec: null, durationSec: null, isCompleted: true }
  },
  {
    name: 'mpv after a failed start',
    result: { isOk: false, action: MPV_ACTION, extras: {} },
    expected: { positionSec: null, durationSec: null, isCompleted: false }
  },
  {
    name: 'Just Player at the end of the file',
    result: { isOk: true, extras: { end_by: 'playback_completion' } },
    expected: { positionSec: null, durationSec: null, isCompleted: true }
  },
  {
    name: 'a player that reports nothing',
    result: { isOk: true, action: null, extras: {} },
    expected: { positionSec: null, durationSec: null, isCompleted: false }
  }
])('parses the result of $name', async ({ result, expected }) => {
  startPlayer.mockResolvedValueOnce(result)

  expect(await videoPlayer.openVideo(VIDEO)).toEqual(expected)
})
