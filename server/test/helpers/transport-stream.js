import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { PACKET_SIZE_BYTES } from '#server/tuners/packet-buffer.js'

const SYNC_BYTE = 0x47

export function splitPackets (bytes) {
  const packets = []
  for (let offset = 0; offset < bytes.length; offset += PACKET_SIZE_BYTES) {
    packets.push(bytes.subarray(offset, offset + PACKET_SIZE_BYTES))
  }
  return packets
}

export function readPacketId (packet) {
  return packet.readUInt16BE(1) & 0x1fff
}

export function hasWholePackets (bytes) {
  return bytes.length > 0 && splitPackets(bytes)
    .every((packet) => packet.length === PACKET_SIZE_BYTES && packet[0] === SYNC_BYTE)
}

/** Counts the positions at which the continuity counters show that packets are missing. */
export function countContinuityErrors (bytes) {
  const countersByPacketId = new Map()
  let errorCount = 0
  for (const packet of splitPackets(bytes)) {
    const hasPayload = (packet[3] & 0x10) !== 0
    if (!hasPayload) continue
    const counter = packet[3] & 0x0f
    const previousCounter = countersByPacketId.get(readPacketId(packet))
    if (previousCounter !== undefined && counter !== (previousCounter + 1) % 16) errorCount++
    countersByPacketId.set(readPacketId(packet), counter)
  }
  return errorCount
}

/** Returns the container format, duration, tracks and video decoding times of a media file. */
export async function probeFile (filePath) {
  const entries = 'format=format_name,duration:stream=codec_name,width,height' +
    ':stream_tags=language:packet=codec_type,dts_time'
  const probeArguments = ['-loglevel', 'quiet', '-show_entries', entries, '-of', 'json', filePath]
  const { stdout } = await promisify(execFile)('ffprobe', probeArguments, { maxBuffer: 50_000_000 })
  const { format, streams, packets } = JSON.parse(stdout)

  return {
    formatName: format.format_name,
    durationSec: Number(format.duration),
    videoSize: `${streams[0].width}x${streams[0].height}`,
    codecNames: streams.map((stream) => stream.codec_name),
    languages: streams.flatMap((stream) => stream.tags?.language ?? []),
    videoTimesSec: packets
      .filter((packet) => packet.codec_type === 'video' && packet.dts_time)
      .map((packet) => Number(packet.dts_time))
  }
}

export function isAscending (values) {
  return values.length > 1 && values.slice(1).every((value, index) => value > values[index])
}
