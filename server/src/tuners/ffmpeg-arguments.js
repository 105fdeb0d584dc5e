// Applies to redirects and HLS segments too, so a source cannot make ffmpeg read a local file.
const PROTOCOL_WHITELIST = [
  'http', 'https', 'httpproxy', 'tcp', 'tls', 'crypto', 'data',
  'udp', 'rtp', 'rtmp', 'rtmps', 'mmsh', 'mmst', 'srt'
]
const SHORT_PROBE_US = 1_000_000
const FULL_PROBE_US = 5_000_000
// By default the muxer holds all output for up to 10 s while a track has no packet, which is
// usual for subtitles and for video before its first key frame.
const MAX_INTERLEAVE_DELTA_US = 200_000

/**
 * Returns the arguments with which ffmpeg remuxes a source to MPEG-TS on stdout.
 * @param {object} options
 * @param {{ streamUrl: string, requestHeaders: Record<string, string> }} options.channel
 * @param {number | null} options.variantIndex Variant of an HLS master playlist.
 * @param {boolean} options.isFullProbe Probes longer and omits audio tracks that carry no data.
 * @param {number} options.timestampOffsetMs Added to the output timestamps.
 * @param {number} options.timeoutMs Read timeout. It also ends an ffmpeg whose parent was killed.
 */
export function buildFfmpegArguments ({
  channel, variantIndex, isFullProbe, timestampOffsetMs, timeoutMs
}) {
  const input = variantIndex === null ? '0' : `0:p:${variantIndex}`

  return [
    '-nostdin',
    '-loglevel', 'error',
    '-protocol_whitelist', PROTOCOL_WHITELIST.join(','),
    ...buildTimeoutArguments(channel.streamUrl, timeoutMs),
    '-analyzeduration', String(isFullProbe ? FULL_PROBE_US : SHORT_PROBE_US),
    ...buildHeaderArguments(channel),
    '-i', channel.streamUrl,
    '-map', `${input}:v:0?`,
    '-map', isFullProbe ? `${input}:a:u?` : `${input}:a?`,
    '-map', `${input}:s?`,
    '-codec', 'copy',
    '-max_interleave_delta', String(MAX_INTERLEAVE_DELTA_US),
    '-output_ts_offset', `${timestampOffsetMs}ms`,
    '-f', 'mpegts',
    'pipe:1'
  ]
}

// ffmpeg exits when it is given an option that the protocol does not have.
function buildTimeoutArguments (streamUrl, timeoutMs) {
  if (/^rtp:/i.test(streamUrl)) return []
  const option = /^(rtsps?|udp):/i.test(streamUrl) ? '-timeout' : '-rw_timeout'
  return [option, String(timeoutMs * 1000)]
}

function buildHeaderArguments ({ streamUrl, requestHeaders }) {
  const headerLines = Object.entries(requestHeaders)
    .map(([name, value]) => `${name}: ${value}`)
    .filter((line) => !/\p{Control}/u.test(line))

  if (headerLines.length === 0 || !/^https?:/i.test(streamUrl)) return []
  return ['-headers', `${headerLines.join('\r\n')}\r\n`]
}
