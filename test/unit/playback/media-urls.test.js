import { getLiveStreamUrl, getRecordingUrl } from '#app/playback/media-urls.js'
import { buildRecording } from '#test/helpers/api-factories.js'

const FILE_PATH = String.raw`\\nas\tv\a.ts`
const SHARE_URL = 'smb://nas/tv/a.ts'
const HTTP_URL = 'http://nas:49943/a.ts'
const RTSP_URL = 'rtsp://nas/stream1'

describe('getRecordingUrl', () => {
  test.each([
    { status: 'complete', httpUrl: HTTP_URL, prefersStreaming: false, expected: SHARE_URL },
    { status: 'complete', httpUrl: HTTP_URL, prefersStreaming: true, expected: HTTP_URL },
    { status: 'complete', httpUrl: null, prefersStreaming: true, expected: SHARE_URL },
    { status: 'recording', httpUrl: HTTP_URL, prefersStreaming: false, expected: HTTP_URL },
    { status: 'recording', httpUrl: null, prefersStreaming: false, expected: SHARE_URL }
  ])(
    'returns $expected for status $status, httpUrl $httpUrl, prefersStreaming $prefersStreaming',
    ({ status, httpUrl, prefersStreaming, expected }) => {
      const recording = buildRecording({ filePath: FILE_PATH, status, httpUrl })

      expect(getRecordingUrl(recording, { shareMappings: [], prefersStreaming })).toBe(expected)
    }
  )
})

describe('getLiveStreamUrl', () => {
  test.each([
    { rtspUrl: RTSP_URL, httpUrl: HTTP_URL, tsPath: FILE_PATH, expected: RTSP_URL },
    { rtspUrl: null, httpUrl: HTTP_URL, tsPath: FILE_PATH, expected: HTTP_URL },
    { rtspUrl: null, httpUrl: null, tsPath: FILE_PATH, expected: SHARE_URL },
    { rtspUrl: null, httpUrl: null, tsPath: null, expected: null }
  ])('returns the first present source, $expected', ({ expected, ...liveStream }) => {
    expect(getLiveStreamUrl(liveStream, [])).toBe(expected)
  })
})
