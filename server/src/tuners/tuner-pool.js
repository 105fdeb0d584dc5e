import pLimit from 'p-limit'

import { createTuner } from './tuner.js'

/**
 * @typedef {object} Consumer A recording or a live stream.
 * @property {string} [recordingTitle] Present for a recording, which is never preempted.
 * @property {(packets: Buffer) => void} onPackets Receives whole packets. Must not block.
 * @property {(reason: string) => void} onFailure The source failed and the tuner will reconnect.
 * @property {() => void} [onPreempt] A recording took the tuner of this live stream.
 */

/** Shares `config.tunerCount` tuners between consumers; those of one channel use one tuner. */
export function createTunerPool ({ config, logger, timeouts }) {
  const tunersByChannelId = new Map()
  // A network tuner refuses a connection beyond its count, so a new tuner connects only after
  // the ffmpeg of the one that it replaces has exited.
  const limitConnections = pLimit(config.tunerCount)
  const pendingRuns = new Set()

  /**
   * Adds `consumer` to the channel's tuner. A recording preempts live streams if necessary.
   * @param {{ channel: object, consumer: Consumer, tunedAt?: Date }} options `tunedAt` is the
   *   origin of the timestamps, and applies only if the channel is not tuned yet.
   * @returns {{ tunedAt: Date, release: () => void } | null} Null if no tuner is available.
   */
  function acquireTuner ({ channel, consumer, tunedAt }) {
    if (!tunersByChannelId.has(channel.id)) {
      if (isFull() && isRecording(consumer)) preemptLiveTuner()
      if (isFull()) return null
      openTuner({ channel, tunedAt: tunedAt ?? new Date() })
    }
    const tuner = tunersByChannelId.get(channel.id)
    tuner.consumers.add(consumer)
    return { tunedAt: tuner.tunedAt, release: () => removeConsumer(tuner, consumer) }
  }

  function isFull () {
    return tunersByChannelId.size >= config.tunerCount
  }

  function openTuner ({ channel, tunedAt }) {
    const tuner = createTuner({ channel, tunedAt, logger, timeouts })
    tunersByChannelId.set(channel.id, tuner)
    const run = limitConnections(tuner.run).finally(() => pendingRuns.delete(run))
    pendingRuns.add(run)
  }

  function removeConsumer (tuner, consumer) {
    const wasConsumer = tuner.consumers.delete(consumer)
    if (!wasConsumer || tuner.consumers.size > 0) return
    tunersByChannelId.delete(tuner.channel.id)
    tuner.close()
  }

  function preemptLiveTuner () {
    const [tuner] = [...tunersByChannelId.values()]
      .filter(({ consumers }) => ![...consumers].some(isRecording))
      .sort((left, right) => left.consumers.size - right.consumers.size)

    for (const consumer of tuner?.consumers ?? []) {
      removeConsumer(tuner, consumer)
      consumer.onPreempt()
    }
  }

  /** Makes the next reconnect of a tuned channel use its current URL and headers. */
  function updateChannel (channel) {
    const tuner = tunersByChannelId.get(channel.id)
    if (tuner) tuner.channel = channel
  }

  function listTuners () {
    return [...tunersByChannelId.values()].map(({ channel, consumers }) => {
      const recordings = [...consumers].filter(isRecording)
      return {
        channelId: channel.id,
        channelName: channel.displayName,
        recordingTitles: recordings.map(({ recordingTitle }) => recordingTitle),
        liveStreamCount: consumers.size - recordings.length
      }
    })
  }

  async function stop () {
    for (const tuner of tunersByChannelId.values()) tuner.close()
    await Promise.all(pendingRuns)
  }

  return { acquireTuner, updateChannel, listTuners, stop }
}

function isRecording (consumer) {
  return consumer.recordingTitle !== undefined
}
