const HLS_URL_PATTERN = /^https?:.*\.m3u8/i
const MAX_PLAYLIST_LENGTH = 1_000_000

/**
 * Returns the index of the variant with the highest bandwidth, or null unless the channel is an
 * HLS master playlist. Without that index, ffmpeg downloads every variant.
 */
export async function findBestVariantIndex ({ channel, timeoutMs, signal }) {
  if (!HLS_URL_PATTERN.test(channel.streamUrl)) return null

  // Node 20 can garbage-collect an AbortSignal.timeout() that only AbortSignal.any() refers to.
  const timeoutController = new AbortController()
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs)
  const requestSignal = AbortSignal.any([signal, timeoutController.signal])
  // ffmpeg requests the same URL next, and reports the failure.
  const playlist = await fetchPlaylist({ channel, signal: requestSignal }).catch(() => '')
  clearTimeout(timer)

  const variantTags = playlist.match(/^#EXT-X-STREAM-INF:.*/gm)
  if (!variantTags) return null

  const bandwidths = variantTags.map((tag) => Number(tag.match(/[:, ]BANDWIDTH=(\d+)/)?.[1] ?? 0))
  return bandwidths.indexOf(Math.max(...bandwidths))
}

async function fetchPlaylist ({ channel, signal }) {
  const response = await fetch(channel.streamUrl, { headers: channel.requestHeaders, signal })
  let playlist = ''
  for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
    playlist += text
    // Some providers answer a playlist URL with an endless transport stream.
    if (!playlist.startsWith('#') || playlist.length > MAX_PLAYLIST_LENGTH) return ''
  }
  return playlist
}
