import { clamp } from 'date-fns'

import { createCapture } from './capture.js'
import { classifyFileError } from './gap-reasons.js'
import { appendGap } from './gaps.js'
import { determineOutcome } from './outcome.js'
import { saveRecording } from './recorder-queries.js'
import { deleteRecordingFiles, statRecordingFile } from './recording-files.js'
import { createRetryQueue } from './retry-queue.js'
import { writeRecording } from './write-recording.js'

/**
 * Runs one new or resumed recording: writes its file until `capture` is closed, then stores its
 * outcome. `recording` is the current state; the database follows it whenever it is reachable.
 * `finished` resolves once the outcome is stored and planned for, or the session is suspended.
 */
export function startRecordingSession ({ recording, services, shutdownSignal }) {
  const { database, config, tunerPool, planStore, timeouts } = services
  const { recordingsDirectory } = config
  const logger = services.logger.child({ recordingId: recording.id, title: recording.title })
  const enqueue = createRetryQueue({ logger, timeouts, signal: shutdownSignal })
  const capture = createCapture({ recording, tunerPool, timeouts, onChange: saveState })
  let isSuspended = false

  function saveState () {
    return enqueue(() => saveRecording(database, recording))
  }

  async function saveAndReplan () {
    await saveState()
    await enqueue(() => planStore.replan({ isGuideUnchanged: true }))
  }

  async function run () {
    logger.info(recording.relativePath ? 'Recording resumed' : 'Recording started')
    try {
      const input = capture.output
      await writeRecording({ recordingsDirectory, recording, input, onCreate: saveAndReplan })
    } catch (error) {
      logger.error({ err: error }, 'Writing the recording failed')
      capture.close()
      appendGap(recording, { reason: classifyFileError(error), stopMs: recording.stop.getTime() })
    }
    if (isSuspended) return saveState()

    await inspectFile()
    const outcome = determineOutcome(recording)
    const { start, stop, recordedUntilMs } = recording
    Object.assign(recording, outcome)
    recording.stop = clamp(recordedUntilMs ?? Date.now(), { start, end: stop })
    logger.info(outcome, 'Recording ended')
    await saveAndReplan()
  }

  /** Replaces the count of buffered bytes with the size on disk, and removes an empty file. */
  async function inspectFile () {
    const { relativePath } = recording
    const stats = await statRecordingFile(recordingsDirectory, relativePath)
    recording.fileSizeBytes = stats?.size ?? 0
    if (!relativePath || recording.fileSizeBytes > 0) return

    recording.relativePath = null
    await deleteRecordingFiles(recordingsDirectory, relativePath)
      .catch((error) => logger.warn({ err: error }, 'Deleting the empty file failed'))
  }

  /** Closes the file and leaves the status `recording`, so that the next start resumes it. */
  function suspend () {
    if (capture.getState() === 'closed') return
    isSuspended = true
    capture.close()
  }

  return { recording, capture, saveState, saveAndReplan, suspend, finished: run() }
}
