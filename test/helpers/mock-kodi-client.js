import * as kodiClientModule from '#app/api/kodi/client.js'

const COMMAND_NAMES = [
  'castMedia', 'changeVolume', 'enterFullscreen', 'listTracks', 'pressKey', 'repeatKey', 'seekBy',
  'seekTo', 'sendText', 'setAudioTrack', 'setMuted', 'setPaused', 'setSubtitleTrack', 'stopPlayback'
]

/** Returns the status of a Kodi that plays a video. */
export function buildKodiStatus ({ player, ...overrides } = {}) {
  return {
    version: { major: 20, minor: 1 },
    volume: 65,
    isMuted: false,
    windowId: 10000,
    isFullscreen: false,
    player: {
      id: 1,
      file: 'smb://nas/tv/a.ts',
      label: 'a.ts',
      positionSec: 600,
      durationSec: 3480,
      isPaused: false,
      canSeek: true,
      ...player
    },
    ...overrides
  }
}

/** Makes the app use a Kodi client of Jest mocks that reports `status`, and returns that client. */
export function mockKodiClient (status = buildKodiStatus()) {
  const client = { getStatus: jest.fn().mockResolvedValue(status) }
  for (const name of COMMAND_NAMES) client[name] = jest.fn().mockResolvedValue()
  jest.spyOn(kodiClientModule, 'createKodiClient').mockReturnValue(client)
  return client
}
