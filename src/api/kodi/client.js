import { castMedia } from './cast.js'
import { createCommandQueue } from './command-queue.js'
import { pressKey, repeatKey, sendText } from './input.js'
import { enterFullscreen, setPaused, stopPlayback } from './playback.js'
import { seekBy, seekTo } from './seek.js'
import { createStatusReader } from './status.js'
import { listTracks, setAudioTrack, setSubtitleTrack } from './tracks.js'
import { changeVolume, setMuted } from './volume.js'

/**
 * @typedef {import('#app/api/transport.js').Connection} Connection
 * @typedef {{
 *   connection: Connection, readStatus: () => Promise<import('./status.js').KodiStatus>
 * }} KodiSession
 */

/**
 * Creates a client for the JSON-RPC interface of Kodi 13 or later. Its functions reject with an
 * `ApiError`.
 * @param {Connection} connection
 */
export function createKodiClient ({ host, port, username, password }) {
  const connection = { host, port, username, password }
  const session = { connection, readStatus: createStatusReader(connection) }
  const enqueueCommand = createCommandQueue()
  // Keys have their own queue, so that they can answer a dialog on the TV during a cast.
  const enqueueInput = createCommandQueue()

  return {
    // These resolve with the new status. They share a queue, so a poll never reports an older
    // status than the command before it, nor the position of a cast that has yet to resume.
    getStatus: () => enqueueCommand(session.readStatus),
    castMedia: (media) => enqueueCommand(() => castMedia(session, media)),
    setPaused: (isPaused) => enqueueCommand(() => setPaused(session, isPaused)),
    stopPlayback: () => enqueueCommand(() => stopPlayback(session)),
    seekTo: (positionSec) => enqueueCommand(() => seekTo(session, positionSec)),
    seekBy: (offsetSec) => enqueueCommand(() => seekBy(session, offsetSec)),
    changeVolume: (offset) => enqueueCommand(() => changeVolume(session, offset)),
    setMuted: (isMuted) => enqueueCommand(() => setMuted(session, isMuted)),
    enterFullscreen: () => enqueueCommand(() => enterFullscreen(session)),

    pressKey: (keyName) => enqueueInput(() => pressKey(session, keyName)),
    repeatKey: (keyName) => enqueueInput(() => repeatKey(session, keyName)),
    sendText: (text) => enqueueInput(() => sendText(session, text)),

    listTracks: (playerId) => enqueueCommand(() => listTracks(session, playerId)),
    setAudioTrack: (track) => enqueueCommand(() => setAudioTrack(session, track)),
    setSubtitleTrack: (track) => enqueueCommand(() => setSubtitleTrack(session, track))
  }
}
