import { text } from 'node:stream/consumers'

import { runInTransaction } from '#server/database.js'
import { readSource } from '#server/imports/read-source.js'
import { assignChannelIds } from './assign-channel-ids.js'
import { parsePlaylist } from './parse-playlist.js'
import { listStoredChannels, replaceChannels } from './queries.js'

const MAX_PLAYLIST_SIZE_MB = 32

/** Replaces the channels with those of the playlist at `location`, in one transaction. */
export async function importPlaylist ({ database, location }) {
  const textChunks = readSource({ location, maxSizeMb: MAX_PLAYLIST_SIZE_MB })
  const { channels, guideUrl, skipped } = parsePlaylist(await text(textChunks))

  await runInTransaction(database, async (client) => {
    const storedChannels = await listStoredChannels(client)
    await replaceChannels(client, assignChannelIds(channels, storedChannels))
  })
  return { entryCount: channels.length, skipped, guideUrl }
}
