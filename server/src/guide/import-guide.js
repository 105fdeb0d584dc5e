import { listStoredChannels } from '#server/channels/queries.js'
import { runInTransaction } from '#server/database.js'
import { readSource } from '#server/imports/read-source.js'
import { createSkipReport } from '#server/imports/skip-report.js'
import { SourceError } from '#server/imports/source-error.js'
import { copyPrograms } from './copy-programs.js'
import {
  createImportTable, indexImportTable, replaceProgramsTable, resolveMissingStops
} from './import-queries.js'
import { parseGuide } from './parse-guide.js'
import { getGuideExtent } from './queries.js'

const MAX_GUIDE_SIZE_MB = 2048

/**
 * Replaces the programs with those of the XMLTV guide at `location`, in one transaction.
 * @throws {SourceError} When the guide is unusable. The previous programs stay.
 */
export async function importGuide ({ database, location, timeZone, language }) {
  if (!location) throw new SourceError('The playlist names no guide. Set GUIDE_URL on the server.')

  const channels = (await listStoredChannels(database)).filter(({ isHidden }) => !isHidden)
  if (channels.length === 0) throw new SourceError('There are no channels yet.')

  const skipReport = createSkipReport('guide')
  const textChunks = readSource({ location, maxSizeMb: MAX_GUIDE_SIZE_MB })
  const programBatches = parseGuide(textChunks, { channels, timeZone, language, skipReport })

  return runInTransaction(database, async (client) => {
    await createImportTable(client)
    await copyPrograms(client, { tableName: 'imported_programs', programBatches })
    await indexImportTable(client)
    for (const title of await resolveMissingStops(client)) skipReport.add('No end time', title)

    const { programCount, lastProgramStop } = await getGuideExtent(client, 'imported_programs')
    if (programCount === 0) {
      throw new SourceError(`It has no usable programs. ${skipReport.summarize()}`)
    }
    if (lastProgramStop <= new Date()) throw new SourceError('All of its programs are in the past.')

    await replaceProgramsTable(client)
    return { entryCount: programCount, skipped: skipReport.list() }
  })
}
