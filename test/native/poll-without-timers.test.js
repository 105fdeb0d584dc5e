// The poll runs here as it does on a phone: through the XMLHttpRequest adapter of axios and the
// XMLHttpRequest of React Native. Only the native networking module is replaced.
import './helpers/install-xml-http-request.js'

import { DeviceEventEmitter, NativeModules } from 'react-native'

import { pollAlerts } from '#app/alerts/poll-alerts.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { buildActiveRecording } from '#test/helpers/api-factories.js'
import { seedSettings } from '#test/helpers/settings.js'

const { sendRequest } = NativeModules.Networking

// No test advances these timers, just as Android fires none while the activity is paused.
jest.useFakeTimers()

async function createAdaptersWithServer () {
  const deviceAdapters = createStandInAdapters()
  await seedSettings(deviceAdapters, { preferences: { alertStart: true } })
  return deviceAdapters
}

function mockResponses ({ activeRecordings }) {
  sendRequest.mockImplementation(async (method, url, requestId) => {
    await Promise.resolve()
    const headers = { 'Content-Type': 'application/json' }
    const body = JSON.stringify(url.endsWith('/active-recordings') ? activeRecordings : [])
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, 200, headers, url])
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, body])
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null])
  })
}

test('a poll shows its alert while the timers are frozen', async () => {
  const deviceAdapters = await createAdaptersWithServer()
  mockResponses({ activeRecordings: [] })
  await pollAlerts(deviceAdapters)
  mockResponses({ activeRecordings: [buildActiveRecording()] })

  await pollAlerts(deviceAdapters)

  expect(deviceAdapters.notifications.shown).toMatchObject([{ title: 'Recording started' }])
})

test('a poll of a silent server ends through the native timeout', async () => {
  const deviceAdapters = await createAdaptersWithServer()
  sendRequest.mockImplementation(async (method, url, requestId) => {
    await Promise.resolve()
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, 'timeout', true])
  })

  await pollAlerts(deviceAdapters)

  expect(sendRequest.mock.lastCall).toContain(10_000)
})
