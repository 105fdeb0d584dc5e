import { readFileSync } from 'node:fs'

import { Router } from 'express'

import { getServerStatus } from './server-status.js'

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)))

export function createStatusRouter (services) {
  const router = Router()

  router.get('/ping', (request, response) => {
    response.json({ name: 'Aircheck', version })
  })

  router.get('/status', async (request, response) => {
    response.json(await getServerStatus(services))
  })

  return router
}
