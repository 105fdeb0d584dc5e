export const SOURCE_FAILURES = {
  closed: 'The channel’s stream was interrupted',
  silent: 'The channel sent no video',
  unreachable: 'The tuner or provider could not be reached',
  denied: 'The tuner or provider refused access to the channel',
  notFound: 'The tuner or provider does not have this channel',
  unavailable: 'The tuner or provider was busy or had no signal',
  unreadable: 'The channel’s stream is not in a supported format',
  emptyAudioTrack: 'An audio track of the channel is empty',
  ffmpegUnavailable: 'The server could not start ffmpeg'
}

const STDERR_PATTERNS = [
  [/Server returned 40[13]/, SOURCE_FAILURES.denied],
  [/Server returned 404/, SOURCE_FAILURES.notFound],
  [/Server returned/, SOURCE_FAILURES.unavailable],
  [/Connection to .* failed|Failed to resolve hostname/, SOURCE_FAILURES.unreachable],
  [/timed out/, SOURCE_FAILURES.silent],
  [/sample rate not set/i, SOURCE_FAILURES.emptyAudioTrack],
  [/Invalid data found|not on whitelist|Protocol not found/, SOURCE_FAILURES.unreadable],
  [/does not contain any stream/, SOURCE_FAILURES.silent]
]

/**
 * Maps the stderr of an ffmpeg that wrote no output to one of `SOURCE_FAILURES`. The stderr
 * itself must not be shown, because it quotes the provider URL with its credentials.
 */
export function classifySourceFailure (stderr) {
  const match = STDERR_PATTERNS.find(([pattern]) => pattern.test(stderr))
  return match?.[1] ?? SOURCE_FAILURES.closed
}
