import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createPacketBuffer, PACKET_SIZE_BYTES } from '#server/tuners/packet-buffer.js'

test('passes on every whole packet in order, however the input is chunked', () => {
  const chunkLists = fc.array(fc.uint8Array({ maxLength: 600, size: 'max' }))

  fc.assert(fc.property(chunkLists, (chunks) => {
    const outputChunks = []
    const appendChunk = createPacketBuffer((packets) => outputChunks.push(packets))

    for (const chunk of chunks) appendChunk(Buffer.from(chunk))

    const input = Buffer.concat(chunks)
    const packetCount = Math.floor(input.length / PACKET_SIZE_BYTES)
    const expectedBytes = input.subarray(0, packetCount * PACKET_SIZE_BYTES)
    assert.deepEqual(Buffer.concat(outputChunks), expectedBytes)
    assert.ok(outputChunks.every((packets) => packets.length % PACKET_SIZE_BYTES === 0))
  }), { seed: 188 })
})
