import { v4 as createUuid } from '@lukeed/uuid'

import { formatOrigin } from '#app/api/transport.js'
import { requestJson } from './request.js'

export const AIRCHECK_CAPABILITIES = {
  canExtendRecording: true,
  canPreviewSchedule: true,
  canRefreshGuide: true,
  canStreamOverHttp: true,
  needsLiveStreamKeepAlive: false
}

/**
 * Creates a client for an Aircheck server. Each function is named after its `operationId` in
 * the OpenAPI file and resolves with that operation's response, with absolute media URLs.
 * @param {import('#app/api/transport.js').Connection} connection
 */
export function createAircheckClient (connection) {
  const get = (url, params) => requestJson(connection, { method: 'GET', url, params })
  const send = (method, url, data) => requestJson(connection, { method, url, data })

  async function deleteIfPresent (url, params) {
    try {
      return await requestJson(connection, { method: 'DELETE', url, params })
    } catch (error) {
      if (error.code === 'not_found') return null
      throw error
    }
  }

  const resolveUrl = (path) => path && formatOrigin(connection) + path
  const resolveStreamUrl = (stream) => ({ ...stream, httpUrl: resolveUrl(stream.httpUrl) })
  const resolveRecordingUrls = (recording) => ({
    ...recording,
    httpUrl: resolveUrl(recording.httpUrl),
    thumbnailUrl: resolveUrl(recording.thumbnailUrl)
  })

  return {
    pingServer: () => get('/ping'),
    getStatus: () => get('/status'),
    refreshGuide: () => send('POST', '/guide/refresh'),

    listChannelGroups: () => get('/channel-groups'),
    listChannels: () => get('/channels'),
    listCurrentPrograms: () => get('/current-programs'),
    listPrograms: ({ from, to, channelIds }) =>
      get('/programs', { from, to, channelIds: channelIds?.join(',') }),
    searchPrograms: ({ query }) => get('/programs/search', { q: query }),
    getProgram: ({ programId }) => get(joinPath('/programs', programId)),
    listOtherAirings: ({ programId }) => get(`${joinPath('/programs', programId)}/other-airings`),

    listSchedules: () => get('/schedules'),
    getSchedule: ({ scheduleId }) => get(joinPath('/schedules', scheduleId)),
    // Android can resend a POST after a dropped connection; the id makes that harmless.
    createSchedule: ({ schedule }) => send('POST', '/schedules', { id: createUuid(), ...schedule }),
    updateSchedule: ({ schedule, changes }) =>
      send('PUT', joinPath('/schedules', schedule.id), { ...schedule, ...changes }),
    deleteSchedule: ({ scheduleId }) => deleteIfPresent(joinPath('/schedules', scheduleId)),
    previewSchedule: ({ schedule }) => send('POST', '/schedules/preview', schedule),

    listUpcomingRecordings: () => get('/upcoming-recordings'),
    cancelProgram: ({ programId }) => send('PUT', joinPath('/cancelled-programs', programId)),
    restoreProgram: ({ programId }) => deleteIfPresent(joinPath('/cancelled-programs', programId)),

    listRecordings: async ({ endedAfter } = {}) => {
      const recordings = await get('/recordings', { endedAfter })
      return recordings.map(resolveRecordingUrls)
    },
    getRecording: ({ recordingId }) =>
      get(joinPath('/recordings', recordingId)).then(resolveRecordingUrls),
    updateRecording: ({ recordingId, changes }) =>
      send('PATCH', joinPath('/recordings', recordingId), changes).then(resolveRecordingUrls),
    deleteRecording: ({ recordingId, alsoDeleteFile }) =>
      deleteIfPresent(joinPath('/recordings', recordingId), { alsoDeleteFile }),

    listActiveRecordings: () => get('/active-recordings'),
    extendRecording: ({ recordingId, stop }) =>
      send('PATCH', joinPath('/active-recordings', recordingId), { stop }),
    stopRecording: ({ recordingId }) =>
      deleteIfPresent(joinPath('/active-recordings', recordingId)),

    tuneChannel: ({ channelId }) =>
      send('POST', '/live-streams', { id: createUuid(), channelId }).then(resolveStreamUrl),
    getLiveStream: ({ liveStreamId }) =>
      get(joinPath('/live-streams', liveStreamId)).then(resolveStreamUrl),
    releaseLiveStream: ({ liveStreamId }) =>
      deleteIfPresent(joinPath('/live-streams', liveStreamId))
  }
}

function joinPath (collectionPath, id) {
  return `${collectionPath}/${encodeURIComponent(id)}`
}
