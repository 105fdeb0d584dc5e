import { isTelevisionChannel } from './channels.js'
import { compareByStart, toTimestamp } from './dates.js'
import { getJson, postJson } from './request.js'

export async function listActiveRecordings (connection) {
  const activeRecordings = await fetchActiveRecordings(connection)
  return activeRecordings.map(toActiveRecording).sort(compareByStart)
}

export async function stopRecording (connection, { recordingId }) {
  const active = await findActiveRecording(connection, recordingId)
  if (active) await abortRecording(connection, active)
  return null
}

/** @param {object} active The server's whole `ActiveRecording`. */
export function abortRecording (connection, active) {
  return postJson(connection, 'Control/AbortActiveRecording', active)
}

/** Fetches the server's `ActiveRecording` objects, without those of radio channels. */
export async function fetchActiveRecordings (connection) {
  const activeRecordings = await getJson(connection, 'Control/ActiveRecordings')
  return activeRecordings.filter((active) => isTelevisionChannel(active.Program.Channel))
}

export async function findActiveRecording (connection, recordingId) {
  const activeRecordings = await fetchActiveRecordings(connection)
  return activeRecordings.find((active) => active.RecordingId === recordingId)
}

/** @returns {import('#app/api/generated-types').components['schemas']['ActiveRecording']} */
function toActiveRecording ({ RecordingId, Program, ActualStartTime, ActualStopTime }) {
  return {
    recordingId: RecordingId,
    programTitle: Program.Title,
    channelId: Program.Channel.ChannelId,
    channelName: Program.Channel.DisplayName,
    start: toTimestamp(ActualStartTime),
    stop: toTimestamp(ActualStopTime),
    // The server reports no failure while a recording is active.
    state: 'recording'
  }
}
