/** Returns the channels of the current playlist as the API describes them. */
export async function listChannels (database) {
  const { rows } = await database.query(
    `SELECT id, display_name AS "displayName", number, logo_url AS "logoUrl",
       group_names AS "groupIds"
     FROM channels
     WHERE NOT is_hidden
     ORDER BY playlist_index`
  )
  return rows
}

/** Returns the groups in the order of their first channel. The name of a group is its id. */
export async function listChannelGroups (database) {
  const { rows } = await database.query(
    `SELECT name AS id, name
     FROM channels, unnest(group_names) WITH ORDINALITY AS channel_groups (name, group_index)
     WHERE NOT is_hidden
     GROUP BY name
     ORDER BY min(ARRAY[playlist_index, group_index])`
  )
  return rows
}

/** Returns what the imports match channels by, for hidden channels too. */
export async function listStoredChannels (database) {
  const { rows } = await database.query(
    `SELECT id, display_name AS "displayName", number, stream_url AS "streamUrl",
       tvg_id AS "tvgId", tvg_name AS "tvgName", guide_shift_min AS "guideShiftMin",
       is_hidden AS "isHidden"
     FROM channels
     ORDER BY playlist_index`
  )
  return rows
}

/** Stores `channels` in their order and hides all others. `client` is in a transaction. */
export async function replaceChannels (client, channels) {
  const indexedChannels = channels.map((channel, playlistIndex) => ({ ...channel, playlistIndex }))

  await client.query('UPDATE channels SET is_hidden = true WHERE NOT is_hidden')
  await client.query(
    `INSERT INTO channels (
       id, display_name, number, logo_url, group_names, stream_url, request_headers, tvg_id,
       tvg_name, guide_shift_min, playlist_index
     )
     SELECT * FROM json_to_recordset($1) AS channel (
       id text, "displayName" text, number text, "logoUrl" text, "groupNames" text[],
       "streamUrl" text, "requestHeaders" jsonb, "tvgId" text, "tvgName" text,
       "guideShiftMin" integer, "playlistIndex" integer
     )
     ON CONFLICT (id) DO UPDATE SET
       display_name = excluded.display_name,
       number = excluded.number,
       logo_url = excluded.logo_url,
       group_names = excluded.group_names,
       stream_url = excluded.stream_url,
       request_headers = excluded.request_headers,
       tvg_id = excluded.tvg_id,
       tvg_name = excluded.tvg_name,
       guide_shift_min = excluded.guide_shift_min,
       playlist_index = excluded.playlist_index,
       is_hidden = false`,
    [JSON.stringify(indexedChannels)]
  )
}
