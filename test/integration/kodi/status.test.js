import { createKodiClient } from '#app/api/kodi/client.js'
import { findClosedPort } from '#test/helpers/closed-port.js'
import { startFakeKodi } from '#test/helpers/fake-kodi.js'
import { serveDuringTest } from '#test/helpers/serve-during-test.js'

test.each([13, 17, 20])('reports an idle Kodi %i without a player', async (version) => {
  const { client } = await startFakeKodi({ version })

  expect(await client.getStatus()).toMatchObject({ version: { major: version }, player: null })
})

test('reports the file and position of the player', async () => {
  const { kodi, client } = await startFakeKodi()
  const playback = { file: 'smb://nas/tv/a.ts', positionSec: 90, durationSec: 600, isPaused: true }
  kodi.startPlayback(playback)

  const { player } = await client.getStatus()

  expect(player).toEqual({ ...playback, id: 1, label: 'a.ts', canSeek: true })
})

test('a poll is one request', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.startPlayback({ file: 'smb://nas/tv/a.ts' })

  await client.getStatus()

  expect(kodi.requestBodies).toHaveLength(1)
})

test('finds a video that plays under player id 0', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.startPlayback({ file: 'rtsp://nas/stream' })

  const { player } = await client.getStatus()

  expect(player).toMatchObject({ id: 0, file: 'rtsp://nas/stream' })
})

test('the next poll of player id 0 is one request again', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.startPlayback({ file: 'rtsp://nas/stream' })
  await client.getStatus()
  const requestCount = kodi.requestBodies.length

  await client.getStatus()

  expect(kodi.requestBodies).toHaveLength(requestCount + 1)
})

test('the status holds no credentials of the playing file', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.startPlayback({ file: 'smb://anna:secret@nas/tv/a.ts' })

  expect(JSON.stringify(await client.getStatus())).not.toMatch(/anna|secret/)
})

test('rejects a wrong password', async () => {
  const { connection } = await startFakeKodi()
  const client = createKodiClient({ ...connection, password: 'wrong' })

  await expect(client.getStatus()).rejects.toMatchObject({ code: 'unauthorized' })
})

test('names the address of an unreachable media center', async () => {
  const port = await findClosedPort()
  const client = createKodiClient({ host: '127.0.0.1', port })

  await expect(client.getStatus()).rejects.toMatchObject({
    code: 'unreachable',
    message: `Media center not reachable at 127.0.0.1:${port}`
  })
})

test('rejects a web server that is not Kodi', async () => {
  const connection = await serveDuringTest((request, response) => response.end('<html></html>'))

  const request = createKodiClient(connection).getStatus()

  await expect(request).rejects.toMatchObject({ code: 'unexpected_response' })
})
