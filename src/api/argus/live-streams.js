import { startOfSecond } from 'date-fns'

import { ApiError } from '#app/api/api-error.js'
import { formatAddress } from '#app/api/transport.js'
import { fetchChannels, findChannel } from './channels.js'
import { toTimestamp } from './dates.js'
import { createNotFoundError, getJson, postJson } from './request.js'

const TUNE_RESULT = { succeeded: 0, noFreeCardFound: 1, channelTuneFailed: 2, isScrambled: 4 }
const END_REASONS_BY_TUNE_RESULT = {
  [TUNE_RESULT.channelTuneFailed]: 'source_failed',
  [TUNE_RESULT.isScrambled]: 'scrambled'
}
const ID_SEPARATOR = '|'
const DEFAULT_RTSP_PORT = 554
// A Windows machine name or a loopback address, neither of which a phone can rely on.
const LOCAL_RTSP_ORIGIN_PATTERN = /^rtsp:\/\/(?:[\w-]+|127\.0\.0\.1)(?::(\d+))?(?=\/)/i

/** @returns {Promise<import('#app/api/generated-types').components['schemas']['LiveStream']>} */
export async function tuneChannel (connection, { channelId }) {
  const channel = findChannel(await fetchChannels(connection), channelId)
  if (!channel) throw createNotFoundError('channel')

  const { LiveStreamResult: result, LiveStream: stream } = await postJson(
    connection, 'Control/TuneLiveStream', { Channel: channel, LiveStream: null }
  )
  if (result === TUNE_RESULT.succeeded) return toLiveStream(connection, stream)
  if (result === TUNE_RESULT.noFreeCardFound) {
    throw new ApiError({ code: 'no_tuner_available', message: 'No tuner available' })
  }

  const id = [channelId, new Date().toISOString()].join(ID_SEPARATOR)
  const endReason = END_REASONS_BY_TUNE_RESULT[result] ?? 'unknown'
  return { ...parseStreamId(id), state: 'failed', endReason }
}

/** Also sends the keep-alive, without which the server ends the stream after about a minute. */
export async function getLiveStream (connection, { liveStreamId }) {
  const stream = await findStream(connection, liveStreamId)
  const keepAlive = stream && await postJson(connection, 'Control/KeepStreamAlive', stream)
  if (keepAlive?.IsAlive) return toLiveStream(connection, stream)

  return { ...parseStreamId(liveStreamId), state: 'ended', endReason: 'unknown' }
}

export async function releaseLiveStream (connection, { liveStreamId }) {
  const stream = await findStream(connection, liveStreamId)
  if (stream) await postJson(connection, 'Control/StopLiveStream', stream)
  return null
}

async function findStream (connection, liveStreamId) {
  const streams = await getJson(connection, 'Control/GetLiveStreams')
  return streams.find((stream) => getStreamId(stream) === liveStreamId)
}

/**
 * The server identifies a stream by its URL, and reuses that URL for the next viewer. With the
 * channel and the start in the id, a late keep-alive or release cannot reach that viewer's stream.
 */
function getStreamId ({ Channel, StreamStartedTime, RtspUrl, TimeshiftFile }) {
  const startedAt = startOfSecond(toTimestamp(StreamStartedTime)).toISOString()
  return [Channel.ChannelId, startedAt, RtspUrl || TimeshiftFile].join(ID_SEPARATOR)
}

/** Returns the fields of a stream that remain known after the server has dropped it. */
function parseStreamId (id) {
  const [channelId, startedAt] = id.split(ID_SEPARATOR)
  if (!startedAt) throw createNotFoundError('live stream')
  return { id, channelId, startedAt, rtspUrl: null, httpUrl: null, tsPath: null }
}

function toLiveStream (connection, stream) {
  // The file is usually a `.tsbuffer` index, which video players cannot read.
  const isPlayableFile = /\.ts$/i.test(stream.TimeshiftFile)
  return {
    ...parseStreamId(getStreamId(stream)),
    state: 'live',
    endReason: null,
    rtspUrl: stream.RtspUrl ? resolveRtspUrl(connection, stream.RtspUrl) : null,
    tsPath: isPlayableFile ? stream.TimeshiftFile : null
  }
}

function resolveRtspUrl ({ host }, rtspUrl) {
  return rtspUrl.replace(
    LOCAL_RTSP_ORIGIN_PATTERN,
    (origin, port = DEFAULT_RTSP_PORT) => `rtsp://${formatAddress({ host, port })}`
  )
}
