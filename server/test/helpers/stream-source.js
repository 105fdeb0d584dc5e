import { PACKET_SIZE_BYTES } from '#server/tuners/packet-buffer.js'
import { CLIP_DURATION_SEC, getClip } from './media-clips.js'
import { startSourceServer } from './source-server.js'

const SEND_INTERVAL_MS = 20

/**
 * Starts a network tuner that sends a clip in real time to each request. While `source.status`
 * is not 200, it responds with that status instead.
 */
export async function startStreamSource (testContext, { clip } = {}) {
  const bytes = clip ?? await getClip()
  const source = await startSourceServer(testContext, (request, response) => {
    response.writeHead(source.status)
    if (source.status === 200) sendInRealTime(bytes, response)
    else response.end()
  })
  return Object.assign(source, { status: 200 })
}

function sendInRealTime (clip, response) {
  const packetsPerMs = clip.length / PACKET_SIZE_BYTES / (CLIP_DURATION_SEC * 1000)
  const startMs = performance.now()
  let offset = 0

  const timer = setInterval(() => {
    const endOffset = Math.floor((performance.now() - startMs) * packetsPerMs) * PACKET_SIZE_BYTES
    response.write(clip.subarray(offset, endOffset))
    offset = endOffset
  }, SEND_INTERVAL_MS)
  response.on('close', () => clearInterval(timer))
}
