import { ProblemError } from '#server/http/problem.js'
import { deleteRecordingRow, findRecording, isPathReused } from './queries.js'
import { deleteRecordingFiles } from './recording-files.js'
import { requireRecording } from './require-recording.js'

/**
 * Deletes an ended recording. If its file cannot be deleted, the recording stays listed.
 * Rejects with a ProblemError: `not_found`, `recording_active` or `internal_error`.
 */
export async function deleteRecording ({ database, config, recordingId, alsoDeleteFile }) {
  const { status, relativePath } = requireRecording(await findRecording(database, recordingId))
  if (status === 'recording') {
    throw new ProblemError({
      code: 'recording_active',
      detail: 'This program is still being recorded. Stop the recording first.'
    })
  }

  if (alsoDeleteFile && relativePath && !await isPathReused(database, recordingId)) {
    try {
      await deleteRecordingFiles(config.recordingsDirectory, relativePath)
    } catch (error) {
      throw new ProblemError({
        code: 'internal_error',
        detail: 'The server could not delete the file from the recordings folder.',
        cause: error
      })
    }
  }
  await deleteRecordingRow(database, recordingId)
}
