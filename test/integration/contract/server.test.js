import { createAircheckClient } from '#app/api/aircheck/client.js'
import { createRecordingClient, detectServer, SERVER_KINDS } from '#app/api/recording-client.js'
import { findClosedPort } from '#test/helpers/closed-port.js'
import { waitUntil } from '#test/helpers/wait-until.js'
import { describeEachServer, waitForActiveRecording } from './servers.js'

const CAPABILITIES_BY_FUNCTION = {
  extendRecording: 'canExtendRecording',
  previewSchedule: 'canPreviewSchedule',
  refreshGuide: 'canRefreshGuide'
}

describeEachServer((server) => {
  test('has exactly the functions that its capabilities allow', () => {
    const { capabilities } = SERVER_KINDS[server.kind]
    const expectedNames = Object.keys(createAircheckClient(server.connection))
      .filter((name) => capabilities[CAPABILITIES_BY_FUNCTION[name]] !== false)

    expect(Object.keys(server.client).sort()).toEqual(expectedNames.sort())
  })

  test('declares every capability', () => {
    expect(Object.keys(SERVER_KINDS[server.kind].capabilities))
      .toEqual(Object.keys(SERVER_KINDS.aircheck.capabilities))
  })

  test('is detected from its address', async () => {
    const serverInfo = await server.client.pingServer()

    expect(await detectServer(server.connection)).toEqual({ kind: server.kind, ...serverInfo })
  })

  test('reports the disk space', async () => {
    const { diskUsage } = await server.client.getStatus()

    expect(diskUsage.totalBytes).toBeGreaterThan(diskUsage.freeBytes)
  })

  test('reports the tuner of an active recording', async () => {
    const active = await waitForActiveRecording(server.client)

    const tuner = await waitUntil(async () => {
      const { tuners } = await server.client.getStatus()
      return tuners.find(({ channelId }) => channelId === active.channelId)
    })

    expect(tuner.recordingTitles).toContain(active.programTitle)
  })

  test('rejects with unreachable at a closed port', async () => {
    const port = await findClosedPort()
    const client = createRecordingClient({ ...server.connection, kind: server.kind, port })

    await expect(client.listRecordings()).rejects.toMatchObject({ code: 'unreachable' })
  })
})
