import { Router } from 'express'

import { listChannelGroups, listChannels } from './queries.js'

export function createChannelsRouter ({ database }) {
  const router = Router()

  router.get('/channel-groups', async (request, response) => {
    response.json(await listChannelGroups(database))
  })

  router.get('/channels', async (request, response) => {
    response.json(await listChannels(database))
  })

  return router
}
