import { callBatch } from '#app/api/kodi/rpc.js'
import { startFakeKodi } from '#test/helpers/fake-kodi.js'
import { client } from './helpers/client.js'
import { KODI_CONNECTION } from './helpers/environment.js'
import { createSharedVideo } from './helpers/share.js'

const PLAYER_PROPERTIES = [
  'time', 'totaltime', 'speed', 'canseek',
  'audiostreams', 'currentaudiostream', 'subtitles', 'currentsubtitle', 'subtitleenabled'
]
const TIME = { hours: 0, minutes: 1, seconds: 40, milliseconds: 0 }

test('the fake Kodi answers like the real one while idle', async () => {
  const fake = await startFakeKodi()
  const calls = [
    { method: 'Player.Unknown' },
    { method: 'Player.GetActivePlayers' },
    { method: 'Player.GetProperties', params: { playerid: 1, properties: PLAYER_PROPERTIES } },
    { method: 'Player.GetItem', params: { playerid: 1, properties: ['title', 'file'] } },
    { method: 'Player.PlayPause', params: { playerid: 1, play: false } },
    { method: 'Player.Seek', params: { playerid: 1, value: { time: TIME } } },
    { method: 'Player.SetSubtitle', params: { playerid: 1, subtitle: 'off' } },
    { method: 'Player.Stop', params: { playerid: 1 } },
    { method: 'Application.SetVolume', params: { volume: 101 } },
    { method: 'Application.SetMute', params: { mute: false } },
    { method: 'Input.ExecuteAction', params: { action: 'unknown' } }
  ]

  const fakeResponses = await listResponses(fake.connection, calls)

  expect(fakeResponses).toEqual(await listResponses(KODI_CONNECTION, calls))
})

test('the fake Kodi answers like the real one while playing', async () => {
  const fake = await startFakeKodi()
  const url = await createSharedVideo('pl+us.ts')
  await Promise.all([fake.client.castMedia({ url }), client.castMedia({ url })])
  const calls = [
    { method: 'Player.GetActivePlayers' },
    { method: 'Player.GetItem', params: { playerid: 1, properties: ['title', 'file'] } },
    { method: 'Player.GetProperties', params: { playerid: 1, properties: ['speed', 'canseek'] } },
    { method: 'Player.GetProperties', params: { playerid: 0, properties: ['time'] } },
    { method: 'Player.GetProperties', params: { playerid: 1, properties: ['unknown'] } },
    { method: 'Player.Seek', params: { playerid: 1, value: TIME } },
    { method: 'Player.SetAudioStream', params: { playerid: 1, stream: 9 } },
    { method: 'Player.PlayPause', params: { playerid: 1, play: false } }
  ]

  const fakeResponses = await listResponses(fake.connection, calls)

  expect(fakeResponses).toEqual(await listResponses(KODI_CONNECTION, calls))
})

async function listResponses (connection, calls) {
  const responses = await callBatch(connection, calls)
  return responses.map(({ result, error }, index) =>
    ({ method: calls[index].method, result, errorCode: error?.code })
  )
}
