import { getJson } from './request.js'

/**
 * The tuners in use include those that hold a radio channel.
 * @returns {Promise<import('#app/api/generated-types').components['schemas']['ServerStatus']>}
 */
export async function getStatus (connection) {
  const [disks, activeRecordings, streams] = await Promise.all([
    getJson(connection, 'Control/RecordingDisksInfo'),
    getJson(connection, 'Control/ActiveRecordings'),
    getJson(connection, 'Control/GetLiveStreams')
  ])

  return {
    diskUsage: disks?.TotalSizeBytes
      ? { totalBytes: disks.TotalSizeBytes, freeBytes: disks.FreeSpaceBytes }
      : null,
    tunerCount: null,
    tuners: toTuners(activeRecordings.map((active) => active.Program), streams),
    guide: null
  }
}

function toTuners (programs, streams) {
  const channelNamesById = new Map(
    [...programs, ...streams].map(({ Channel }) => [Channel.ChannelId, Channel.DisplayName])
  )
  return Array.from(channelNamesById, ([channelId, channelName]) => {
    const isOnChannel = ({ Channel }) => Channel.ChannelId === channelId
    return {
      channelId,
      channelName,
      recordingTitles: programs.filter(isOnChannel).map((program) => program.Title),
      liveStreamCount: streams.filter(isOnChannel).length
    }
  })
}
