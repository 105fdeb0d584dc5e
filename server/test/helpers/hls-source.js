import { PACKET_SIZE_BYTES } from '#server/tuners/packet-buffer.js'
import { CLIP_DURATION_SEC } from './media-clips.js'
import { startSourceServer } from './source-server.js'

const WINDOW_SEGMENT_COUNT = 3
const MASTER_PLAYLIST = `#EXTM3U
#EXT-X-STREAM-INF:AVERAGE-BANDWIDTH=9000000,BANDWIDTH=800000
low/index.m3u8
#EXT-X-STREAM-INF:BANDWIDTH=5000000
high/index.m3u8
#EXT-X-STREAM-INF:BANDWIDTH=2000000
medium/index.m3u8
`

/** Starts a live HLS source that publishes one second of `clip` per second. */
export async function startHlsSource (testContext, { clip }) {
  const packetsPerSegment = Math.floor(clip.length / PACKET_SIZE_BYTES / CLIP_DURATION_SEC)
  const segmentBytes = packetsPerSegment * PACKET_SIZE_BYTES
  let startMs

  const source = await startSourceServer(testContext, ({ url }, response) => {
    startMs ??= performance.now()
    if (url === '/master.m3u8') return response.end(MASTER_PLAYLIST)
    if (url.endsWith('.m3u8')) {
      return response.end(buildMediaPlaylist(Math.floor((performance.now() - startMs) / 1000)))
    }
    const offset = Number(url.match(/(\d+)\.ts$/)[1]) * segmentBytes
    response.end(clip.subarray(offset, offset + segmentBytes))
  })

  return {
    ...source,
    streamUrl: `${source.origin}/high/index.m3u8`,
    masterPlaylistUrl: `${source.origin}/master.m3u8`
  }
}

function buildMediaPlaylist (firstIndex) {
  const lines = ['#EXTM3U', '#EXT-X-TARGETDURATION:1', `#EXT-X-MEDIA-SEQUENCE:${firstIndex}`]
  for (let index = firstIndex; index < firstIndex + WINDOW_SEGMENT_COUNT; index++) {
    lines.push('#EXTINF:1,', `${index}.ts`)
  }
  return `${lines.join('\n')}\n`
}
