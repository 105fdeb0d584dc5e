import { Router } from 'express'

import { parseUrlDate } from './dates.js'
import { toChannelProgram, toProgramSummary } from './planner.js'
import { readBoolean, sendOrEmpty } from './requests.js'
import { EMPTY_GUID } from './state.js'

export function createGuideRouter ({ state }) {
  const router = Router()

  function listGroupChannels (groupId) {
    const entry = state.groups.find(({ group }) => group.ChannelGroupId === groupId)
    const channels = groupId === EMPTY_GUID ? state.channels : entry?.channels ?? []
    return channels.filter((channel) => channel.VisibleInGuide)
  }

  function listRemainingPrograms () {
    const now = state.getNow()
    return state.programs.filter((program) => program.StopTime > now)
  }

  router.get('/Scheduler/ChannelGroups/Television', (request, response) => {
    response.json(state.groups.map(({ group }) => group))
  })

  router.get('/Scheduler/ChannelsInGroup/:groupId', (request, response) => {
    response.json(listGroupChannels(request.params.groupId))
  })

  router.get('/Scheduler/Channels/Television', (request, response) => {
    const isVisibleOnly = readBoolean(request, 'visibleOnly', { defaultValue: true })
    response.json(isVisibleOnly ? listGroupChannels(EMPTY_GUID) : state.channels)
  })

  // Every channel is without a logo.
  router.get('/Scheduler/ChannelLogo/:channelId/:modifiedAfter', (request, response) => {
    response.sendStatus(204)
  })

  router.get('/Guide/Programs/:guideChannelId/:lower/:upper', ({ params }, response) => {
    const lower = parseUrlDate(params.lower)
    const upper = parseUrlDate(params.upper)
    const programs = state.programs
      .filter((program) => program.GuideChannelId === params.guideChannelId)
      .filter((program) => program.StartTime < upper && program.StopTime > lower)
    response.json(programs.map(toProgramSummary))
  })

  router.get('/Guide/Program/:id', ({ params }, response) => {
    sendOrEmpty(response, state.programs.find((program) => program.GuideProgramId === params.id))
  })

  router.post('/Scheduler/CurrentAndNextForGroup', ({ body }, response) => {
    const programs = listRemainingPrograms()
    response.json(listGroupChannels(body.ChannelGroupId).map((channel) => {
      const [current = null, next = null] = programs
        .filter((program) => program.GuideChannelId === channel.GuideChannelId)
        .map(toProgramSummary)
      return { Channel: channel, Current: current, Next: next, LiveState: 0 }
    }))
  })

  router.post('/Scheduler/GetTitlesByPartialTitle/Television', ({ body }, response) => {
    const wordPrefix = ` ${body.PartialTitle.toLowerCase()}`
    const titles = new Set(listRemainingPrograms().map((program) => program.Title))
    response.json([...titles].filter((title) => ` ${title.toLowerCase()}`.includes(wordPrefix)))
  })

  router.post('/Scheduler/SearchGuideUsingTitle/Television', ({ body }, response) => {
    const programs = listRemainingPrograms().filter((program) => program.Title === body.Title)
    response.json(programs.map((program) => toChannelProgram(state, program)))
  })

  return router
}
