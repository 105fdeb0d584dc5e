import { access } from 'node:fs/promises'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'

import { createRecordingFile, reopenRecordingFile } from '#server/recordings/recording-files.js'
import { isTransientFileError } from './file-errors.js'

const DISK_RETRY_DELAY_MS = 2000

/**
 * Writes `input` to the recording's file until it ends. A recording without `relativePath` gets
 * a new file, after which `onCreate` is called. After a transient error, the file is reopened and
 * the write repeated for as long as `input` is open. Rejects with an error of `node:fs`.
 */
export async function writeRecording ({
  recordingsDirectory, recording, input, logger, timeouts, onCreate
}) {
  const { diskRetryDelayMs = DISK_RETRY_DELAY_MS } = timeouts
  let fileHandle = null

  async function openFile () {
    if (recording.relativePath) {
      fileHandle = await reopenRecordingFile(recordingsDirectory, recording.relativePath)
      return
    }
    const file = await createRecordingFile(recordingsDirectory, recording)
    fileHandle = file.fileHandle
    recording.relativePath = file.relativePath
    onCreate()
  }

  async function appendPackets (packets) {
    if (!fileHandle) await openFile()
    await fileHandle.appendFile(packets)
  }

  async function retryOperation (operation) {
    while (true) {
      try {
        return await operation()
      } catch (error) {
        // Closing usually fails for the same cause, and releases the descriptor regardless.
        await fileHandle?.close().catch(() => null)
        fileHandle = null
        if (!isTransientFileError(error) || input.writableEnded) throw error
        logger.warn({ err: error }, 'Writing the recording failed and will be retried')
        await setTimeout(diskRetryDelayMs)
      }
    }
  }

  await retryOperation(openFile)
  for await (const packets of input) await retryOperation(() => appendPackets(packets))
  await fileHandle.close()
  // Writes to a deleted file succeed.
  await access(path.join(recordingsDirectory, recording.relativePath))
}
