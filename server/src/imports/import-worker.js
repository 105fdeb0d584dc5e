// Entry point of the worker thread. Parsing takes seconds, and the main thread copies video.
import { parentPort, workerData } from 'node:worker_threads'

import { importPlaylist } from '#server/channels/import-playlist.js'
import { createDatabase, isDatabaseUnavailable } from '#server/database.js'
import { importGuide } from '#server/guide/import-guide.js'
import { createLogger } from '#server/logger.js'
import { SourceError } from './source-error.js'

function describeFailure (error) {
  if (error instanceof SourceError) return { reason: error.message }
  if (isDatabaseUnavailable(error)) return { reason: 'The database was not reachable.', error }
  return { reason: 'Something went wrong on the server. See its log.', error }
}

async function captureResult (source, importPromise) {
  try {
    return { source, ...await importPromise }
  } catch (error) {
    return { source, failure: describeFailure(error) }
  }
}

async function importSources ({ database, config }) {
  const playlistResult = await captureResult(
    'playlist',
    importPlaylist({ database, location: config.playlistUrl })
  )

  // After a playlist failure, the stored channels still get the new guide if its URL is known.
  const guideUrl = config.guideUrl ?? playlistResult.guideUrl
  if (playlistResult.failure && !guideUrl) return [playlistResult]

  const guideResult = await captureResult('guide', importGuide({
    database,
    location: guideUrl,
    timeZone: config.guideTimeZone,
    language: config.guideLanguage
  }))
  return [playlistResult, guideResult]
}

const { config } = workerData
// The COPY lasts as long as the download, so queries have no timeout. The main thread limits the
// duration of the whole import, logs its failures and terminates this thread.
const database = createDatabase({
  databaseUrl: config.databaseUrl,
  logger: createLogger({ level: 'silent' }),
  queryTimeoutMs: 0
})
parentPort.postMessage(await importSources({ database, config }))
