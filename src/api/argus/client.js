import { listActiveRecordings, stopRecording } from './active-recordings.js'
import { listChannelGroups, listChannels } from './channels.js'
import { getLiveStream, releaseLiveStream, tuneChannel } from './live-streams.js'
import { pingServer } from './ping.js'
import { getProgram, listCurrentPrograms, listPrograms } from './programs.js'
import { deleteRecording, getRecording, listRecordings, updateRecording } from './recordings.js'
import {
  createSchedule, deleteSchedule, getSchedule, listSchedules, updateSchedule
} from './schedules.js'
import { listOtherAirings, searchPrograms } from './search.js'
import { getStatus } from './status.js'
import { cancelProgram, listUpcomingRecordings, restoreProgram } from './upcoming-recordings.js'

export const ARGUS_CAPABILITIES = {
  canExtendRecording: false,
  canPreviewSchedule: false,
  canRefreshGuide: false,
  canStreamOverHttp: false,
  needsLiveStreamKeepAlive: true
}

/**
 * Creates a client for an ARGUS TV 2.3 server, with the functions, data model and error codes of
 * the Aircheck client. The functions that `ARGUS_CAPABILITIES` excludes are absent.
 *
 * Every id can be resolved on the server alone, so it also works with another client instance.
 * @param {import('#app/api/transport.js').Connection} connection
 */
export function createArgusClient (connection) {
  const cache = { offsetMin: null, schedulesById: new Map() }

  return {
    pingServer: () => pingServer(connection),
    getStatus: () => getStatus(connection),

    listChannelGroups: () => listChannelGroups(connection),
    listChannels: () => listChannels(connection),
    listCurrentPrograms: () => listCurrentPrograms(connection),
    listPrograms: (args) => listPrograms(connection, args, cache),
    searchPrograms: (args) => searchPrograms(connection, args),
    getProgram: (args) => getProgram(connection, args),
    listOtherAirings: (args) => listOtherAirings(connection, args),

    listSchedules: () => listSchedules(connection, cache),
    getSchedule: (args) => getSchedule(connection, args),
    createSchedule: (args) => createSchedule(connection, args),
    updateSchedule: (args) => updateSchedule(connection, args),
    deleteSchedule: (args) => deleteSchedule(connection, args),

    listUpcomingRecordings: () => listUpcomingRecordings(connection),
    cancelProgram: (args) => cancelProgram(connection, args),
    restoreProgram: (args) => restoreProgram(connection, args),

    listRecordings: (args) => listRecordings(connection, args),
    getRecording: (args) => getRecording(connection, args),
    updateRecording: (args) => updateRecording(connection, args),
    deleteRecording: (args) => deleteRecording(connection, args),

    listActiveRecordings: () => listActiveRecordings(connection),
    stopRecording: (args) => stopRecording(connection, args),

    tuneChannel: (args) => tuneChannel(connection, args),
    getLiveStream: (args) => getLiveStream(connection, args),
    releaseLiveStream: (args) => releaseLiveStream(connection, args)
  }
}
