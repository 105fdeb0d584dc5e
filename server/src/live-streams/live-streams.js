import { randomUUID } from 'node:crypto'

import { ProblemError } from '#server/http/problem.js'
import { listChannelSources } from '#server/tuners/queries.js'
import { startLiveStream } from './live-stream.js'

// Ended streams are retained so that the app can ask why a stream ended.
const MAX_ENDED_STREAM_COUNT = 100

/** Creates the in-memory registry of running and recently ended live streams. */
export function createLiveStreams ({ database, logger, tunerPool, timeouts }) {
  const streamsById = new Map()
  const endedStreamIds = []

  async function tuneChannel ({ id = randomUUID(), channelId }) {
    const [channel] = await listChannelSources(database, [channelId])
    if (streamsById.has(id)) return streamsById.get(id)
    if (!channel || channel.isHidden) {
      throw new ProblemError({ code: 'not_found', detail: 'This channel is not in the playlist.' })
    }

    const stream = startLiveStream({ id, channel, tunerPool, timeouts, onEnd: retainEndedStream })
    if (!stream) {
      throw new ProblemError({
        code: 'no_tuner_available',
        detail: 'All tuners are in use on other channels.'
      })
    }
    streamsById.set(id, stream)
    logger.info({ liveStreamId: id, channelName: channel.displayName }, 'Live stream started')
    return stream
  }

  function retainEndedStream ({ id, endReason }) {
    logger.info({ liveStreamId: id, endReason }, 'Live stream ended')
    endedStreamIds.push(id)
    if (endedStreamIds.length > MAX_ENDED_STREAM_COUNT) streamsById.delete(endedStreamIds.shift())
  }

  function findStream (id) {
    return streamsById.get(id)
  }

  function findRunningStreamByToken (token) {
    return [...streamsById.values()].find((stream) => stream.token === token && !stream.endReason)
  }

  function stop () {
    for (const stream of streamsById.values()) stream.end('released')
  }

  return { tuneChannel, findStream, findRunningStreamByToken, stop }
}
