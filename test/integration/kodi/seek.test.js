import { startFakeKodi } from '#test/helpers/fake-kodi.js'

async function startPausedKodi ({ version, positionSec }) {
  const { kodi, client } = await startFakeKodi({ version })
  kodi.startPlayback({ file: 'smb://nas/tv/a.ts', positionSec, durationSec: 3600, isPaused: true })
  return { kodi, client }
}

describe.each([13, 17, 20])('Kodi %i', (version) => {
  test('+30 s at 10:00 goes to 10:30', async () => {
    const { kodi, client } = await startPausedKodi({ version, positionSec: 600 })

    await client.seekBy(30)

    expect(kodi.getPlayback().positionSec).toBe(630)
  })

  test('three quick taps of +30 s at 10:00 go to 11:30', async () => {
    const { kodi, client } = await startPausedKodi({ version, positionSec: 600 })

    await Promise.all([client.seekBy(30), client.seekBy(30), client.seekBy(30)])

    expect(kodi.getPlayback().positionSec).toBe(690)
  })

  test('-30 s at 0:10 goes to the start', async () => {
    const { kodi, client } = await startPausedKodi({ version, positionSec: 10 })

    await client.seekBy(-30)

    expect(kodi.getPlayback().positionSec).toBe(0)
  })

  test('seeks to an absolute position', async () => {
    const { kodi, client } = await startPausedKodi({ version, positionSec: 600 })

    await client.seekTo(45)

    expect(kodi.getPlayback().positionSec).toBe(45)
  })
})

test('+30 s near the end stays inside the file', async () => {
  const { kodi, client } = await startPausedKodi({ positionSec: 3590 })

  await client.seekBy(30)

  expect(kodi.getPlayback().positionSec).toBe(3597)
})

test('+30 s in the last second does not move backward', async () => {
  const { kodi, client } = await startPausedKodi({ positionSec: 3599 })

  await client.seekBy(30)

  expect(kodi.getPlayback().positionSec).toBe(3599)
})
