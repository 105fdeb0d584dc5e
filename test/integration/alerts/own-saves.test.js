import { createSchedule, updateSchedule } from '#app/store/schedules.js'
import { buildSchedule } from '#test/helpers/api-factories.js'
import { createAlertScenario } from './alert-scenario.js'

const ORIGINAL = buildSchedule({ lastModified: '2027-01-01T12:00:00.000Z' })
const EDITED = { ...ORIGINAL, postMin: 10, lastModified: '2027-01-02T12:00:00.000Z' }

const saveEdit = (store) =>
  store.dispatch(updateSchedule.initiate({ schedule: ORIGINAL, changes: { postMin: 10 } }))
const saveNewSchedule = (store) =>
  store.dispatch(createSchedule.initiate({ schedule: { name: ORIGINAL.name, type: 'series' } }))

describe.each([
  { name: 'an own edit', save: saveEdit, before: [ORIGINAL], saved: EDITED },
  { name: 'an own new schedule', save: saveNewSchedule, before: [], saved: ORIGINAL }
])('$name is not reported', ({ save, before, saved }) => {
  /** The server stores the schedule at once and leaves the response to `respond`. */
  async function createSaveScenario (respond = (response) => response.json(saved)) {
    const scenario = await createAlertScenario({ schedules: before })
    scenario.router.use('/schedules', (request, response) => {
      scenario.lists.schedules = [saved]
      return respond(response)
    })
    return scenario
  }

  test('by the next poll', async () => {
    const { store, runPoll } = await createSaveScenario()

    await save(store).unwrap()

    expect(await runPoll()).toEqual([])
  })

  test('by a poll that completes before the response arrives', async () => {
    let titles
    const { store, runPoll } = await createSaveScenario(async (response) => {
      titles = await runPoll()
      response.json(saved)
    })

    await save(store).unwrap()

    expect(titles).toEqual([])
  })

  test('when it lands during a poll that has already listed the schedules', async () => {
    const { store, middleware, runPoll } = await createSaveScenario()
    middleware.mockImplementation(async (request, response, next) => {
      if (request.path === '/recordings') {
        middleware.mockImplementation((request, response, next) => next())
        await save(store).unwrap()
      }
      next()
    })

    expect([...await runPoll(), ...await runPoll()]).toEqual([])
  })

  test('when its response is lost', async () => {
    const { store, runPoll } = await createSaveScenario((response) => response.destroy())

    await expect(save(store).unwrap()).rejects.toMatchObject({ code: 'unreachable' })

    expect(await runPoll()).toEqual([])
  })
})

test('a refused save does not hide the edit of another client', async () => {
  const { store, router, lists, runPoll } = await createAlertScenario({ schedules: [ORIGINAL] })
  lists.schedules = [EDITED]
  router.put('/schedules/:id', (request, response) => response.sendStatus(409))

  await saveEdit(store)

  expect(await runPoll()).toEqual(['Schedule changed'])
})
