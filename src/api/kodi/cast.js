import { ApiError } from '#app/api/api-error.js'
import { stopPlayback } from './playback.js'
import { removeCredentials } from './remove-credentials.js'
import { callMethod } from './rpc.js'
import { seekPlayer } from './seek.js'
import { waitForStatus } from './wait-for-status.js'
import { WINDOW_IDS } from './window-ids.js'

// Long enough for a NAS to spin up its disks.
const START_TIMEOUT_MS = 30_000

/**
 * Plays `url` from `positionSec` and resolves with the status once the position advances.
 * `Player.Open` also answers "OK" for a file that Kodi cannot open, so its result proves nothing.
 * @param {import('./client.js').KodiSession} session
 * @param {{ url: string, positionSec?: number, timeoutMs?: number }} media The path of an smb
 *   `url` is not percent-encoded.
 * @throws {ApiError} With code `playback_failed` when playback does not start.
 */
export async function castMedia (session, { url, positionSec, timeoutMs = START_TIMEOUT_MS }) {
  const file = removeCredentials(url)
  const hasStarted = ({ player }) => player?.file === file && player.positionSec > 0

  await resetToIdle(session)
  const params = { item: { file: url } }
  await callMethod(session.connection, { method: 'Player.Open', params, timeoutMs })
    .catch(() => throwOpenError(session, file))

  const status = await waitForStatus(session.readStatus, {
    isExpected: (candidate) => hasStarted(candidate) || isFailureDialogOpen(candidate),
    timeoutMs
  })
  if (!hasStarted(status)) throw createPlaybackError(file)

  // `options.resume` of `Player.Open` corrupts the clock of a .ts file on Kodi 20.
  return positionSec > 0 ? seekPlayer(session, { status, positionSec }) : status
}

/**
 * Kodi opens no failure dialog while another file plays, and the dialog of an earlier failure
 * would cover the new video.
 */
async function resetToIdle (session) {
  const status = await stopPlayback(session)
  if (isFailureDialogOpen(status)) await callMethod(session.connection, { method: 'Input.Back' })
}

function isFailureDialogOpen ({ player, windowId }) {
  return player === null && windowId === WINDOW_IDS.okDialog
}

/**
 * `Player.Open` fails for an invalid address and blocks on a silent media server. The file is the
 * cause if Kodi still answers; otherwise `readStatus` rejects with the connection's error.
 */
async function throwOpenError ({ readStatus }, file) {
  await readStatus()
  throw createPlaybackError(file)
}

function createPlaybackError (file) {
  const message = `The media center could not play ${file}`
  return new ApiError({ code: 'playback_failed', message })
}
