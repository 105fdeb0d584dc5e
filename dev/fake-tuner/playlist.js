/** Returns the M3U playlist of `channels`, with URLs under `origin`. */
export function formatPlaylist ({ channels, origin }) {
  const entries = channels.map(({ key, name, groups }, index) => {
    const attributes = [
      `tvg-id="${key}"`,
      `tvg-chno="${index + 1}"`,
      `tvg-logo="${origin}/logos/${key}.png"`,
      `group-title="${groups.join(';')}"`
    ]
    return `#EXTINF:-1 ${attributes.join(' ')},${name}\n${origin}/streams/${key}.ts\n`
  })
  return `#EXTM3U\n${entries.join('')}`
}
