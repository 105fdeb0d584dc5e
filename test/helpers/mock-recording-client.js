import { SERVER_KINDS } from '#app/api/recording-client.js'

const EMPTY_STATUS = { diskUsage: null, tunerCount: 2, tuners: [], guide: null }

/**
 * Makes the app use a client of Jest mocks for every kind of server, and returns that client.
 * It describes an empty server, except for the functions in `overrides`.
 */
export function mockRecordingClient (overrides) {
  const implementations = {
    pingServer: () => ({ name: 'Aircheck', version: '1.0.0' }),
    getStatus: () => EMPTY_STATUS,
    listActiveRecordings: () => [],
    listChannelGroups: () => [],
    listChannels: () => [],
    listCurrentPrograms: () => [],
    listOtherAirings: () => [],
    listPrograms: () => [],
    listRecordings: () => [],
    listSchedules: () => [],
    listUpcomingRecordings: () => [],
    ...overrides
  }

  const client = {}
  for (const [name, implementation] of Object.entries(implementations)) {
    client[name] = jest.fn(async (...args) => implementation(...args))
  }
  for (const serverKind of Object.values(SERVER_KINDS)) {
    jest.spyOn(serverKind, 'createClient').mockReturnValue(client)
  }
  return client
}
