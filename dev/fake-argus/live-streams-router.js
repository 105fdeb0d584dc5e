import { Router } from 'express'

import { TUNER_COUNT } from './planner.js'
import { assertWholeObject } from './requests.js'

const LIVE_STREAM_RESULT = { succeeded: 0, noFreeCardFound: 1, isScrambled: 4 }
const CARD_IDS = Array.from({ length: TUNER_COUNT }, (_, index) => String(index + 1))

export function createLiveStreamsRouter ({ state, switches }) {
  const router = Router()

  // The recorder identifies a stream only by its URL, which the next stream on the card reuses.
  function findStream (received) {
    const stream = state.liveStreams.find(({ RtspUrl }) => RtspUrl === received.RtspUrl)
    if (stream) assertWholeObject(received, stream)
    return stream
  }

  function findFreeCardId () {
    const usedCardIds = [
      ...state.activeRecordings.map((active) => active.CardChannelAllocation.CardId),
      ...state.liveStreams.map((stream) => stream.CardId)
    ]
    return CARD_IDS.find((cardId) => switches.hasFreeTuner && !usedCardIds.includes(cardId))
  }

  router.post('/Control/TuneLiveStream', ({ body }, response) => {
    const channel = state.channels.find(({ ChannelId }) => ChannelId === body.Channel.ChannelId)
    if (!channel) throw new Error(`Unknown channel ${body.Channel.ChannelId}`)
    assertWholeObject(body.Channel, channel)

    const sendResult = (result, stream = null) =>
      response.json({ LiveStreamResult: result, LiveStream: stream })
    const cardId = findFreeCardId()
    if (!cardId) return sendResult(LIVE_STREAM_RESULT.noFreeCardFound)
    if (switches.isScrambled) return sendResult(LIVE_STREAM_RESULT.isScrambled)

    const stream = {
      Channel: channel,
      CardId: cardId,
      RtspUrl: state.rtspHost && `rtsp://${state.rtspHost}:554/stream${cardId}.0`,
      TimeshiftFile: String.raw`\\TVSERVER\Timeshift\live${cardId}-0${state.timeshiftExtension}`,
      StreamStartedTime: state.getNow(),
      StreamLastAliveTimeUtc: state.getNow()
    }
    state.liveStreams.push(stream)
    sendResult(LIVE_STREAM_RESULT.succeeded, stream)
  })

  router.get('/Control/GetLiveStreams', (request, response) => {
    response.json(state.liveStreams)
  })

  router.post('/Control/KeepStreamAlive', ({ body }, response) => {
    const stream = findStream(body)
    if (stream) stream.StreamLastAliveTimeUtc = state.getNow()
    response.json({ IsAlive: Boolean(stream) })
  })

  router.post('/Control/StopLiveStream', ({ body }, response) => {
    const stream = findStream(body)
    state.liveStreams = state.liveStreams.filter((other) => other !== stream)
    response.end()
  })

  return router
}
