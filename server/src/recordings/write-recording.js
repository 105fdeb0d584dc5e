import { access } from 'node:fs/promises'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'

import { createRecordingFile, reopenRecordingFile } from './recording-files.js'

const WRITE_BATCH_BYTES = 1024 * 1024

/**
 * Writes `input` to the recording's file until it ends. A recording without `relativePath` gets
 * a new file, after which `onCreate` is called. Rejects with an error of `node:fs`.
 */
export async function writeRecording ({ recordingsDirectory, recording, input, onCreate }) {
  async function openFile () {
    if (recording.relativePath) {
      return reopenRecordingFile(recordingsDirectory, recording.relativePath)
    }
    const { fileHandle, relativePath } = await createRecordingFile(recordingsDirectory, recording)
    recording.relativePath = relativePath
    onCreate()
    return fileHandle
  }

  const fileHandle = await openFile()
  await pipeline(input, fileHandle.createWriteStream({ highWaterMark: WRITE_BATCH_BYTES }))
  // Writes to a deleted file succeed.
  await access(path.join(recordingsDirectory, recording.relativePath))
}
