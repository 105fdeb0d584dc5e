import express from 'express'

import { createDateReplacer } from './dates.js'
import { createGuideRouter } from './guide-router.js'
import { createLiveStreamsRouter } from './live-streams-router.js'
import { advanceRecorder } from './recorder.js'
import { createRecordingsRouter } from './recordings-router.js'
import { createSchedulesRouter } from './schedules-router.js'
import { createState } from './state.js'

/**
 * Creates a fake ARGUS TV 2.3 server. It has only the routes that open-source clients use, and
 * like the real server over HTTP it takes no login. Where the behaviour of the real server is
 * unknown, the fake picks the one that is hardest on the client.
 *
 * `state` and `switches` are mutable; `requests` lists what the fake has received.
 */
export function createFakeArgus ({
  timeZone = 'America/New_York',
  getNow = () => new Date()
} = {}) {
  const state = createState({ timeZone, getNow })
  const switches = { hasFreeTuner: true, isScrambled: false, isTooOld: false, rejectsSaves: false }
  const requests = []

  const app = express()
  app.set('json replacer', createDateReplacer(timeZone))
  app.use(express.json())
  app.use((request, response, next) => {
    requests.push({ method: request.method, url: request.url, body: request.body })
    advanceRecorder(state)
    next()
  })

  app.get('/ArgusTV/Core/Ping/:apiVersion', (request, response) => {
    response.json({ Result: switches.isTooOld ? 1 : 0 })
  })
  app.get('/ArgusTV/Core/Version', (request, response) => {
    response.json({ Version: switches.isTooOld ? '2.2' : '2.3' })
  })
  app.use('/ArgusTV', [
    createGuideRouter({ state }),
    createSchedulesRouter({ state, switches }),
    createRecordingsRouter({ state }),
    createLiveStreamsRouter({ state, switches })
  ])
  app.use((error, request, response, next) => {
    response.status(500).json({ detail: error.message })
  })

  return { app, state, switches, requests }
}
