import { statfs } from 'node:fs/promises'

import { getGuideExtent } from '#server/guide/queries.js'
import { listImportResults } from '#server/imports/queries.js'

async function getDiskUsage ({ config, logger }) {
  try {
    const { bsize, blocks, bavail } = await statfs(config.recordingsDirectory)
    return { totalBytes: blocks * bsize, freeBytes: bavail * bsize }
  } catch (error) {
    logger.warn({ err: error }, 'Cannot read the disk usage of RECORDINGS_DIRECTORY')
    return null
  }
}

async function getGuideStatus ({ database, importer }) {
  // Read first: once it is false, the queries below see the result of the import.
  const isImporting = importer.isImporting()
  const results = await listImportResults(database)
  const errorMessages = results.map(({ errorMessage }) => errorMessage).filter(Boolean)

  return {
    ...await getGuideExtent(database),
    lastImportAt: results.find(({ source }) => source === 'guide')?.succeededAt ?? null,
    lastImportError: errorMessages.join(' ') || null,
    isImporting,
    skipped: results.flatMap(({ skipped }) => skipped)
  }
}

/** Returns the ServerStatus object of the API. */
export async function getServerStatus ({ config, logger, database, importer, tunerPool }) {
  return {
    diskUsage: await getDiskUsage({ config, logger }),
    tunerCount: config.tunerCount,
    tuners: tunerPool.listTuners(),
    guide: await getGuideStatus({ database, importer })
  }
}
