import { randomUUID } from 'node:crypto'

import { addHours, addMinutes } from 'date-fns'

import { runInTransaction } from '#server/database.js'
import { copyPrograms } from '#server/guide/copy-programs.js'
import { normalizeTitle } from '#server/guide/normalize-title.js'
import { createProgramId } from '#server/guide/program-id.js'

/** Inserts a channel after the existing ones. The default URL is a closed loopback port. */
export async function insertChannel (database, overrides = {}) {
  const channel = {
    id: randomUUID(),
    displayName: 'Channel One',
    number: null,
    groupNames: [],
    streamUrl: 'http://127.0.0.1:1/stream.ts',
    requestHeaders: {},
    isHidden: false,
    ...overrides
  }
  await database.query(
    `INSERT INTO channels
       (id, display_name, number, group_names, stream_url, request_headers, is_hidden,
        playlist_index)
     VALUES ($1, $2, $3, $4, $5, $6, $7, (SELECT count(*) FROM channels))`,
    [
      channel.id, channel.displayName, channel.number, channel.groupNames, channel.streamUrl,
      channel.requestHeaders, channel.isHidden
    ]
  )
  return channel
}

/** Inserts a program on `overrides.channelId`. By default it starts in an hour and runs 30 min. */
export async function insertProgram (database, overrides) {
  const start = overrides.start ?? addHours(new Date(), 1)
  const program = {
    title: 'Evening News',
    episodeTitle: null,
    seasonNumber: null,
    episodeNumber: null,
    episodeKey: null,
    description: null,
    category: null,
    imageUrl: null,
    start,
    stop: addMinutes(start, 30),
    ...overrides
  }
  const row = {
    ...program,
    normalizedTitle: normalizeTitle(program.title),
    normalizedEpisodeTitle: program.episodeTitle && normalizeTitle(program.episodeTitle)
  }
  await runInTransaction(database, (client) =>
    copyPrograms(client, { tableName: 'programs', programBatches: [[row]] })
  )
  return { id: createProgramId(program), ...program }
}
