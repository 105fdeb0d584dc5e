import { Router } from 'express'

import {
  cancelProgram, createSchedule, previewSchedule, removeSchedule, replaceSchedule, requireSchedule,
  restoreProgram
} from './operations.js'
import { listSchedules } from './queries.js'
import { selectUpcomingEntries, serializeEntry, serializeSchedules } from './serializers.js'

export function createSchedulesRouter (services) {
  const { database, planStore } = services
  const router = Router()
  const serializeSchedule = (schedule) => serializeSchedules([schedule], planStore.getPlan())[0]

  router.get('/schedules', async (request, response) => {
    const schedules = await listSchedules(database)
    schedules.sort((left, right) => left.name.localeCompare(right.name))
    response.json(serializeSchedules(schedules, planStore.getPlan()))
  })

  router.post('/schedules', async (request, response) => {
    response.status(201).json(serializeSchedule(await createSchedule(services, request.body)))
  })

  router.post('/schedules/preview', async (request, response) => {
    response.json(await previewSchedule(services, request.body))
  })

  router.get('/schedules/:id', async (request, response) => {
    response.json(serializeSchedule(await requireSchedule(database, request.params.id)))
  })

  router.put('/schedules/:id', async ({ params, body }, response) => {
    const schedule = await replaceSchedule(services, { scheduleId: params.id, input: body })
    response.json(serializeSchedule(schedule))
  })

  router.delete('/schedules/:id', async (request, response) => {
    await removeSchedule(services, request.params.id)
    response.status(204).end()
  })

  router.get('/upcoming-recordings', (request, response) => {
    response.json(selectUpcomingEntries(planStore.getPlan()).map(serializeEntry))
  })

  router.put('/cancelled-programs/:programId', async (request, response) => {
    await cancelProgram(services, request.params.programId)
    response.status(204).end()
  })

  router.delete('/cancelled-programs/:programId', async (request, response) => {
    await restoreProgram(services, request.params.programId)
    response.status(204).end()
  })

  return router
}
