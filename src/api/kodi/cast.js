import { ApiError } from '#app/api/api-error.js'
import { stopPlayback } from './playback.js'
import { removeCredentials } from './remove-credentials.js'
import { callMethod } from './rpc.js'
import { seekTo } from './seek.js'
import { waitForStatus } from './wait-for-status.js'
import { WINDOW_IDS } from './window-ids.js'

// Long enough for a NAS to spin up its disks.
const START_TIMEOUT_MS = 30_000
// Android suspends a cast while the app is in the background. Once the viewer has watched this
// much from the start, resuming would be an unexpected jump.
const LATEST_RESUME_SEC = 60

/**
 * Plays `url` from `positionSec` and resolves with the status once the position advances.
 * `Player.Open` also answers "OK" for a file that Kodi cannot open, so its result proves nothing.
 * @param {import('./client.js').KodiSession} session
 * @param {{ url: string, positionSec?: number }} media The path of an smb `url` is not encoded.
 * @throws {ApiError} With code `playback_failed` when playback does not start.
 */
export async function castMedia (session, { url, positionSec }) {
  const file = removeCredentials(url)
  const hasStarted = ({ player }) => player?.file === file && player.positionSec > 0
  const hasOutcome = (status) => hasStarted(status) || isFailureDialogOpen(status)

  await resetToIdle(session)
  await callMethod(session.connection, {
    method: 'Player.Open',
    params: { item: { file: url } },
    timeoutMs: START_TIMEOUT_MS
  }).catch(() => throwOpenError(session, file))

  const status = await waitForStatus(session.readStatus, hasOutcome, START_TIMEOUT_MS)
  if (!hasStarted(status)) throw createPlaybackError(file)
  if (!positionSec || status.player.positionSec > LATEST_RESUME_SEC) return status

  // `options.resume` of `Player.Open` corrupts the clock of a .ts file on Kodi 20.
  const resumedStatus = await seekTo(session, positionSec)
  if (!resumedStatus.player) throw createPlaybackError(file)
  return resumedStatus
}

/**
 * Kodi opens no failure dialog while another file plays, and the dialog of an earlier failure
 * would cover the new video.
 */
async function resetToIdle (session) {
  const status = await stopPlayback(session)
  if (!isFailureDialogOpen(status)) return

  await callMethod(session.connection, { method: 'Input.Back' })
  // During its closing animation the dialog would pass for a failure of the new cast.
  await waitForStatus(session.readStatus, (newStatus) => !isFailureDialogOpen(newStatus))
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
