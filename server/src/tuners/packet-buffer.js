export const PACKET_SIZE_BYTES = 188

/**
 * Returns a function that takes consecutive chunks of a transport stream and calls `onPackets`
 * with whole packets only, so that a consumer can join or leave between any two calls.
 */
export function createPacketBuffer (onPackets) {
  let remainder = Buffer.alloc(0)

  return function appendChunk (chunk) {
    const bytes = remainder.length === 0 ? chunk : Buffer.concat([remainder, chunk])
    const alignedLength = bytes.length - (bytes.length % PACKET_SIZE_BYTES)
    remainder = bytes.subarray(alignedLength)
    if (alignedLength > 0) onPackets(bytes.subarray(0, alignedLength))
  }
}
