import { clamp } from 'date-fns'

import { deleteRecordingFiles, statRecordingFile } from '#server/recordings/recording-files.js'
import { createCapture } from './capture.js'
import { classifyFileError } from './file-errors.js'
import { determineOutcome } from './outcome.js'
import { saveRecording } from './queries.js'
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
  let isKnownToPlanner = false

  function saveState () {
    return enqueue(() => saveRecording(database, recording))
  }

  async function saveAndReplan () {
    await saveState()
    await enqueue(() => planStore.replan({ isGuideUnchanged: true }))
    isKnownToPlanner = true
  }

  async function run () {
    logger.info(recording.relativePath ? 'Recording resumed' : 'Recording started')
    saveAndReplan()
    try {
      await writeRecording({
        recordingsDirectory, recording, input: capture.output, logger, timeouts, onCreate: saveState
      })
    } catch (error) {
      logger.error({ err: error }, 'Writing the recording failed')
      if (!isSuspended) capture.abort(classifyFileError(error))
    }
    if (isSuspended) return saveState()

    await inspectFile().catch((error) => logger.warn({ err: error }, 'Inspecting the file failed'))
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
    // A missing file keeps its path, because it returns if its disk was only unmounted.
    if (!stats || stats.size > 0) return

    recording.relativePath = null
    await deleteRecordingFiles(recordingsDirectory, relativePath)
  }

  /** Closes the file and leaves the status `recording`, so that the next start resumes it. */
  function suspend () {
    if (capture.getState() === 'closed') return
    isSuspended = true
    capture.close()
  }

  return {
    recording,
    capture,
    saveState,
    saveAndReplan,
    suspend,
    isKnownToPlanner: () => isKnownToPlanner,
    finished: run()
  }
}
