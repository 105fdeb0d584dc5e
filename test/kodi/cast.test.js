import { WINDOW_IDS } from '#app/api/kodi/window-ids.js'
import { client, waitForPositionAfter, waitForStatus } from './helpers/client.js'
import { createSharedVideo, getShareUrl } from './helpers/share.js'

const MISSING_URL = getShareUrl('missing.ts')

let url

beforeAll(async () => {
  url = await createSharedVideo('cast.ts')
})

test('plays a .ts file from the share', async () => {
  const { player } = await client.castMedia({ url })

  expect(player).toMatchObject({ file: url, isPaused: false, durationSec: expect.closeTo(300, 0) })
})

test('plays a file whose name has a space, # and non-ASCII letters', async () => {
  const fileName = 'Night Tram #1 Ünï 日本.ts'

  const { player } = await client.castMedia({ url: await createSharedVideo(fileName) })

  expect(player).toMatchObject({ label: fileName, isPaused: false })
})

test('resumes at the saved position', async () => {
  await client.castMedia({ url, positionSec: 200 })

  const player = await waitForPositionAfter(200)

  expect(player.positionSec).toBeLessThan(215)
})

test('names the address of a missing file', async () => {
  await expect(client.castMedia({ url: MISSING_URL })).rejects.toThrow(MISSING_URL)
})

test('reports a missing file while another one plays', async () => {
  await client.castMedia({ url })

  await expect(client.castMedia({ url: MISSING_URL })).rejects.toThrow(MISSING_URL)
})

test('the cast after a missing file is not covered by the failure dialog', async () => {
  await expect(client.castMedia({ url: MISSING_URL })).rejects.toThrow(MISSING_URL)

  await client.castMedia({ url })

  const status = await waitForStatus(({ player }) => player?.positionSec > 2)
  expect(status.windowId).toBe(WINDOW_IDS.fullscreenVideo)
})
