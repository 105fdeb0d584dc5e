import zlib from 'node:zlib'

import compression from 'compression'
import express from 'express'
import helmet from 'helmet'

import { createChannelsRouter } from '#server/channels/router.js'
import { createGuideRouter } from '#server/guide/router.js'
import { createAuthentication } from '#server/http/authentication.js'
import { handleError, handleNotFound } from '#server/http/error-handler.js'
import { createRequestLogger } from '#server/http/request-logger.js'
import { createRequestValidator } from '#server/http/request-validator.js'
import { createLiveStreamsRouter } from '#server/live-streams/router.js'
import { createRecorderRouter } from '#server/recorder/router.js'
import { createRecordingsRouter } from '#server/recordings/router.js'
import { createSchedulesRouter } from '#server/schedules/router.js'
import { rewordScheduleErrors } from '#server/schedules/validation.js'
import { createStatusRouter } from '#server/status/router.js'

const MAX_BODY_SIZE = '100kb'

// The fastest levels of gzip and Brotli, because a home network has bandwidth to spare.
const COMPRESSION_OPTIONS = {
  level: zlib.constants.Z_BEST_SPEED,
  brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: zlib.constants.BROTLI_MIN_QUALITY } }
}

/** @param {Awaited<ReturnType<import('./services.js').startServices>>} services */
export function createApp (services) {
  const app = express()

  app.use(createRequestLogger(services.logger))
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }))
  app.use(createAuthentication(services.config))
  app.use(compression(COMPRESSION_OPTIONS))
  app.use(express.json({ limit: MAX_BODY_SIZE }))
  app.use(createRequestValidator())

  app.use('/api/v1', [
    createStatusRouter(services),
    createChannelsRouter(services),
    createGuideRouter(services),
    createSchedulesRouter(services),
    createRecorderRouter(services),
    createRecordingsRouter(services),
    createLiveStreamsRouter(services)
  ])

  app.use(handleNotFound)
  app.use('/api/v1/schedules', rewordScheduleErrors)
  app.use(handleError)
  return app
}
