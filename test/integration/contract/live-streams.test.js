import { randomUUID } from 'node:crypto'

import { waitUntil } from '#test/helpers/wait-until.js'
import { describeEachServer } from './servers.js'

describeEachServer((server) => {
  let channels
  let tunedIds

  async function tuneChannel (channel) {
    const stream = await server.client.tuneChannel({ channelId: channel.id })
    tunedIds.push(stream.id)
    return stream
  }

  async function tuneAllChannels () {
    for (const channel of channels) await tuneChannel(channel)
  }

  beforeEach(async () => {
    tunedIds = []
    channels = await server.client.listChannels()
  })
  afterEach(async () => {
    for (const liveStreamId of tunedIds) await server.client.releaseLiveStream({ liveStreamId })
  })

  test('tunes a channel to a live stream with an absolute URL', async () => {
    const { id: liveStreamId } = await tuneChannel(channels[0])

    const stream = await waitUntil(async () => {
      const current = await server.client.getLiveStream({ liveStreamId })
      return current.state !== 'tuning' && current
    })

    expect(stream).toMatchObject({ id: liveStreamId, channelId: channels[0].id, state: 'live' })
    expect(stream.rtspUrl ?? stream.httpUrl).toContain(`://${server.connection.host}:`)
  })

  test('reports a released stream as ended', async () => {
    const { id: liveStreamId } = await tuneChannel(channels[0])

    await server.client.releaseLiveStream({ liveStreamId })

    expect(await server.client.getLiveStream({ liveStreamId }))
      .toMatchObject({ channelId: channels[0].id, state: 'ended' })
  })

  test('rejects with no_tuner_available when the tuners run out', async () => {
    await expect(tuneAllChannels()).rejects.toMatchObject({ code: 'no_tuner_available' })
  })

  test('rejects an unknown channelId with not_found', async () => {
    await expect(tuneChannel({ id: randomUUID() })).rejects.toMatchObject({ code: 'not_found' })
  })

  test('rejects an unknown liveStreamId with not_found', async () => {
    await expect(server.client.getLiveStream({ liveStreamId: randomUUID() }))
      .rejects.toMatchObject({ code: 'not_found' })
  })

  test('treats the release of an unknown stream as done', async () => {
    expect(await server.client.releaseLiveStream({ liveStreamId: randomUUID() })).toBeNull()
  })
})
