// A poll is also the keep-alive on servers that need one, which expect it every 10 to 20 s.
const POLL_INTERVALS_MS = { tuning: 500, live: 10_000 }
const MAX_CONSECUTIVE_FAILURES = 6

/**
 * Polls `stream` for as long as its state is `whileState`, and resolves with the changed stream.
 * When the server stops answering, that stream has the `endReason` 'connection_lost'.
 * @param {object} options
 * @param {object} options.client The client of the server that tuned `stream`.
 * @param {import('#app/api/generated-types').components['schemas']['LiveStream']} options.stream
 * @param {'tuning' | 'live'} options.whileState
 * @param {(durationMs: number) => Promise<void>} options.delay Rejects to cancel the polling.
 */
export async function pollStream ({ client, stream, whileState, delay }) {
  let latestStream = stream
  let failureCount = 0

  while (latestStream.state === whileState) {
    await delay(POLL_INTERVALS_MS[whileState])
    try {
      latestStream = await client.getLiveStream({ liveStreamId: stream.id })
      failureCount = 0
    } catch (error) {
      // A server that has restarted no longer knows the stream.
      if (error.code === 'not_found') return markEnded(stream, 'unknown')
      failureCount += 1
      if (failureCount === MAX_CONSECUTIVE_FAILURES) return markEnded(stream, 'connection_lost')
    }
  }
  return latestStream
}

function markEnded (stream, endReason) {
  return { ...stream, state: 'ended', endReason }
}
