import pLimit from 'p-limit'

import { startRecordingSession } from './recording-session.js'
import { createThumbnail } from './thumbnail.js'

/** Holds each recording session until it has finished, and then creates its thumbnail. */
export function createSessionRegistry ({ services, shutdownSignal }) {
  const { database, config, logger } = services
  const sessionsByProgramId = new Map()
  const runSerially = pLimit(1)
  const pendingCleanups = new Set()

  function startSession (recording) {
    const session = startRecordingSession({ recording, services, shutdownSignal })
    sessionsByProgramId.set(recording.programId, session)

    const cleanup = cleanUpSession(session)
      .catch((error) => logger.error({ err: error }, 'Creating a thumbnail failed'))
      .finally(() => pendingCleanups.delete(cleanup))
    pendingCleanups.add(cleanup)
    return session
  }

  async function cleanUpSession ({ recording, finished }) {
    await finished
    sessionsByProgramId.delete(recording.programId)
    if (recording.status === 'recording') return
    await runSerially(() => createThumbnail({ database, config, recording }))
  }

  function listSessions () {
    return [...sessionsByProgramId.values()]
  }

  function hasProgram (programId) {
    return sessionsByProgramId.has(programId)
  }

  function findSession (recordingId) {
    return listSessions().find(({ recording }) => recording.id === recordingId)
  }

  async function suspendSessions () {
    for (const session of listSessions()) session.suspend()
    await Promise.all(pendingCleanups)
  }

  return { startSession, listSessions, hasProgram, findSession, suspendSessions }
}
