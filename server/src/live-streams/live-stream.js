import { randomUUID } from 'node:crypto'
import { finished } from 'node:stream'

const LIVE_IDLE_TIMEOUT_MS = 60_000
const LIVE_RECOVERY_TIMEOUT_MS = 30_000
// An HLS source starts with a burst of three segments, which a player reads in real time.
const MAX_VIEWER_BACKLOG_BYTES = 64 * 1024 * 1024

/**
 * Tunes `channel` and relays its packets to the HTTP responses passed to `addViewer`.
 * Returns null if no tuner is available.
 */
export function startLiveStream ({ id, channel, tunerPool, timeouts, onEnd }) {
  const {
    liveIdleTimeoutMs = LIVE_IDLE_TIMEOUT_MS,
    liveRecoveryTimeoutMs = LIVE_RECOVERY_TIMEOUT_MS
  } = timeouts

  const lease = tunerPool.acquireTuner({
    channel,
    consumer: {
      onPackets: relayPackets,
      onFailure: handleSourceFailure,
      onPreempt: () => end('preempted')
    }
  })
  if (!lease) return null

  const stream = {
    id,
    channelId: channel.id,
    token: randomUUID(),
    startedAt: new Date(),
    state: 'tuning',
    endReason: null,
    addViewer,
    end
  }
  const viewers = new Set()
  let idleTimer = setTimeout(end, liveIdleTimeoutMs, 'idle')
  let recoveryTimer = null

  function relayPackets (packets) {
    stream.state = 'live'
    clearTimeout(recoveryTimer)
    recoveryTimer = null

    for (const viewer of viewers) {
      if (viewer.writableLength > MAX_VIEWER_BACKLOG_BYTES) viewer.destroy()
      else viewer.write(packets)
    }
  }

  function handleSourceFailure () {
    if (stream.state === 'tuning') end('source_failed')
    else recoveryTimer ??= setTimeout(end, liveRecoveryTimeoutMs, 'source_failed')
  }

  function addViewer (response) {
    viewers.add(response)
    clearTimeout(idleTimer)
    // At a low bit rate, a viewer that has stopped reading takes hours to reach the backlog limit.
    response.setTimeout(liveIdleTimeoutMs, () => response.destroy())

    finished(response, () => {
      viewers.delete(response)
      if (viewers.size > 0 || stream.endReason) return
      idleTimer = setTimeout(end, liveIdleTimeoutMs, 'idle')
    })
  }

  function end (endReason) {
    if (stream.endReason) return
    stream.endReason = endReason
    stream.state = endReason === 'source_failed' ? 'failed' : 'ended'

    clearTimeout(idleTimer)
    clearTimeout(recoveryTimer)
    lease.release()
    for (const viewer of viewers) viewer.end()
    onEnd(stream)
  }

  return stream
}
