/** Returns what a tuner needs to receive each channel. `streamUrl` can hold credentials. */
export async function listChannelSources (database, channelIds) {
  const { rows } = await database.query(
    `SELECT id, display_name AS "displayName", stream_url AS "streamUrl",
       request_headers AS "requestHeaders", is_hidden AS "isHidden"
     FROM channels
     WHERE id = ANY ($1)`,
    [channelIds]
  )
  return rows
}
