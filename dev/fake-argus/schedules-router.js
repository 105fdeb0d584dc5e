import { randomUUID } from 'node:crypto'

import { isEqual, startOfSecond } from 'date-fns'
import { Router } from 'express'

import { parseUrlDate } from './dates.js'
import { DEFAULT_PADDING_SEC, planRecordings } from './planner.js'
import { assertWholeObject, readBoolean, sendOrEmpty } from './requests.js'
import { validateRule } from './rules.js'
import { EMPTY_GUID, EMPTY_SCHEDULE } from './state.js'

const AIRING_PATH = ':scheduleId/:channelId/:startTime'

export function createSchedulesRouter ({ state, switches }) {
  const router = Router()
  const findSchedule = (id) => state.schedules.find(({ ScheduleId }) => ScheduleId === id)

  function removeSchedule (id) {
    state.schedules = state.schedules.filter(({ ScheduleId }) => ScheduleId !== id)
  }

  function getUpcomingProgramId ({ params, query }) {
    const entry = planRecordings(state).find(({ Program: program }) =>
      program.ScheduleId === params.scheduleId &&
      program.Channel.ChannelId === params.channelId &&
      program.GuideProgramId === query.guideProgramId &&
      isEqual(program.StartTime, parseUrlDate(params.startTime))
    )
    if (!entry) throw new Error(`No upcoming program at ${params.startTime}`)
    return entry.Program.UpcomingProgramId
  }

  router.get('/Configuration/IntegerValue/Scheduler/:key', ({ params }, response) => {
    response.json({ Value: DEFAULT_PADDING_SEC[params.key] ?? null })
  })

  router.get('/Scheduler/Schedules/Television/Recording', (request, response) => {
    if (readBoolean(request, 'deleteObsoleteSchedules', { defaultValue: true })) {
      const plannedIds = planRecordings(state).map((entry) => entry.Program.ScheduleId)
      state.schedules = state.schedules.filter(
        (schedule) => !schedule.IsOneTime || plannedIds.includes(schedule.ScheduleId)
      )
    }
    response.json(state.schedules.map(toScheduleSummary))
  })

  router.get('/Scheduler/ScheduleById/:id', ({ params }, response) => {
    sendOrEmpty(response, findSchedule(params.id))
  })

  router.get('/Scheduler/EmptySchedule/Television/Recording', (request, response) => {
    response.json(EMPTY_SCHEDULE)
  })

  router.post('/Scheduler/SaveSchedule', ({ body }, response) => {
    if (switches.rejectsSaves) throw new Error('The schedule database is read-only.')
    assertWholeObject(body, EMPTY_SCHEDULE)
    body.Rules.forEach((rule) => validateRule(rule, state.timeZone))

    const isNew = body.ScheduleId === EMPTY_GUID
    if (!isNew && findSchedule(body.ScheduleId)?.Version !== body.Version) {
      throw new Error(`Stale Version ${body.Version} of schedule ${body.ScheduleId}`)
    }
    const schedule = {
      ...body,
      ScheduleId: isNew ? randomUUID() : body.ScheduleId,
      IsOneTime: body.Rules.some((rule) => rule.Type === 'OnDate'),
      LastModifiedTime: startOfSecond(state.getNow()),
      Version: body.Version + 1
    }
    removeSchedule(schedule.ScheduleId)
    state.schedules.push(schedule)
    response.json(schedule)
  })

  router.post('/Scheduler/DeleteSchedule/:id', ({ params }, response) => {
    if (!findSchedule(params.id)) throw new Error(`Unknown schedule ${params.id}`)
    removeSchedule(params.id)
    response.end()
  })

  router.get('/Control/UpcomingRecordings/7', (request, response) => {
    const includesActive = readBoolean(request, 'includeActive', { defaultValue: false })
    const plan = planRecordings(state)
    response.json(plan.filter((entry) => includesActive || entry.ActualStartTime > state.getNow()))
  })

  router.post(`/Scheduler/CancelUpcomingProgram/${AIRING_PATH}`, (request, response) => {
    state.cancelledIds.add(getUpcomingProgramId(request))
    response.end()
  })

  router.post(`/Scheduler/UncancelUpcomingProgram/${AIRING_PATH}`, (request, response) => {
    state.cancelledIds.delete(getUpcomingProgramId(request))
    response.end()
  })

  return router
}

function toScheduleSummary ({ Rules, ProcessingCommands, RecordingFileFormatId, ...summary }) {
  return summary
}
