import { updatePreferences } from '#app/store/preferences.js'
import { activateServer, deleteServer } from '#app/store/servers.js'
import { AIRCHECK_LOGIN } from '#dev/logins.js'
import { buildActiveRecording, buildRecording } from '#test/helpers/api-factories.js'
import { addStubServer } from '#test/helpers/store.js'
import { ALL_ALERTS_ON, createAlertScenario } from './alert-scenario.js'

const ALL_ALERTS_OFF = { alertStart: false, alertEnd: false, alertSchedule: false }

afterEach(() => jest.restoreAllMocks())

test('two concurrent polls show one notification', async () => {
  const { lists, runPoll } = await createAlertScenario()
  lists.activeRecordings = [buildActiveRecording()]

  const titlesByPoll = await Promise.all([runPoll(), runPoll()])

  expect(titlesByPoll.flat()).toEqual(['Recording started'])
})

test('a recording that starts and fails between two polls gives one failure', async () => {
  const { lists, runPoll } = await createAlertScenario()
  lists.recordings = [buildRecording({ status: 'failed', failureReason: 'No signal' })]

  expect([...await runPoll(), ...await runPoll()]).toEqual(['Recording failed'])
})

test('shows only the enabled kinds of alert', async () => {
  const { store, lists, runPoll } = await createAlertScenario()
  await store.dispatch(updatePreferences({ alertStart: false }))
  lists.activeRecordings = [buildActiveRecording({ recordingId: 'recording-1' })]
  lists.recordings = [buildRecording({ id: 'recording-2' })]

  expect(await runPoll()).toEqual(['Recording finished'])
})

test('sends the saved login', async () => {
  const { username, password } = AIRCHECK_LOGIN
  const { middleware, runPoll } = await createAlertScenario({ serverFields: AIRCHECK_LOGIN })

  await runPoll()

  const [request] = middleware.mock.lastCall
  expect(request.headers.authorization).toBe(`Basic ${btoa(`${username}:${password}`)}`)
})

test('requests the recordings from a day before the latest stop on the server', async () => {
  const { lists, middleware, runPoll } = await createAlertScenario()
  lists.recordings = [buildRecording({ stop: '2019-05-02T21:00:00.000Z' })]
  await runPoll()

  await runPoll()

  const [request] = middleware.mock.lastCall
  expect(request.query.endedAfter).toBe('2019-05-01T21:00:00.000Z')
})

describe('makes no request', () => {
  test('while all alerts are off', async () => {
    const { store, middleware, runPoll } = await createAlertScenario()
    await store.dispatch(updatePreferences(ALL_ALERTS_OFF))

    await runPoll()

    expect(middleware).not.toHaveBeenCalled()
  })

  test('without the notification permission', async () => {
    const { notifications, middleware, runPoll } = await createAlertScenario()
    notifications.isPermissionGranted = false

    await runPoll()

    expect(middleware).not.toHaveBeenCalled()
  })

  test('when the password cannot be read', async () => {
    const { secureStorage, middleware, runPoll } = await createAlertScenario()
    jest.spyOn(console, 'warn').mockImplementation()
    jest.spyOn(secureStorage, 'getPassword').mockRejectedValue(new Error('Keystore failure'))

    await runPoll()

    expect(middleware).not.toHaveBeenCalled()
  })
})

describe('the next poll reports what was missed', () => {
  test('after a dropped connection', async () => {
    const { lists, middleware, runPoll } = await createAlertScenario()
    lists.activeRecordings = [buildActiveRecording()]
    middleware.mockImplementationOnce((request) => request.socket.destroy())

    expect([await runPoll(), await runPoll()]).toEqual([[], ['Recording started']])
  })

  test('after a notification could not be shown', async () => {
    const { lists, notifications, runPoll } = await createAlertScenario()
    lists.activeRecordings = [buildActiveRecording()]
    jest.spyOn(console, 'warn').mockImplementation()
    jest.spyOn(notifications, 'showNotification').mockRejectedValueOnce(new Error('Binder failure'))

    expect([await runPoll(), await runPoll()]).toEqual([[], ['Recording started']])
  })
})

describe('starts from a new baseline', () => {
  test('when alerts are turned on again', async () => {
    const { store, lists, runPoll } = await createAlertScenario()
    await store.dispatch(updatePreferences(ALL_ALERTS_OFF))
    lists.recordings = [buildRecording()]
    await store.dispatch(updatePreferences(ALL_ALERTS_ON))

    expect(await runPoll()).toEqual([])
  })

  test('when the permission is granted again', async () => {
    const { notifications, lists, runPoll } = await createAlertScenario()
    notifications.isPermissionGranted = false
    await runPoll()
    lists.recordings = [buildRecording()]
    notifications.isPermissionGranted = true

    expect(await runPoll()).toEqual([])
  })

  test('when the server becomes active again', async () => {
    const { store, serverId, lists, runPoll } = await createAlertScenario()
    const otherServer = await addStubServer(store)
    await store.dispatch(activateServer(otherServer.serverId))
    lists.recordings = [buildRecording()]
    await store.dispatch(activateServer(serverId))

    expect(await runPoll()).toEqual([])
  })
})

test('discards a poll whose server is deleted during its requests', async () => {
  const { store, serverId, keyValueStorage, lists, middleware, runPoll } =
    await createAlertScenario()
  lists.activeRecordings = [buildActiveRecording()]
  middleware.mockImplementationOnce(async (request, response, next) => {
    await store.dispatch(deleteServer(serverId))
    next()
  })

  expect(await runPoll()).toEqual([])
  expect(await keyValueStorage.getAllKeys()).toEqual(['settings'])
})
