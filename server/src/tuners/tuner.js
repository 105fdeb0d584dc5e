import { setTimeout } from 'node:timers/promises'

import { receiveChannel } from './receive-channel.js'

// Longer than the pause between two HLS segments, which is up to about 10 s.
const SOURCE_TIMEOUT_MS = 20_000
const RECONNECT_DELAY_MS = 500
const MAX_BACKOFF_FACTOR = 10
const STABLE_CONNECTION_MS = 30_000

/**
 * Creates the receiver of one channel. `run()` passes the source's packets to all `consumers`
 * and reconnects after every failure. It resolves once `close()` has ended ffmpeg.
 */
export function createTuner ({ channel, tunedAt, logger, timeouts }) {
  const { sourceTimeoutMs = SOURCE_TIMEOUT_MS, reconnectDelayMs = RECONNECT_DELAY_MS } = timeouts
  const abortController = new AbortController()
  const { signal } = abortController
  const consumers = new Set()
  const tuner = { channel, tunedAt, consumers, run, close: () => abortController.abort() }

  function distributePackets (packets) {
    for (const consumer of consumers) consumer.onPackets(packets)
  }

  async function run () {
    let backoffFactor = 1
    while (!signal.aborted) {
      const connectedAtMs = Date.now()
      const failure = await receiveChannel({
        channel: tuner.channel,
        tunedAt,
        timeoutMs: sourceTimeoutMs,
        signal,
        onPackets: distributePackets
      })
      if (signal.aborted) return

      logger.warn({ channelName: channel.displayName, ...failure }, 'Source failed')
      for (const consumer of consumers) consumer.onFailure(failure.reason)

      if (Date.now() - connectedAtMs > STABLE_CONNECTION_MS) backoffFactor = 1
      // The delay rejects only on abort, which the loop condition handles.
      await setTimeout(reconnectDelayMs * backoffFactor, null, { signal }).catch(() => null)
      backoffFactor = Math.min(2 * backoffFactor, MAX_BACKOFF_FACTOR)
    }
  }

  return tuner
}
