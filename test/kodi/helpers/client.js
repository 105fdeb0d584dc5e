import { createKodiClient } from '#app/api/kodi/client.js'
import { waitUntil } from '#test/helpers/wait-until.js'
import { KODI_CONNECTION } from './environment.js'

export const client = createKodiClient(KODI_CONNECTION)

afterEach(() => client.stopPlayback())

/** Resolves with the first status that `isExpected` accepts. */
export function waitForStatus (isExpected) {
  return waitUntil(async () => {
    const status = await client.getStatus()
    return isExpected(status) && status
  })
}

/**
 * Resolves with the player once it has played past `positionSec`. Right after a seek Kodi reports
 * the requested position, so only a later one proves where playback continued.
 */
export async function waitForPositionAfter (positionSec) {
  const status = await waitForStatus(({ player }) => player?.positionSec > positionSec + 1)
  return status.player
}
