import { Router } from 'express'

import { ProblemError } from '#server/http/problem.js'
import { findProgram, listCurrentPrograms, listOtherAirings, listPrograms } from './queries.js'
import { searchPrograms } from './search-programs.js'
import { serializeProgram } from './serialize-program.js'

// Serializing a longer list would block the event loop, which also copies video.
const MAX_LISTED_PROGRAM_COUNT = 20_000

export function createGuideRouter ({ database, importer, planStore }) {
  const router = Router()

  function serializeRow (row) {
    return serializeProgram(row, planStore.findEntry(row.id))
  }

  async function requireProgram (programId) {
    const program = await findProgram(database, programId)
    if (program) return program
    throw new ProblemError({ code: 'not_found', detail: 'This program is no longer in the guide.' })
  }

  router.post('/guide/refresh', (request, response) => {
    importer.runImport()
    response.status(202).end()
  })

  router.get('/current-programs', async (request, response) => {
    const entries = await listCurrentPrograms(database, new Date())
    response.json(entries.map(({ channelId, current, next }) => ({
      channelId,
      current: current && serializeRow(current),
      next: next && serializeRow(next)
    })))
  })

  router.get('/programs', async (request, response) => {
    const { from, to, channelIds } = request.query
    const limit = MAX_LISTED_PROGRAM_COUNT + 1
    const programs = await listPrograms(database, { from, to, channelIds, limit })
    if (programs.length > MAX_LISTED_PROGRAM_COUNT) {
      const detail = 'Too many programs to list at once. Choose fewer channels or a shorter time.'
      throw new ProblemError({ code: 'bad_request', detail })
    }
    response.json(programs.map(serializeRow))
  })

  router.get('/programs/search', async (request, response) => {
    const programs = await searchPrograms(database, { query: request.query.q, now: new Date() })
    response.json(programs.map(serializeRow))
  })

  router.get('/programs/:id', async (request, response) => {
    response.json(serializeRow(await requireProgram(request.params.id)))
  })

  router.get('/programs/:id/other-airings', async (request, response) => {
    const program = await requireProgram(request.params.id)
    const airings = await listOtherAirings(database, { programId: program.id, now: new Date() })
    response.json(airings.map(serializeRow))
  })

  return router
}
