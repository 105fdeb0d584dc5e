import { pollAlerts } from '#app/alerts/poll-alerts.js'
import { updatePreferences } from '#app/store/preferences.js'
import { createStandInAdapters } from '#dev/stand-ins/stand-in-adapters.js'
import { addStubServer, createTestStore } from '#test/helpers/store.js'

export const ALL_ALERTS_ON = { alertStart: true, alertEnd: true, alertSchedule: true }

/**
 * Returns a store with all alerts on, whose server has been polled once. The server answers from
 * the mutable `lists`, after passing each request through the mock `middleware`.
 */
export async function createAlertScenario ({ schedules = [], serverFields } = {}) {
  const deviceAdapters = createStandInAdapters()
  const store = await createTestStore(deviceAdapters)
  const { router, serverId } = await addStubServer(store, serverFields)
  const lists = { activeRecordings: [], recordings: [], schedules }
  const middleware = jest.fn((request, response, next) => next())

  router.use(middleware)
  router.get('/active-recordings', (request, response) => response.json(lists.activeRecordings))
  router.get('/recordings', (request, response) => response.json(lists.recordings))
  router.get('/schedules', (request, response) => response.json(lists.schedules))

  /** Resolves with the titles of the notifications that the poll showed. */
  async function runPoll () {
    await pollAlerts(deviceAdapters)
    return deviceAdapters.notifications.shown.splice(0).map(({ title }) => title)
  }

  await store.dispatch(updatePreferences(ALL_ALERTS_ON))
  await runPoll()
  middleware.mockClear()
  return { ...deviceAdapters, store, serverId, router, middleware, lists, runPoll }
}
