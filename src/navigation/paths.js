/** Locations of the pages. `routes.jsx` holds the matching patterns. */
export const paths = {
  onboarding: '/onboarding',

  recordings: '/recordings',
  recording: (recordingId) => `/recordings/${encodeURIComponent(recordingId)}`,
  playerHandoff: '/player-handoff',

  guide: '/guide',
  search: '/search',
  program: (programId) => `/programs/${encodeURIComponent(programId)}`,

  liveTv: '/live-tv',

  schedules: '/schedules',
  newSchedule: '/schedules/new',
  schedule: (scheduleId) => `/schedules/${encodeURIComponent(scheduleId)}`,

  remote: '/remote',

  settings: '/settings',
  serverStatus: '/settings/server-status',
  newServer: '/settings/servers/new',
  server: (serverId) => `/settings/servers/${serverId}`,
  newMediaCenter: '/settings/media-centers/new',
  mediaCenter: (mediaCenterId) => `/settings/media-centers/${mediaCenterId}`,
  newShareMapping: '/settings/share-mappings/new',
  shareMapping: (shareMappingId) => `/settings/share-mappings/${shareMappingId}`
}
