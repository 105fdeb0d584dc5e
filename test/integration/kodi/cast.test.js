import { castMedia } from '#app/api/kodi/cast.js'
import { startFakeKodi } from '#test/helpers/fake-kodi.js'

const url = 'smb://nas/tv/Night Tram #1.ts'

test.each([13, 17, 20])('resolves once the file plays on Kodi %i', async (version) => {
  const { kodi, client } = await startFakeKodi({ version })

  await client.castMedia({ url })

  expect(kodi.getPlayback()).toMatchObject({ file: url, isPaused: false })
})

test.each([13, 17, 20])('resumes at positionSec on Kodi %i', async (version) => {
  const { kodi, client } = await startFakeKodi({ version })

  await client.castMedia({ url, positionSec: 1390 })

  expect(kodi.getPlayback().positionSec).toBeGreaterThanOrEqual(1390)
})

test('refuses Kodi 12 before opening the file', async () => {
  const { kodi, client } = await startFakeKodi({ version: 12 })

  await expect(client.castMedia({ url })).rejects.toThrow('Media center 13 or later required')

  expect(kodi.listCalls('Player.Open')).toEqual([])
})

test('names the address of a file that Kodi acknowledges but cannot open', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.switches.isFileMissing = true

  await expect(client.castMedia({ url })).rejects.toThrow(`could not play ${url}`)
})

test('does not take the previous playback of the same file for success', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.startPlayback({ file: url, positionSec: 60 })
  kodi.switches.isFileMissing = true

  await expect(client.castMedia({ url })).rejects.toMatchObject({ code: 'playback_failed' })
})

test('reports an address that Kodi rejects as a playback failure', async () => {
  const { client } = await startFakeKodi()

  await expect(client.castMedia({ url: 'a.ts' })).rejects.toThrow('could not play a.ts')
})

test('closes the failure dialog of an earlier cast', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.switches.isFileMissing = true
  await expect(client.castMedia({ url })).rejects.toThrow()
  kodi.switches.isFileMissing = false

  await client.castMedia({ url })

  expect(kodi.state.dialog).toBeNull()
})

test('sends the credentials of an smb URL to Kodi', async () => {
  const { kodi, client } = await startFakeKodi()

  await client.castMedia({ url: 'smb://anna:secret@nas/tv/a.ts' })

  expect(kodi.getPlayback().file).toBe('smb://anna:secret@nas/tv/a.ts')
})

test('omits the credentials of an smb URL from the error', async () => {
  const { kodi, client } = await startFakeKodi()
  kodi.switches.isFileMissing = true

  await expect(client.castMedia({ url: 'smb://anna:secret@nas/tv/a.ts' })).rejects.toMatchObject({
    message: 'The media center could not play smb://nas/tv/a.ts'
  })
})

test('does not try to resume a stream that cannot seek', async () => {
  const { kodi, client } = await startFakeKodi()

  await client.castMedia({ url: 'rtsp://nas/stream', positionSec: 600 })

  expect(kodi.listCalls('Player.Seek')).toEqual([])
})

test('does not resume when the app returns to a video that has played for minutes', async () => {
  const { kodi, client, connection } = await startFakeKodi()
  async function readStatus () {
    const status = await client.getStatus()
    return { ...status, player: status.player && { ...status.player, positionSec: 300 } }
  }

  await castMedia({ connection, readStatus }, { url, positionSec: 1390 })

  expect(kodi.listCalls('Player.Seek')).toEqual([])
})

test('a poll during a cast reports the resumed position', async () => {
  const { client } = await startFakeKodi()

  const cast = client.castMedia({ url, positionSec: 600 })
  const [status] = await Promise.all([client.getStatus(), cast])

  expect(status.player.positionSec).toBeGreaterThanOrEqual(600)
})
