import { pipeline } from 'node:stream/promises'
import { setImmediate } from 'node:timers/promises'

import copyStreams from 'pg-copy-streams'

import { hashBigrams } from './bigrams.js'
import { createProgramId } from './program-id.js'

const COLUMNS = `
  id, channel_id, title, normalized_title, episode_title, normalized_episode_title,
  season_number, episode_number, episode_key, description, category, image_url,
  start_at, stop_at, search_bigrams`

// An unquoted empty field is NULL.
function quoteField (text) {
  return typeof text === 'string' ? `"${text.replace(/"/g, '""')}"` : ''
}

function formatRow (program) {
  const searchText = `${program.normalizedTitle} ${program.normalizedEpisodeTitle ?? ''}`
  const fields = [
    createProgramId(program),
    quoteField(program.channelId),
    quoteField(program.title),
    quoteField(program.normalizedTitle),
    quoteField(program.episodeTitle),
    quoteField(program.normalizedEpisodeTitle),
    program.seasonNumber,
    program.episodeNumber,
    quoteField(program.episodeKey),
    quoteField(program.description),
    quoteField(program.category),
    quoteField(program.imageUrl),
    new Date(program.start).toISOString(),
    program.stop === null ? 'infinity' : new Date(program.stop).toISOString(),
    quoteField(`{${hashBigrams(searchText).join(',')}}`)
  ]
  return `${fields.join(',')}\n`
}

async function * formatBatches (programBatches) {
  for await (const programs of programBatches) {
    yield programs.map(formatRow).join('')
    // Lets the socket send its buffer, so PostgreSQL inserts while the next batch is parsed.
    await setImmediate()
  }
}

/**
 * Inserts programs with one COPY. A null `stop` is stored as 'infinity'.
 * @param {import('pg').PoolClient} client
 * @param {object} options
 * @param {string} options.tableName
 * @param {AsyncIterable<object[]> | Iterable<object[]>} options.programBatches
 */
export async function copyPrograms (client, { tableName, programBatches }) {
  const copyStream = copyStreams.from(`COPY ${tableName} (${COLUMNS}) FROM STDIN (FORMAT csv)`)
  await pipeline(formatBatches(programBatches), client.query(copyStream))
}
