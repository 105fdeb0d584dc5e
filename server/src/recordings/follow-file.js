import { setTimeout } from 'node:timers/promises'

const CHUNK_SIZE_BYTES = 256 * 1024
const POLL_INTERVAL_MS = 200

/** Yields the content of a file from its start, and waits for more while `isGrowing()` is true. */
export async function * followFile ({ fileHandle, isGrowing }) {
  while (true) {
    // Checked before the read, so that the bytes of the last write are not missed.
    const wasGrowing = isGrowing()
    const { buffer, bytesRead } = await fileHandle.read(Buffer.allocUnsafe(CHUNK_SIZE_BYTES))
    if (bytesRead > 0) yield buffer.subarray(0, bytesRead)
    else if (wasGrowing) await setTimeout(POLL_INTERVAL_MS)
    else return
  }
}
