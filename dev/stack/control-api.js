import express from 'express'

import { buildLaunchState } from './launch-state.js'

/** Creates the API through which the control page operates `stack`. */
export function createControlApi (stack) {
  const switchesByService = {
    server: stack.server.faults,
    tuner: stack.tuner.switches,
    kodi: stack.kodi.switches,
    argus: stack.argus.switches
  }
  let launchState = buildLaunchState(stack)

  const router = express.Router()

  router.get('/switches', (request, response) => {
    response.json(switchesByService)
  })

  router.patch('/switches', (request, response) => {
    for (const [service, switches] of Object.entries(switchesByService)) {
      Object.assign(switches, request.body[service])
    }
    response.json(switchesByService)
  })

  router.get('/launch-state', (request, response) => {
    response.json(launchState)
  })

  router.put('/launch-state', (request, response) => {
    launchState = buildLaunchState(stack, request.body)
    response.json(launchState)
  })

  return express().use('/control-api', express.json(), router)
}
